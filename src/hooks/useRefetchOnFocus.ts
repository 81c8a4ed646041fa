import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Refetches a query each time its screen regains the focus, unless it is already fetching. */
export function useRefetchOnFocus({
  refetch,
}: {
  refetch(options: { cancelRefetch: boolean }): unknown;
}): void {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
