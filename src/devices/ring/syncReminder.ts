import type {PlatformServices} from '../../platform/services';
import type {Unsubscribe} from '../../platform/types';
import type {Pairings} from '../pairings';

const REMINDER_ID = 'ring-sync';
const REMINDER_DELAY_MS = 48 * 3600 * 1000;

/** Keeps one notification scheduled for 48 hours after the last sync of the user's ring. */
export function startSyncReminder(
  {clock, notifications}: Pick<PlatformServices, 'clock' | 'notifications'>,
  pairings: Pairings,
): Unsubscribe {
  let scheduledMs: number | null = null;

  async function updateReminder(): Promise<void> {
    const {ring} = pairings.getDevices();
    const timestampMs =
      ring && (ring.lastSyncMs ?? ring.pairedAtMs) + REMINDER_DELAY_MS;
    if (timestampMs === scheduledMs) {
      return;
    }
    scheduledMs = timestampMs;
    if (timestampMs === null) {
      await notifications.cancel(REMINDER_ID);
    } else if (timestampMs > clock.getTimeMs()) {
      await notifications.schedule({
        id: REMINDER_ID,
        title: 'Time to sync your ring',
        body: 'It only keeps a few days. Open Chainring to save your last nights.',
        timestampMs,
      });
    }
  }

  // A refused notification must not fail the sync that caused it.
  return pairings.subscribe(() => void updateReminder().catch(() => {}));
}
