import type {AppServices} from '../../../src/core/createAppServices';
import type {FakePlatform} from '../../fakes/createFakePlatform';
import type {Simulator} from './simulator';

export const PHONE_READY_EVENT = 'phoneready';

/** What the control panel and Playwright reach in the phone's window. */
export interface PhoneHandle {
  platform: FakePlatform;
  services: AppServices;
  simulator: Simulator;
}

declare global {
  interface Window {
    /** Set in the phone's window once the app has started. */
    phone: PhoneHandle;
  }
  interface WindowEventMap {
    /** Dispatched on the parent window at every start of the app. */
    [PHONE_READY_EVENT]: CustomEvent<PhoneHandle>;
  }
}
