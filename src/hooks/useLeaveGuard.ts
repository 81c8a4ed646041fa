import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../components/ui';

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true. Call the
 * returned `allowLeave` just before navigating away after a successful save.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean): {
  allowLeave(): void;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (
      isLeaveAllowed.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        destructive: true,
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
  return { allowLeave };
}
