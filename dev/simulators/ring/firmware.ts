import type {Measurement} from '../../../src/devices/ring/commands';
import {encodeCommand} from '../../../src/devices/ring/frames';
import {DAY_MS} from '../../../src/devices/ring/ringClock';
import type {Clock} from '../../../src/platform/clock';
import type {SimulatedNight} from '../nights';
import {
  answerBulkRequest,
  answerHeartRateHistory,
  answerHrvHistory,
  type HistoryContext,
} from './historyResponses';
import {createRingMemory} from './memory';
import type {RingVariant} from './variants';

export const BATTERY_PERCENT = 76;
const QUARTER_HOUR_MS = 900_000;
const WARM_UP_S = 7;

export interface FirmwareOptions {
  variant: RingVariant;
  clock: Clock;
  /** The offset of the ring's clock until a phone sets it. */
  utcOffsetMs: number;
  /** Starts with every measurement disabled. */
  isFactoryNew?: boolean;
}

export interface Firmware {
  answerCommand(request: Uint8Array): Uint8Array[];
  answerBulk(dataType: number, payload: Uint8Array): Uint8Array[];
  /** Advances a running heart-rate stream by one second, and returns its frames. */
  stepStream(bpm: number): Uint8Array[];
  /** Stores the sleep of each night, and the readings of the enabled measurements. */
  record(nights: SimulatedNight[]): void;
  clearHistory(): void;
  getClockOffsetMs(): number;
  isStreaming(): boolean;
}

function decodeBcd(byte: number): number {
  return (byte >> 4) * 10 + (byte & 0x0f);
}

export function createFirmware({
  variant,
  clock,
  utcOffsetMs,
  isFactoryNew = false,
}: FirmwareOptions): Firmware {
  const memory = createRingMemory();
  const isEnabled: Record<Measurement, boolean> = {
    hr: !isFactoryNew,
    hrv: !isFactoryNew,
    spo2: !isFactoryNew,
    temp: !isFactoryNew,
  };
  let intervalMinutes = isFactoryNew ? 30 : 5;
  let clockOffsetMs = utcOffsetMs;
  let stream: {opcode: number; elapsedS: number} | null = null;

  function getContext(): HistoryContext {
    const todayNumber = Math.floor(
      (clock.getTimeMs() + clockOffsetMs) / DAY_MS,
    );
    return {memory, variant, todayNumber};
  }

  function setTime(request: Uint8Array): Uint8Array[] {
    const [year = 0, month = 1, ...rest] = Array.from(
      request.subarray(1, 7),
      decodeBcd,
    );
    const offsetMs =
      Date.UTC(2000 + year, month - 1, ...rest) - clock.getTimeMs();
    clockOffsetMs = Math.round(offsetMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
    return [
      encodeCommand(0x2f, variant.fragmentLength),
      encodeCommand(0x01, ...variant.capabilityBytes),
    ];
  }

  function answerSetting(
    kind: Measurement,
    prefix: [number, ...number[]],
    request: Uint8Array,
  ): Uint8Array[] {
    const [selector, state, interval = 0] = request.subarray(prefix.length);
    if (selector === 0x02) {
      isEnabled[kind] = state === 0x01;
      intervalMinutes = kind === 'hr' ? interval : intervalMinutes;
      return [encodeCommand(...prefix, 0x02)];
    }
    const values =
      kind === 'hr'
        ? [isEnabled.hr ? 0x01 : 0x02, intervalMinutes, 0x05]
        : [Number(isEnabled[kind])];
    return [encodeCommand(...prefix, 0x01, ...values)];
  }

  function stepStream(bpm: number): Uint8Array[] {
    if (stream === null) {
      return [];
    }
    const elapsedS = stream.elapsedS++;
    const value = elapsedS < WARM_UP_S ? 0 : Math.round(bpm);
    if (stream.opcode === 0x1e) {
      return [encodeCommand(0x1e, value)];
    }
    if (stream.opcode === 0x69) {
      return [encodeCommand(0x69, 0x01, 0, value)];
    }
    const frame = encodeCommand(
      0x78,
      0x09,
      0x01,
      elapsedS >> 8,
      elapsedS,
      value,
    );
    return elapsedS > 0 && elapsedS % 10 === 0 ? [frame, frame] : [frame];
  }

  function controlStream([opcode = 0, action]: Uint8Array): Uint8Array[] {
    if (!variant.streamOpcodes.includes(opcode)) {
      return [encodeCommand(opcode | 0x80, 0xee)];
    }
    const isWorkout = opcode === 0x77;
    if (action === 0x01) {
      stream = {opcode, elapsedS: 0};
      return [
        ...stepStream(0),
        ...(isWorkout ? [encodeCommand(0x77, 0x01)] : []),
      ];
    }
    if (action === (isWorkout ? 0x04 : 0x02)) {
      stream = null;
    }
    return isWorkout ? [encodeCommand(0x77)] : [];
  }

  function answerCommand(request: Uint8Array): Uint8Array[] {
    const [opcode = 0] = request;
    if (!variant.hasHrvAndTemperature && [0x38, 0x39, 0x3a].includes(opcode)) {
      return [];
    }
    switch (opcode) {
      case 0x01:
        return setTime(request);
      case 0x03:
        return [encodeCommand(0x03, BATTERY_PERCENT, 0)];
      case 0x15:
        return answerHeartRateHistory(request, getContext());
      case 0x39:
        return answerHrvHistory(request, getContext());
      case 0x16:
        return answerSetting('hr', [0x16], request);
      case 0x2c:
        return answerSetting('spo2', [0x2c], request);
      case 0x38:
        return answerSetting('hrv', [0x38], request);
      case 0x3a:
        return answerSetting('temp', [0x3a, 0x03], request);
      case 0x1e:
      case 0x69:
      case 0x77:
        return controlStream(request);
      case 0x6a:
        stream = null;
        return [];
      default:
        return [];
    }
  }

  return {
    answerCommand,
    answerBulk: (dataType, payload) =>
      answerBulkRequest(dataType, payload, getContext()),
    stepStream,
    record(nights) {
      for (const night of nights) {
        const readings = night.readings.filter(({kind}) => isEnabled[kind]);
        memory.store({...night, readings}, clockOffsetMs);
      }
    },
    clearHistory: memory.clear,
    getClockOffsetMs: () => clockOffsetMs,
    isStreaming: () => stream !== null,
  };
}
