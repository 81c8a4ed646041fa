import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '../ui';
import { GoalPill } from './GoalPill';

interface HomeHeaderProps {
  unreadCount: number;
  onOpenMenu(): void;
}

export function HomeHeader({ unreadCount, onOpenMenu }: HomeHeaderProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton icon={Menu} label={t('header.menu')} onPress={onOpenMenu} />
      <GoalPill />
      <IconButton
        icon={Bell}
        hasDot={unreadCount > 0}
        label={
          unreadCount > 0
            ? t('header.unreadNotifications', { count: unreadCount })
            : t('header.notifications')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
    </Row>
  );
}
