import type {Unsubscribe} from './types';

export interface NetworkStatus {
  /** Calls `listener` with the current state and after every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
