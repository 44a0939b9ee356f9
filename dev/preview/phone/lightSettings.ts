import type {PurchaseResult} from '../../../src/platform/billing';

export interface LightSettings {
  areLightsInRange: boolean;
  areLightBatteriesLow: boolean;
  /** Ends the lights' Bluetooth ids, which differ between phones. */
  lightIdSuffix: string;
  purchaseResult: PurchaseResult;
}

export const DEFAULT_LIGHT_SETTINGS: LightSettings = {
  areLightsInRange: true,
  areLightBatteriesLow: false,
  lightIdSuffix: '1',
  purchaseResult: 'purchased',
};
