export type Sku = 'ride_mode';

export type PurchaseResult =
  'purchased' | 'cancelled' | 'failed' | 'unavailable';

/** The app store's billing. */
export interface Billing {
  /** What the store account has bought. */
  getEntitlements(): Promise<string[]>;
  /** Shows the store's payment sheet, with the price. Never rejects. */
  purchase(sku: Sku): Promise<PurchaseResult>;
}
