import type { Billing } from '../billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new Error('store billing is unavailable in this build');
}

/** Reports the store as unavailable. */
export function createBilling(): Billing {
  return {
    getStatus: async () => ({ isAvailable: false }),
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    finishTransaction: rejectAsUnavailable,
    subscribe: () => () => {},
  };
}
