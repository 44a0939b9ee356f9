import {createView} from '../../../src/devices/gatt';
import type {Measurement} from '../../../src/devices/ring/commands';
import {encodeBulkFrame, encodeCommand} from '../../../src/devices/ring/frames';
import {RETAINED_DAY_COUNT, type RingMemory, SLOT_MINUTES} from './memory';
import type {RingVariant} from './variants';

const FRAME_DATA_LENGTH = 13;

export interface HistoryContext {
  memory: RingMemory;
  variant: RingVariant;
  todayNumber: number;
}

/** Returns the stored days from `firstDaysAgo` to `lastDaysAgo`, oldest first. */
function listDays(
  {memory, todayNumber}: HistoryContext,
  kind: Measurement,
  firstDaysAgo = RETAINED_DAY_COUNT - 1,
  lastDaysAgo = 0,
): {daysAgo: number; slots: number[]}[] {
  return Array.from({length: RETAINED_DAY_COUNT}, (_, daysAgo) => daysAgo)
    .reverse()
    .filter(daysAgo => daysAgo <= firstDaysAgo && daysAgo >= lastDaysAgo)
    .flatMap(daysAgo => {
      const slots = memory.getSlots(kind, todayNumber - daysAgo);
      return slots ? {daysAgo, slots} : [];
    });
}

function encodeBlock(opcode: number, slotMinutes: number, data: number[]) {
  const frames = Array.from(
    {length: Math.ceil(data.length / FRAME_DATA_LENGTH)},
    (_, index) =>
      encodeCommand(
        opcode,
        index + 1,
        ...data.slice(
          index * FRAME_DATA_LENGTH,
          (index + 1) * FRAME_DATA_LENGTH,
        ),
      ),
  );
  return [encodeCommand(opcode, 0, frames.length + 1, slotMinutes), ...frames];
}

export function answerHeartRateHistory(
  request: Uint8Array,
  context: HistoryContext,
): Uint8Array[] {
  const dayNumber = Math.floor(createView(request).getUint32(1, true) / 86_400);
  const daysAgo = context.todayNumber - dayNumber;
  const [day] = listDays(context, 'hr', daysAgo, daysAgo);
  return day
    ? encodeBlock(0x15, SLOT_MINUTES.hr, [
        ...request.subarray(1, 5),
        ...day.slots,
      ])
    : [encodeCommand(0x15, 0xff)];
}

export function answerHrvHistory(
  [, requestedDaysAgo]: Uint8Array,
  context: HistoryContext,
): Uint8Array[] {
  const {hasMultiDayHrv} = context.variant;
  const firstDaysAgo = hasMultiDayHrv ? undefined : requestedDaysAgo;
  const frames = listDays(context, 'hrv', firstDaysAgo, requestedDaysAgo)
    .reverse()
    .flatMap(({daysAgo, slots}) =>
      encodeBlock(0x39, SLOT_MINUTES.hrv, [daysAgo, ...slots]),
    );
  return hasMultiDayHrv || frames.length === 0
    ? [...frames, encodeCommand(0x39, 0xff)]
    : frames;
}

function answerTemperature(dayCount: number, context: HistoryContext) {
  const lastDaysAgo =
    dayCount > 0 && context.variant.omitsTodaysTemperature ? 1 : 0;
  const frames = listDays(context, 'temp', dayCount, lastDaysAgo).map(
    ({daysAgo, slots}) =>
      encodeBulkFrame(0x25, [daysAgo, SLOT_MINUTES.temp, ...slots]),
  );
  return frames.length > 0
    ? frames
    : [encodeBulkFrame(0x25, [0, SLOT_MINUTES.temp])];
}

function answerSleep({memory, todayNumber, variant}: HistoryContext) {
  const records = memory.getSleepRecords(todayNumber);
  const frame = encodeBulkFrame(0x27, [records.length, ...records.flat()]);
  return variant.hasNapFrame ? [encodeBulkFrame(0x3e, [0]), frame] : [frame];
}

function answerSpo2(context: HistoryContext) {
  const payload = listDays(context, 'spo2').flatMap(({daysAgo, slots}) => [
    daysAgo,
    ...slots.flatMap(percent => [percent, percent]),
  ]);
  return [encodeBulkFrame(0x2a, payload)];
}

/** Returns whole bulk frames, and none for a request that the variant ignores. */
export function answerBulkRequest(
  dataType: number,
  payload: Uint8Array,
  context: HistoryContext,
): Uint8Array[] {
  const {hasHrvAndTemperature, sleepRequestLengths} = context.variant;
  if (dataType === 0x25 && hasHrvAndTemperature) {
    return answerTemperature(payload[0] ?? 0, context);
  }
  if (dataType === 0x27 && sleepRequestLengths.includes(payload.length)) {
    return answerSleep(context);
  }
  return dataType === 0x2a ? answerSpo2(context) : [];
}
