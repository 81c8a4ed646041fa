import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../hooks/queries/useHome';
import type { AppNavigation } from '../../navigation/types';
import { IconButton } from '../ui';

export function InboxButton(): ReactElement {
  const { t } = useTranslation('housing');
  const navigation = useNavigation<AppNavigation>();
  const unreadCount = useHome().data?.unreadMessageCount ?? 0;
  return (
    <IconButton
      icon={Mail}
      hasDot={unreadCount > 0}
      label={
        unreadCount > 0
          ? t('inbox.unreadCount', { count: unreadCount })
          : t('inbox.open')
      }
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
