import type {Unsubscribe} from '../../src/platform/types';
import {createEmitter} from '../../src/utils/emitter';

export type PlatformEventKind =
  | 'foregroundService'
  | 'notification'
  | 'permissionPrompt'
  | 'settings'
  | 'share'
  | 'speech'
  | 'vibration';

export interface PlatformEvent {
  kind: PlatformEventKind;
  text: string;
}

/** Records the output that a phone shows or plays outside the app's views. */
export interface EventLog {
  append(kind: PlatformEventKind, text: string): void;
  getEvents(): readonly PlatformEvent[];
  getTexts(kind: PlatformEventKind): string[];
  subscribe(listener: () => void): Unsubscribe;
}

export function createEventLog(): EventLog {
  const changes = createEmitter();
  const events: PlatformEvent[] = [];

  return {
    append(kind, text) {
      events.push({kind, text});
      changes.emit();
    },
    getEvents: () => events,
    getTexts: kind =>
      events.filter(event => event.kind === kind).map(event => event.text),
    subscribe: changes.subscribe,
  };
}
