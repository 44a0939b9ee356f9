import type {Billing} from '../billing';

/** No store is connected; docs/lights.md says what connecting one takes. */
export const billing: Billing = {
  getEntitlements: async () => [],
  purchase: async () => 'unavailable',
};
