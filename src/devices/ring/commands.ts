import type {Exchange} from './channel';
import {encodeCommand, OPCODES} from './frames';

const HEART_RATE_INTERVAL_MINUTES = 5;
const BATTERY_EVENT = 0x0c;
const READ = 0x01;
const WRITE = 0x02;
const ENABLED = 0x01;

export interface RingCapabilities {
  hasHrv: boolean;
  hasSpo2: boolean;
  hasTemperature: boolean;
}

export interface RingBattery {
  percent: number;
  isCharging: boolean;
}

export type Measurement = 'hr' | 'hrv' | 'spo2' | 'temp';

/** `prefix` precedes the read or write selector, and `values` follow it. */
const SETTINGS: Record<
  Measurement,
  {prefix: [number, ...number[]]; values: number[]}
> = {
  hr: {
    prefix: [OPCODES.heartRateSetting],
    values: [ENABLED, HEART_RATE_INTERVAL_MINUTES],
  },
  hrv: {prefix: [OPCODES.hrvSetting], values: [ENABLED]},
  spo2: {prefix: [OPCODES.spo2Setting], values: [ENABLED]},
  temp: {prefix: [OPCODES.temperatureSetting, 0x03], values: [ENABLED]},
};

export function listMeasurements(
  capabilities: RingCapabilities,
): Measurement[] {
  const isSupported = {
    hr: true,
    hrv: capabilities.hasHrv,
    spo2: capabilities.hasSpo2,
    temp: capabilities.hasTemperature,
  };
  return (['hr', 'hrv', 'spo2', 'temp'] as const).filter(
    measurement => isSupported[measurement],
  );
}

/** An exchange whose response is one command frame. */
export function createCommandExchange<Result>(
  request: Uint8Array,
  parseFrame: (frame: Uint8Array) => Result,
): Exchange<Result> {
  return {request, parse: ([frame = new Uint8Array()]) => parseFrame(frame)};
}

function encodeBcd(value: number): number {
  return (Math.floor(value / 10) << 4) | (value % 10);
}

/** `ringTimeMs` is the wall-clock time, read as UTC. */
export function createSetTimeExchange(
  ringTimeMs: number,
): Exchange<RingCapabilities> {
  const time = new Date(ringTimeMs);
  const fields = [
    time.getUTCFullYear() - 2000,
    time.getUTCMonth() + 1,
    time.getUTCDate(),
    time.getUTCHours(),
    time.getUTCMinutes(),
    time.getUTCSeconds(),
  ];
  return createCommandExchange(
    encodeCommand(OPCODES.setTime, ...fields.map(encodeBcd), 0x01),
    frame => ({
      hasTemperature: frame[1] === 0x01,
      hasSpo2: ((frame[4] ?? 0) & 0x02) !== 0,
      hasHrv: ((frame[14] ?? 0) & 0x20) !== 0,
    }),
  );
}

function parseBattery([percent, charging]: Uint8Array): RingBattery | null {
  return percent !== undefined && percent <= 100
    ? {percent, isCharging: charging === 0x01}
    : null;
}

export const BATTERY_EXCHANGE = createCommandExchange(
  encodeCommand(OPCODES.battery),
  frame => parseBattery(frame.subarray(1)),
);

/** Returns null for any other frame. */
export function parseBatteryEvent(frame: Uint8Array): RingBattery | null {
  return frame[0] === OPCODES.event && frame[1] === BATTERY_EVENT
    ? parseBattery(frame.subarray(2))
    : null;
}

/** Resolves to true if the ring takes `measurement` as often as the app needs it. */
export function createReadSettingExchange(
  measurement: Measurement,
): Exchange<boolean> {
  const {prefix, values} = SETTINGS[measurement];
  return createCommandExchange(encodeCommand(...prefix, READ), frame =>
    values.every((value, index) => frame[prefix.length + 1 + index] === value),
  );
}

/** The response does not carry the setting; only a read confirms it. */
export function createEnableExchange(measurement: Measurement): Exchange<void> {
  const {prefix, values} = SETTINGS[measurement];
  return createCommandExchange(
    encodeCommand(...prefix, WRITE, ...values),
    () => {},
  );
}
