import type {Unsubscribe} from '../platform/types';

/** Has the shape that `useSyncExternalStore` takes. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

export function createObservable<State extends object>(
  initialState: State,
): Observable<State> & {update(changes: Partial<State>): void} {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    update(changes) {
      state = {...state, ...changes};
      listeners.forEach(listener => listener());
    },
  };
}
