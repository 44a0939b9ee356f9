import type {Unsubscribe} from '../types';

type Subscribe<Value, Failure> = (
  onValue: (value: Value) => void,
  onError: (error: Failure) => void,
) => Unsubscribe;

/** Serves any number of subscribers from one call of `subscribe`, which ends with the last of them. */
export function shareSubscription<Value, Failure>(
  subscribe: Subscribe<Value, Failure>,
): Subscribe<Value, Failure> {
  const subscribers = new Set<{
    onValue: (value: Value) => void;
    onError: (error: Failure) => void;
  }>();
  let unsubscribe: Unsubscribe | undefined;

  return (onValue, onError) => {
    const subscriber = {onValue, onError};
    subscribers.add(subscriber);
    if (subscribers.size === 1) {
      unsubscribe = subscribe(
        value => [...subscribers].forEach(each => each.onValue(value)),
        error => [...subscribers].forEach(each => each.onError(error)),
      );
    }
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        unsubscribe?.();
      }
    };
  };
}
