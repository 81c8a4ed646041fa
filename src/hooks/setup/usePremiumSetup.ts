import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { usePlatform } from '../../platform';
import type { Schemas } from '../../services/apiTypes';
import {
  logVerificationFailure,
  verifyTransaction,
  verifyTransactions,
} from '../../services/purchases';
import { queryClient } from '../../services/queryClient';
import { getServerNow } from '../../services/serverClock';
import { currentUserKey } from '../../services/session';
import { useCurrentUser } from '../useCurrentUser';

/** A longer delay overflows `setTimeout`. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Sends the store's transactions as they arrive, and its entitlements at launch, on resume and on reconnection. */
function useStoreSync(): void {
  const { billing } = usePlatform();
  useEffect(() => {
    async function resendEntitlements(): Promise<void> {
      const status = await billing.getStatus();
      if (status.isAvailable) {
        await verifyTransactions(status.transactions);
      }
    }
    function resendIfActive(isActive: boolean): void {
      if (isActive && onlineManager.isOnline()) {
        resendEntitlements().catch(logVerificationFailure);
      }
    }

    const unsubscribers = [
      billing.subscribe(transaction => {
        verifyTransaction(transaction).catch(logVerificationFailure);
      }),
      focusManager.subscribe(resendIfActive),
      onlineManager.subscribe(resendIfActive),
    ];
    resendIfActive(true);
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [billing]);
}

/** Ends Premium at `premiumUntil`, also offline, then asks the server whether it was renewed. */
function usePremiumExpiry({ isPremium, premiumUntil }: Schemas['User']): void {
  useEffect(() => {
    if (!isPremium || !premiumUntil) {
      return;
    }
    const expiresAt = Date.parse(premiumUntil);
    let timer: ReturnType<typeof setTimeout> | undefined;
    function checkExpiry(): void {
      clearTimeout(timer);
      const remainingMs = expiresAt - getServerNow();
      if (remainingMs > 0) {
        timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_TIMEOUT_MS));
        return;
      }
      queryClient.setQueryData<Schemas['User']>(
        currentUserKey,
        user => user && { ...user, isPremium: false },
      );
    }

    checkExpiry();
    // Timers do not run while the app is suspended.
    const unsubscribe = focusManager.subscribe(checkExpiry);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isPremium, premiumUntil]);
}

/** Limits appear in several responses, so a change of plan makes every query stale. */
function useRefetchOnPlanChange(isPremium: boolean): void {
  const previousIsPremium = useRef(isPremium);
  useEffect(() => {
    if (previousIsPremium.current !== isPremium) {
      previousIsPremium.current = isPremium;
      queryClient.invalidateQueries();
    }
  }, [isPremium]);
}

/** Runs the premium feature's listeners for the whole session. */
export function usePremiumSetup(): void {
  const user = useCurrentUser();
  useStoreSync();
  usePremiumExpiry(user);
  useRefetchOnPlanChange(user.isPremium);
}
