import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building-2';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignOut } from '../../hooks/useSignOut';
import type { TabScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { usePreferencesStore } from '../../store/preferences';
import { createStyles, useTheme } from '../../theme';
import { Switch } from '../ui';
import { DrawerHeader } from './DrawerHeader';
import { DrawerPanel } from './DrawerPanel';
import { DrawerRow } from './DrawerRow';

type DrawerScreenName =
  | 'Bookmarks'
  | 'EditorConsole'
  | 'EditProfile'
  | 'Forum'
  | 'Inbox'
  | 'ModerationQueue'
  | 'Paywall'
  | 'Progress'
  | 'RecruiterSpace'
  | 'Settings';

interface DrawerMenuProps {
  visible: boolean;
  home?: Schemas['Home'];
  onClose(): void;
}

export function DrawerMenu({ visible, home, onClose }: DrawerMenuProps) {
  const { t } = useTranslation('shell');
  const { isDark } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const { role } = useCurrentUser();
  const setTheme = usePreferencesStore(state => state.setTheme);
  const signOut = useSignOut();

  function openScreen(name: DrawerScreenName): void {
    onClose();
    navigation.navigate(name);
  }

  function openJobs(segment: 'applications' | 'housing'): void {
    onClose();
    navigation.navigate('Jobs', { segment });
  }

  return (
    <DrawerPanel visible={visible} onClose={onClose}>
      <DrawerHeader
        onOpenProfile={() => openScreen('EditProfile')}
        onOpenPremium={() => openScreen('Paywall')}
      />
      <DrawerRow
        isCurrent
        icon={House}
        label={t('tabs.Home')}
        onPress={onClose}
      />
      {role === 'recruiter' && (
        <DrawerRow
          icon={BriefcaseBusiness}
          label={t('drawer.recruiterSpace')}
          onPress={() => openScreen('RecruiterSpace')}
        />
      )}
      {role === 'editor' && (
        <>
          <DrawerRow
            icon={PenLine}
            label={t('drawer.editorConsole')}
            onPress={() => openScreen('EditorConsole')}
          />
          <DrawerRow
            icon={ShieldCheck}
            label={t('drawer.moderation')}
            onPress={() => openScreen('ModerationQueue')}
          />
        </>
      )}
      <DrawerRow
        icon={MessagesSquare}
        label={t('drawer.forum')}
        onPress={() => openScreen('Forum')}
      />
      <DrawerRow
        icon={ChartLine}
        label={t('drawer.progress')}
        onPress={() => openScreen('Progress')}
      />
      <DrawerRow
        icon={Bookmark}
        label={t('drawer.bookmarks')}
        onPress={() => openScreen('Bookmarks')}
      />
      <View style={styles.divider} />
      <DrawerRow
        icon={Send}
        label={t('drawer.applications')}
        count={home?.applicationCount}
        onPress={() => openJobs('applications')}
      />
      <DrawerRow
        icon={Building}
        label={t('drawer.housing')}
        onPress={() => openJobs('housing')}
      />
      <DrawerRow
        icon={Mail}
        label={t('drawer.messages')}
        count={home?.unreadMessageCount}
        onPress={() => openScreen('Inbox')}
      />
      <View style={styles.divider} />
      <View style={styles.switch}>
        <Switch
          icon={Moon}
          label={t('drawer.darkTheme')}
          value={isDark}
          onChange={isOn => setTheme(isOn ? 'dark' : 'light')}
        />
      </View>
      <DrawerRow
        icon={Settings}
        label={t('drawer.settings')}
        onPress={() => openScreen('Settings')}
      />
      {role === 'student' && (
        <DrawerRow
          icon={BriefcaseBusiness}
          label={t('drawer.becomeRecruiter')}
          onPress={() => openScreen('RecruiterSpace')}
        />
      )}
      <View style={styles.spacer} />
      <DrawerRow icon={LogOut} label={t('drawer.signOut')} onPress={signOut} />
    </DrawerPanel>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  divider: {
    height: 1,
    marginVertical: spacing.xs,
    backgroundColor: colors.border,
  },
  switch: { paddingHorizontal: spacing.sm },
  spacer: { flex: 1 },
}));
