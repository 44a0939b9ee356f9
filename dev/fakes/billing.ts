import type {Billing, PurchaseResult} from '../../src/platform/billing';

export interface FakeBilling extends Billing {
  setPurchaseResult(result: PurchaseResult): void;
}

/** A store whose purchases last until the app restarts. */
export function createFakeBilling(): FakeBilling {
  const entitlements = new Set<string>();
  let purchaseResult: PurchaseResult = 'purchased';
  return {
    getEntitlements: async () => [...entitlements],
    async purchase(sku) {
      if (purchaseResult === 'purchased') {
        entitlements.add(sku);
      }
      return purchaseResult;
    },
    setPurchaseResult(result) {
      purchaseResult = result;
    },
  };
}
