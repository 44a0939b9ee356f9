import {createView} from '../gatt';
import type {Exchange} from './channel';
import {
  BULK_TYPES,
  CHECKSUM_OFFSET,
  encodeBulkFrame,
  encodeCommand,
  OPCODES,
  RingProtocolError,
} from './frames';

export const MINUTES_PER_DAY = 1440;
const SECONDS_PER_DAY = 86_400;
const HEADER_INDEX = 0x00;
const END_INDEX = 0xff;
const ALL_DAYS = 0xff;
const SPO2_BLOCK_LENGTH = 49;
/** Some firmware follows the requested HRV day with every other stored day. */
const HRV_IDLE_TIMEOUT_MS = 500;
/** Some firmware omits today's temperature block, which otherwise ends the response. */
const TEMPERATURE_IDLE_TIMEOUT_MS = 2000;

export interface Sample {
  /** Minutes after midnight on the ring's clock. */
  minute: number;
  value: number;
}

export interface DaySamples {
  daysAgo: number;
  samples: Sample[];
}

/** A slot of 0 holds no measurement. */
function convertSlots(slots: Iterable<number>, slotMinutes: number): Sample[] {
  return Array.from(slots, (value, index) => ({
    minute: index * slotMinutes,
    value,
  })).filter(({minute, value}) => value > 0 && minute < MINUTES_PER_DAY);
}

interface Block {
  slotMinutes: number;
  /** The payloads of the frames after the header, concatenated. */
  data: Uint8Array;
}

/** Splits frames into blocks: a header with the frame count, then frames numbered from 1. */
function parseBlocks(frames: Uint8Array[]): Block[] {
  const blocks: Block[] = [];
  let position = 0;
  while (position < frames.length && frames[position]?.[1] !== END_INDEX) {
    const [, , frameCount = 0, slotMinutes = 0] = frames[position] ?? [];
    const blockFrames = frames.slice(position, position + frameCount);
    const isComplete =
      blockFrames.length === frameCount &&
      blockFrames.every((frame, index) => frame[1] === index);
    if (!isComplete || frameCount < 2 || slotMinutes === 0) {
      throw new RingProtocolError(
        `History block at frame ${position} lacks a frame or has an invalid header`,
      );
    }
    const bytes = blockFrames
      .slice(1)
      .flatMap(frame => [...frame.subarray(2, CHECKSUM_OFFSET)]);
    blocks.push({slotMinutes, data: Uint8Array.from(bytes)});
    position += frameCount;
  }
  return blocks;
}

function getBlockIdleTimeoutMs(
  frames: Uint8Array[],
  afterBlockMs: number,
): number | null {
  const lastIndex = frames.at(-1)?.[1];
  if (lastIndex === END_INDEX) {
    return 0;
  }
  const frameCount = frames
    .filter(frame => frame[1] === HEADER_INDEX)
    .at(-1)?.[2];
  return frameCount !== undefined && lastIndex === frameCount - 1
    ? afterBlockMs
    : null;
}

/** `dayNumber` counts days since 1970 on the ring's clock. */
export function createHeartRateExchange(dayNumber: number): Exchange<Sample[]> {
  const timestamp = new Uint8Array(4);
  createView(timestamp).setUint32(0, dayNumber * SECONDS_PER_DAY, true);
  return {
    request: encodeCommand(OPCODES.heartRateHistory, ...timestamp),
    getIdleTimeoutMs: frames => getBlockIdleTimeoutMs(frames, 0),
    parse: frames =>
      parseBlocks(frames).flatMap(({slotMinutes, data}) => {
        const echoS = createView(data).getUint32(0, true);
        if (Math.floor(echoS / SECONDS_PER_DAY) !== dayNumber) {
          throw new RingProtocolError(
            `Heart-rate timestamp ${echoS} is not on day ${dayNumber}`,
          );
        }
        return convertSlots(data.subarray(4), slotMinutes);
      }),
  };
}

export function createHrvExchange(daysAgo: number): Exchange<DaySamples[]> {
  return {
    request: encodeCommand(OPCODES.hrvHistory, daysAgo),
    getIdleTimeoutMs: frames =>
      getBlockIdleTimeoutMs(frames, HRV_IDLE_TIMEOUT_MS),
    parse: frames =>
      parseBlocks(frames).map(({slotMinutes, data}) => ({
        daysAgo: data[0] ?? 0,
        samples: convertSlots(data.subarray(1), slotMinutes),
      })),
  };
}

function parseSpo2Payload(payload: Uint8Array): DaySamples[] {
  const days: DaySamples[] = [];
  for (let offset = 0; offset < payload.length; offset += SPO2_BLOCK_LENGTH) {
    const [daysAgo = 0, ...bounds] = payload.subarray(
      offset,
      offset + SPO2_BLOCK_LENGTH,
    );
    const means = Array.from({length: 24}, (_, hour) => {
      const [minimum = 0, maximum = 0] = bounds.slice(2 * hour);
      return minimum > 0 && maximum > 0 ? (minimum + maximum) / 2 : 0;
    });
    days.push({daysAgo, samples: convertSlots(means, 60)});
  }
  return days;
}

export const SPO2_EXCHANGE: Exchange<DaySamples[]> = {
  request: encodeBulkFrame(BULK_TYPES.spo2, [ALL_DAYS]),
  parse: payloads => payloads.flatMap(parseSpo2Payload),
};

function parseTemperaturePayload(payload: Uint8Array): DaySamples[] {
  const days: DaySamples[] = [];
  let offset = 0;
  // Without a slot length, the position of any further block is unknown.
  while (payload[offset + 1]) {
    const [daysAgo = 0, slotMinutes = 0] = payload.subarray(offset, offset + 2);
    const endOffset = offset + 2 + Math.floor(MINUTES_PER_DAY / slotMinutes);
    const slots = payload.subarray(offset + 2, endOffset);
    const samples = convertSlots(slots, slotMinutes).map(({minute, value}) => ({
      minute,
      value: (200 + value) / 10,
    }));
    days.push({daysAgo, samples});
    offset = endOffset;
  }
  return days;
}

/** Values are in °C. A `dayCount` of 0 asks for today; any other may leave today out. */
export function createTemperatureExchange(
  dayCount: number,
): Exchange<DaySamples[]> {
  return {
    request: encodeBulkFrame(BULK_TYPES.temperature, [dayCount]),
    getIdleTimeoutMs(payloads) {
      const days = payloads.slice(-1).flatMap(parseTemperaturePayload);
      return days.length === 0 || days.some(day => day.daysAgo === 0)
        ? 0
        : TEMPERATURE_IDLE_TIMEOUT_MS;
    },
    parse: payloads => payloads.flatMap(parseTemperaturePayload),
  };
}
