import type {Unsubscribe} from '../platform/types';
import type {Session} from '../services/session';
import {
  changeDevices,
  type DevicesState,
  selectUserDevices,
  type UserDevices,
} from './devicesSlice';

export interface DevicesStore {
  getState(): {devices: DevicesState};
  dispatch(action: ReturnType<typeof changeDevices>): unknown;
  subscribe(listener: () => void): Unsubscribe;
}

/** The devices of the signed-in user on this phone. */
export interface Pairings {
  getUserId(): string | null;
  getDevices(): UserDevices;
  /** Has no effect while signed out. */
  change(changes: Partial<UserDevices>): void;
  /** Calls `listener` after every change of the store or the session. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createPairings(
  store: DevicesStore,
  session: Pick<Session, 'getState' | 'subscribe'>,
): Pairings {
  let lastUserId: string | null = null;

  function getUserId(): string | null {
    const state = session.getState();
    // A token can expire on the road; the ride then keeps its sensors.
    if (state.status !== 'signedOut' || !state.hasExpired) {
      lastUserId = state.userId;
    }
    return lastUserId;
  }

  return {
    getUserId,
    getDevices: () => selectUserDevices(store.getState(), getUserId()),
    change(changes) {
      const userId = getUserId();
      if (userId !== null) {
        store.dispatch(changeDevices({userId, changes}));
      }
    },
    subscribe(listener) {
      const unsubscribes = [
        store.subscribe(listener),
        session.subscribe(listener),
      ];
      return () => unsubscribes.forEach(unsubscribe => unsubscribe());
    },
  };
}
