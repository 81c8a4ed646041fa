import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { writeQueue } from '../services/writeQueue';
import { getSessionToken } from '../store/session';

/** Refetches a query when its screen gains the focus, and when the write queue drains while it has the focus. */
export function useRefetchOnFocus({
  refetch,
}: {
  refetch(options: { cancelRefetch: boolean }): unknown;
}): void {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
      return writeQueue.subscribe(() => {
        if (getSessionToken() && writeQueue.getState().pending.length === 0) {
          refetch({ cancelRefetch: true });
        }
      });
    }, [refetch]),
  );
}
