import type {Billing} from '../billing';

/** The app links no billing library, so a release build offers no products. */
export const nativeBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({status: 'failed'}),
  restore: async () => [],
};
