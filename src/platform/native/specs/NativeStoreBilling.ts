import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeProduct = {
  displayPrice: string;
  /** An ISO 8601 duration with one unit, such as `P1M`. */
  period: string;
};

export type NativeTransaction = {
  transactionId: string;
  productId: string;
  /** Apple's `jwsRepresentation` or Google's purchase token. */
  receipt: string;
};

export type NativePurchaseResult = {
  /** `purchased`, `pending` or `cancelled`. */
  status: string;
  transaction?: NativeTransaction;
};

/** StoreKit 2 on iOS, Play Billing on Android. */
export interface Spec extends TurboModule {
  /** Resolves to `null` when this device cannot buy `productId`. */
  getProduct(productId: string): Promise<NativeProduct | null>;
  /** Lists the store account's current subscriptions without prompting. */
  listTransactions(): Promise<NativeTransaction[]>;
  purchase(
    productId: string,
    accountToken: string,
  ): Promise<NativePurchaseResult>;
  /** Refreshes what `listTransactions` reads. iOS prompts for credentials. */
  syncTransactions(): Promise<void>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Starts `onTransaction`. */
  observeTransactions(): void;
  readonly onTransaction: CodegenTypes.EventEmitter<NativeTransaction>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
