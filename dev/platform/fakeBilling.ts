import type { Billing, StoreTransaction } from '../../src/platform';
import { createEventChannel } from '../../src/platform/eventChannel';

export type PurchaseOutcome = 'success' | 'pending' | 'cancelled' | 'refused';

export interface FakeBilling extends Billing {
  finishedTransactionIds: string[];
  /** Delivers a transaction as the store does for a renewal or an approved purchase. */
  emitTransaction(transaction: StoreTransaction): void;
}

const product = {
  productId: 'app.jalon.premium.monthly',
  displayPrice: '4,99 €',
  period: 'P1M',
};

/** Returns canned results. The outcome `refused` yields a receipt that the dev server rejects. */
export function createFakeBilling(
  getOutcome: () => PurchaseOutcome = () => 'success',
  getNow: () => number = Date.now,
): FakeBilling {
  const updates = createEventChannel<StoreTransaction>();
  const transactions: StoreTransaction[] = [];
  const finishedTransactionIds: string[] = [];

  return {
    finishedTransactionIds,
    emitTransaction: updates.emit,
    subscribe: updates.subscribe,
    getStatus: async () => ({
      isAvailable: true,
      product,
      transactions: [...transactions],
      managementUrl: 'https://apps.apple.com/account/subscriptions',
    }),
    async purchase(accountToken) {
      const outcome = getOutcome();
      if (outcome === 'pending' || outcome === 'cancelled') {
        return { status: outcome };
      }
      const transaction: StoreTransaction = {
        store: 'apple',
        transactionId: `${accountToken}:${transactions.length + 1}`,
        productId: product.productId,
        receipt: `${outcome}/${accountToken}/${new Date(getNow()).toISOString()}`,
      };
      if (outcome === 'success') {
        transactions.push(transaction);
      }
      return { status: 'purchased', transaction };
    },
    restore: async () => [...transactions],
    async finishTransaction({ transactionId }) {
      finishedTransactionIds.push(transactionId);
    },
  };
}
