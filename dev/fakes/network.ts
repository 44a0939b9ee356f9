import type {NetworkStatus} from '../../src/platform/network';
import {createEmitter} from '../../src/utils/emitter';

export interface FakeNetwork extends NetworkStatus {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      if (nextIsOnline !== isOnline) {
        isOnline = nextIsOnline;
        changes.emit(isOnline);
      }
    },
  };
}
