import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../navigation/types';
import { ListRow } from '../ui';

export function ForumRow({ subjectId }: { subjectId?: string }): ReactElement {
  const { t } = useTranslation('study');
  const navigation = useNavigation<AppNavigation>();
  return (
    <ListRow
      icon={MessagesSquare}
      tint="tintForum"
      title={t('forum.title')}
      subtitle={t('forum.subtitle')}
      onPress={() => navigation.navigate('Forum', { subjectId })}
    />
  );
}
