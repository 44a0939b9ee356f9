import type {Unsubscribe} from '../../src/platform/types';

export interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
  getListenerCount(): number;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  // Each listener is wrapped so that one function can subscribe twice.
  const subscriptions = new Set<{listener: (value: Value) => void}>();
  return {
    emit(value) {
      [...subscriptions].forEach(({listener}) => listener(value));
    },
    subscribe(listener) {
      const subscription = {listener};
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    getListenerCount: () => subscriptions.size,
  };
}
