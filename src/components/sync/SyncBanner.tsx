import { useNavigation, useRoute } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { describeError } from '../../services/describeError';
import { retryConnection } from '../../services/retryConnection';
import { useSessionStore } from '../../store/session';
import { OfflineBanner, showToast } from '../ui';

function retry(): void {
  retryConnection().catch(error =>
    showToast(describeError(error), { tone: 'danger' }),
  );
}

/** Reports, in this order, a lost connection, a blocked queue or refused writes. */
export function SyncBanner() {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const role = useSessionStore(state => state.session?.user.role);
  const { pendingCount, pendingKind, failedCount, isBlocked } = useSyncStatus();
  const pendingMessage =
    pendingCount > 0
      ? t(`sync.pending.${pendingKind}`, { count: pendingCount })
      : undefined;

  if (!isOnline) {
    return (
      <OfflineBanner
        title={role === 'recruiter' ? t('sync.offlineFormal') : undefined}
        message={pendingMessage}
        onRetry={retry}
      />
    );
  }
  if (isBlocked && pendingMessage) {
    return (
      <OfflineBanner
        icon={CloudAlert}
        title={t('sync.blockedTitle')}
        message={pendingMessage}
        onRetry={retry}
      />
    );
  }
  if (failedCount > 0 && route.name !== 'FailedWrites') {
    return (
      <OfflineBanner
        icon={CircleAlert}
        title={t('sync.failedTitle', { count: failedCount })}
        actionLabel={t('sync.failedAction')}
        onRetry={() => navigation.navigate('FailedWrites')}
      />
    );
  }
  return null;
}
