import type { Billing } from '@vitrine/client';

/** The billing of a build without a store adapter; docs/releasing-app.md specifies one. */
export const unavailableBilling: Billing = {
  listProducts: async () => [],
  buy: async () => ({ kind: 'unavailable' }),
  restore: async () => ({ kind: 'unavailable' }),
};
