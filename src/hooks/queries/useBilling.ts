import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePlatform, type BillingStatus } from '../../platform';
import {
  verifyTransaction,
  verifyTransactions,
} from '../../services/purchases';
import { useCurrentUser } from '../useCurrentUser';

export type PurchaseOutcome = 'active' | 'inactive' | 'pending' | 'cancelled';

export function useBillingStatus(): UseQueryResult<BillingStatus> {
  const { billing } = usePlatform();
  return useQuery({
    queryKey: ['billing'],
    queryFn: () => billing.getStatus(),
    meta: { persist: false },
  });
}

export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, void> {
  const { billing } = usePlatform();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: async () => {
      const result = await billing.purchase(user.id);
      if (result.status !== 'purchased') {
        return result.status;
      }
      const isPremium = await verifyTransaction(result.transaction);
      return isPremium ? 'active' : 'inactive';
    },
  });
}

/** The result is whether the store account holds an active subscription. */
export function useRestorePurchase(): UseMutationResult<boolean, Error, void> {
  const { billing } = usePlatform();
  return useMutation({
    mutationFn: async () => verifyTransactions(await billing.restore()),
  });
}
