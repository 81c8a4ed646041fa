import { useTranslation } from 'react-i18next';
import { confirm } from '../components/ui';
import { signOut } from '../services/session';
import { writeQueues } from '../services/writeQueue';

function countUnsentWrites(): number {
  return Object.values(writeQueues)
    .map(queue => queue.getState())
    .reduce(
      (count, { pending, failed }) => count + pending.length + failed.length,
      0,
    );
}

/** Returns the sign-out action. It asks first when writes are unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('shell');
  return async () => {
    const count = countUnsentWrites();
    if (
      count === 0 ||
      (await confirm({
        title: t('signOut.title'),
        message: t('signOut.unsent', { count }),
        confirmLabel: t('signOut.confirm'),
        destructive: true,
      }))
    ) {
      await signOut();
    }
  };
}
