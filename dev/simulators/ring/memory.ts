import type {Measurement} from '../../../src/devices/ring/commands';
import {DAY_MS, MINUTE_MS} from '../../../src/devices/ring/ringClock';
import type {SimulatedNight} from '../nights';

export const RETAINED_DAY_COUNT = 7;
export const SLOT_MINUTES = {hr: 5, hrv: 30, temp: 30, spo2: 60};
const STAGE_CODES = {unknown: 0, light: 2, deep: 3, rem: 4, awake: 5};

export function encodeUint16(value: number): [number, number] {
  return [value & 0xff, (value >> 8) & 0xff];
}

/** The ring's flash. Every time in it is wall-clock time, read as UTC. */
export interface RingMemory {
  /** Replaces a sleep with the same start, as the ring does when a night goes on. */
  store(night: SimulatedNight, clockOffsetMs: number): void;
  clear(): void;
  /** Returns one byte for each slot of the day, or null for a day without samples. */
  getSlots(kind: Measurement, dayNumber: number): number[] | null;
  /** Returns the records of bulk type 0x27. */
  getSleepRecords(todayNumber: number): number[][];
}

export function createRingMemory(): RingMemory {
  const slotsByKey = new Map<string, number[]>();
  const nightByStart = new Map<number, Omit<SimulatedNight, 'readings'>>();
  const getMinute = (timeMs: number) => (timeMs % DAY_MS) / MINUTE_MS;

  return {
    store({startMs, endMs, segments, readings}, clockOffsetMs) {
      nightByStart.set(startMs + clockOffsetMs, {
        startMs: startMs + clockOffsetMs,
        endMs: endMs + clockOffsetMs,
        segments,
      });
      for (const {timeMs, kind, value} of readings) {
        const ringTimeMs = timeMs + clockOffsetMs;
        const key = `${kind}:${Math.floor(ringTimeMs / DAY_MS)}`;
        const slots =
          slotsByKey.get(key) ?? Array(1440 / SLOT_MINUTES[kind]).fill(0);
        slots[Math.floor(getMinute(ringTimeMs) / SLOT_MINUTES[kind])] =
          Math.round(kind === 'temp' ? (value - 20) * 10 : value);
        slotsByKey.set(key, slots);
      }
    },
    clear() {
      slotsByKey.clear();
      nightByStart.clear();
    },
    getSlots: (kind, dayNumber) =>
      slotsByKey.get(`${kind}:${dayNumber}`) ?? null,
    getSleepRecords: todayNumber =>
      [...nightByStart.values()].flatMap(({startMs, endMs, segments}) => {
        const daysAgo = todayNumber - Math.floor(endMs / DAY_MS);
        const body = [
          ...encodeUint16(getMinute(startMs)),
          ...encodeUint16(getMinute(endMs)),
          ...segments.flatMap(({stage, minutes}) => [
            STAGE_CODES[stage],
            minutes,
          ]),
        ];
        return daysAgo >= 0 && daysAgo < RETAINED_DAY_COUNT
          ? [[daysAgo, body.length, ...body]]
          : [];
      }),
  };
}
