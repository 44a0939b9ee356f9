import type {Clock} from '../../platform/clock';
import type {PairedRing} from '../devicesSlice';
import type {RingChannel} from './channel';
import {
  createSetTimeExchange,
  listMeasurements,
  type RingCapabilities,
} from './commands';
import {type HistoryKind, MAX_DAYS_AGO, readHistory} from './readHistory';
import {
  convertToRingTime,
  getDayNumber,
  type RingClock,
  type Timezone,
} from './ringClock';
import {convertHistory, type RingData} from './ringData';

export interface SyncOptions {
  channel: RingChannel;
  ring: PairedRing;
  capabilities: RingCapabilities;
  /** Reads every stored day, instead of those since the last complete sync. */
  isFull: boolean;
  clock: Clock;
  phoneTimezone: Timezone;
  onProgress(kind: HistoryKind, fraction: number): void;
  /** Resolves once `data` is on disk. */
  saveData(data: RingData): Promise<void>;
  updateRing(changes: Partial<PairedRing>): void;
}

/** Reads and saves the histories, and resolves with those that failed. */
export async function syncRing(options: SyncOptions): Promise<HistoryKind[]> {
  const {channel, ring, clock, phoneTimezone, updateRing} = options;
  const startMs = clock.getTimeMs();
  const dayNumber = getDayNumber(startMs, ring.clock);
  const sinceMs = options.isFull ? 0 : (ring.lastCompleteSyncMs ?? 0);
  const daysSinceSync = dayNumber - getDayNumber(sinceMs, ring.clock);
  const history = await readHistory(channel, {
    measurements: listMeasurements(options.capabilities),
    dayNumber,
    // Yesterday is read again for the samples that the ring stored late.
    maxDaysAgo: Math.max(1, Math.min(MAX_DAYS_AGO, daysSinceSync)),
    onProgress: options.onProgress,
  });

  const nowMs = clock.getTimeMs();
  if (getDayNumber(nowMs, ring.clock) !== dayNumber) {
    // Midnight changed the meaning of `daysAgo` during the sync.
    return syncRing(options);
  }
  const data = convertHistory(history, {
    clock: ring.clock,
    dayNumber,
    nowMs,
    phoneTimezone,
  });
  await options.saveData(data);

  if (history.failedKinds.length === 0) {
    updateRing({lastSyncMs: nowMs, lastCompleteSyncMs: startMs});
    // Only now is no sample left that would need the previous offset.
    updateRing({clock: await moveClock(options, nowMs)});
  } else if (channel.isOpen() && !history.failedKinds.includes('sleep')) {
    updateRing({lastSyncMs: nowMs});
  }
  return history.failedKinds;
}

/** Sets the ring to the phone's timezone, after a flight or a daylight-saving change. */
async function moveClock(
  {channel, ring, phoneTimezone}: SyncOptions,
  nowMs: number,
): Promise<RingClock> {
  if (phoneTimezone.utcOffsetMs === ring.clock.timezone.utcOffsetMs) {
    return {...ring.clock, timezone: phoneTimezone};
  }
  const movedClock = {timezone: phoneTimezone, changedAtMs: nowMs};
  // Should this request be lost, the next connection sets the stored clock.
  await channel
    .request(createSetTimeExchange(convertToRingTime(nowMs, movedClock)))
    .catch(() => {});
  return movedClock;
}
