import type { StoreTransaction } from '../platform';
import { api } from './api';
import { hasErrorCode } from './apiError';
import { getPlatform } from './currentPlatform';
import { queryClient } from './queryClient';
import { currentUserKey, setCurrentUser } from './session';
import { getSessionToken } from '../store/session';

/**
 * Sends `transaction` to the server and returns whether the user is Premium.
 * On failure it stays unfinished, so the store delivers it again.
 */
export async function verifyTransaction(
  transaction: StoreTransaction,
): Promise<boolean> {
  const { store, receipt } = transaction;
  const sessionToken = getSessionToken();
  const user = await api.post('/billing/verify', { body: { store, receipt } });
  // Another user may have signed in during the request.
  if (sessionToken === getSessionToken()) {
    await queryClient.cancelQueries({ queryKey: currentUserKey });
    setCurrentUser(user);
  }
  await getPlatform()
    .billing.finishTransaction(transaction)
    .catch(console.warn);
  return user.isPremium;
}

/** Verifies every transaction. Rejects with the first failure only if none grants Premium. */
export async function verifyTransactions(
  transactions: StoreTransaction[],
): Promise<boolean> {
  const failures: unknown[] = [];
  let isPremium = false;
  for (const transaction of transactions) {
    try {
      isPremium = await verifyTransaction(transaction);
    } catch (error) {
      failures.push(error);
    }
  }
  if (!isPremium && failures.length > 0) {
    throw failures[0];
  }
  return isPremium;
}

/** Logs the failure of a verification that the user did not ask for, unless it is an expected one. */
export function logVerificationFailure(error: unknown): void {
  if (!hasErrorCode(error, 'offline') && !hasErrorCode(error, 'receiptInUse')) {
    console.warn(error);
  }
}
