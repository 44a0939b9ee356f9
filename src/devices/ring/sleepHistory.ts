import {createView} from '../gatt';
import type {Exchange} from './channel';
import {BULK_TYPES, encodeBulkFrame, RingProtocolError} from './frames';
import {MINUTES_PER_DAY} from './histories';

const RECORD_HEADER_LENGTH = 2;
const TIMES_LENGTH = 4;

export type SleepStage = 'awake' | 'light' | 'deep' | 'rem' | 'unknown';

export interface SleepSegment {
  stage: SleepStage;
  minutes: number;
}

export interface SleepRecord {
  /** Of the date on which the sleep ended. */
  daysAgo: number;
  /** Relative to that date's midnight, so negative for a start on the evening before. */
  startMinute: number;
  endMinute: number;
  segments: SleepSegment[];
}

const STAGES: Partial<Record<number, SleepStage>> = {
  2: 'light',
  3: 'deep',
  4: 'rem',
  5: 'awake',
};

/** Drops empty segments, and cuts off what exceeds `durationMinutes`. */
function parseSegments(
  bytes: Uint8Array,
  durationMinutes: number,
): SleepSegment[] {
  const segments: SleepSegment[] = [];
  let remainingMinutes = durationMinutes;
  for (let offset = 0; offset + 1 < bytes.length; offset += 2) {
    const [stageCode = 0, length = 0] = bytes.subarray(offset, offset + 2);
    const minutes = Math.min(length, remainingMinutes);
    remainingMinutes -= minutes;
    if (minutes > 0) {
      segments.push({stage: STAGES[stageCode] ?? 'unknown', minutes});
    }
  }
  return segments;
}

/** Returns null for a record without a valid interval. */
function parseRecord(daysAgo: number, body: Uint8Array): SleepRecord | null {
  if (body.length < TIMES_LENGTH) {
    return null;
  }
  const start = createView(body).getUint16(0, true);
  const endMinute = createView(body).getUint16(2, true);
  if (start > MINUTES_PER_DAY || endMinute > MINUTES_PER_DAY) {
    return null;
  }
  const startMinute = start > endMinute ? start - MINUTES_PER_DAY : start;
  const segments = parseSegments(
    body.subarray(TIMES_LENGTH),
    endMinute - startMinute,
  );
  return segments.length > 0
    ? {daysAgo, startMinute, endMinute, segments}
    : null;
}

function parseSleepPayload(payload: Uint8Array): SleepRecord[] {
  const [recordCount = 0] = payload;
  const records: (SleepRecord | null)[] = [];
  let offset = 1;
  while (records.length < recordCount) {
    const [daysAgo = 0, bodyLength = 0] = payload.subarray(offset);
    const bodyOffset = offset + RECORD_HEADER_LENGTH;
    offset = bodyOffset + bodyLength;
    if (offset > payload.length) {
      throw new RingProtocolError(
        `Sleep record ${records.length} ends at byte ${offset} of ${payload.length}`,
      );
    }
    records.push(parseRecord(daysAgo, payload.subarray(bodyOffset, offset)));
  }
  return records.filter(record => record !== null);
}

export const SLEEP_EXCHANGE: Exchange<SleepRecord[]> = {
  request: encodeBulkFrame(BULK_TYPES.sleep, [0xff, 0x01]),
  // Older firmware knows only the one-byte form, which the R10 ignores.
  retryRequest: encodeBulkFrame(BULK_TYPES.sleep, [0xff]),
  parse: payloads => payloads.flatMap(parseSleepPayload),
};
