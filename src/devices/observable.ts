import type {Unsubscribe} from '../platform/types';
import {createEmitter} from '../utils/emitter';

/** Has the shape that `useSyncExternalStore` takes. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

export function createObservable<State extends object>(
  initialState: State,
): Observable<State> & {update(changes: Partial<State>): void} {
  const emitter = createEmitter();
  let state = initialState;
  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    update(changes) {
      state = {...state, ...changes};
      emitter.emit();
    },
  };
}
