import { createBilling } from './billing';
import StoreBilling from './specs/NativeStoreBilling';

jest.mock('./specs/NativeStoreBilling', () => ({
  getProduct: jest.fn(),
  listTransactions: jest.fn(),
  purchase: jest.fn(),
  syncTransactions: jest.fn(),
  observeTransactions: jest.fn(),
  onTransaction: jest.fn(),
}));

const transaction = {
  transactionId: '7',
  productId: 'app.jalon.premium.monthly',
  receipt: 'jws',
};

beforeEach(() => {
  jest.resetAllMocks();
  StoreBilling.listTransactions.mockResolvedValue([transaction]);
});

test('a store without the product is unavailable', async () => {
  StoreBilling.getProduct.mockResolvedValue(null);

  expect(await createBilling().getStatus()).toEqual({ isAvailable: false });
});

test('reading the status never prompts for credentials', async () => {
  StoreBilling.getProduct.mockResolvedValue({
    displayPrice: '4,99 €',
    period: 'P1M',
  });

  const status = await createBilling().getStatus();

  expect(status.transactions).toEqual([{ ...transaction, store: 'apple' }]);
  expect(StoreBilling.syncTransactions).not.toHaveBeenCalled();
});

test('a purchase passes the account token to the store', async () => {
  StoreBilling.purchase.mockResolvedValue({ status: 'purchased', transaction });

  const result = await createBilling().purchase('account-id');

  expect(StoreBilling.purchase).toHaveBeenCalledWith(
    'app.jalon.premium.monthly',
    'account-id',
  );
  expect(result).toEqual({
    status: 'purchased',
    transaction: { ...transaction, store: 'apple' },
  });
});

test.each(['pending', 'cancelled'])(
  'a %s purchase has no transaction',
  async status => {
    StoreBilling.purchase.mockResolvedValue({ status });

    expect(await createBilling().purchase('account-id')).toEqual({ status });
  },
);

test('restoring synchronises with the store', async () => {
  expect(await createBilling().restore()).toHaveLength(1);
  expect(StoreBilling.syncTransactions).toHaveBeenCalledTimes(1);
});

test('a transaction made outside the app reaches subscribers', () => {
  const listener = jest.fn();
  createBilling().subscribe(listener);

  StoreBilling.onTransaction.mock.lastCall[0](transaction);

  expect(listener).toHaveBeenCalledWith({ ...transaction, store: 'apple' });
});
