import { Platform as OperatingSystem } from 'react-native';

import type { Billing, Store, StoreTransaction } from '../billing';
import { createEventChannel } from '../eventChannel';
import StoreBilling, {
  type NativeTransaction,
} from './specs/NativeStoreBilling';

const PRODUCT_ID = 'app.jalon.premium.monthly';

const MANAGEMENT_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=app.jalon`,
};

export function createBilling(): Billing {
  const store: Store = OperatingSystem.OS === 'ios' ? 'apple' : 'google';
  const updates = createEventChannel<StoreTransaction>();

  function addStore(transaction: NativeTransaction): StoreTransaction {
    return { ...transaction, store };
  }

  async function listTransactions(): Promise<StoreTransaction[]> {
    return (await StoreBilling.listTransactions()).map(addStore);
  }

  StoreBilling.onTransaction(transaction =>
    updates.emit(addStore(transaction)),
  );
  StoreBilling.observeTransactions();

  return {
    subscribe: updates.subscribe,
    async getStatus() {
      const product = await StoreBilling.getProduct(PRODUCT_ID);
      if (!product) {
        return { isAvailable: false };
      }
      return {
        isAvailable: true,
        product: { ...product, productId: PRODUCT_ID },
        transactions: await listTransactions(),
        managementUrl: MANAGEMENT_URLS[store],
      };
    },
    async purchase(accountToken) {
      const { status, transaction } = await StoreBilling.purchase(
        PRODUCT_ID,
        accountToken,
      );
      if (transaction) {
        return { status: 'purchased', transaction: addStore(transaction) };
      }
      return { status: status === 'pending' ? 'pending' : 'cancelled' };
    },
    async restore() {
      await StoreBilling.syncTransactions();
      return listTransactions();
    },
    finishTransaction: ({ transactionId }) =>
      StoreBilling.finishTransaction(transactionId),
  };
}
