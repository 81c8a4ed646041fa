import type { Unsubscribe } from './unsubscribe';

export type Store = 'apple' | 'google';

export interface SubscriptionProduct {
  productId: string;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
  /** The renewal period as an ISO 8601 duration, such as `P1M`. */
  period: string;
}

export interface StoreTransaction {
  store: Store;
  transactionId: string;
  productId: string;
  /** Apple's signed transaction or Google's purchase token, for `POST /billing/verify`. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' }
  | { status: 'cancelled' };

export type BillingStatus =
  | { isAvailable: false }
  | {
      isAvailable: true;
      product: SubscriptionProduct;
      /** The store account's current entitlements. Only the server grants Premium. */
      transactions: StoreTransaction[];
      /** The store page where the user manages or cancels the subscription. */
      managementUrl: string;
    };

export interface Billing {
  /** Reads the product and the entitlements without prompting the user. */
  getStatus(): Promise<BillingStatus>;
  /** Opens the store's payment sheet. `accountToken` is the UUID that binds the purchase to the account. */
  purchase(accountToken: string): Promise<PurchaseResult>;
  /** Synchronises with the store, which may prompt for credentials, and returns the entitlements. */
  restore(): Promise<StoreTransaction[]>;
  /** Marks a transaction as delivered. Call it after the server has verified the receipt. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /** Reports transactions made outside `purchase`, such as renewals and approved pending purchases. */
  subscribe(listener: (transaction: StoreTransaction) => void): Unsubscribe;
}
