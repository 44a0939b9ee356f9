import {BATTERY_LEVEL} from '../../src/devices/gatt';
import {
  MEASUREMENT_ADDRESSES,
  type SensorProfile,
} from '../../src/devices/sensors/measurements';
import type {PeripheralLink, SimulatedPeripheral} from '../fakes/peripheral';
import {encodeUint16} from './ring/memory';

const WHEEL_CIRCUMFERENCE_M = 2.105;
const TICKS_PER_SECOND = 1024;
/** Just below the uint16 limit, so that every ride crosses a rollover. */
const INITIAL_REVOLUTION_COUNT = 65_520;

export interface Effort {
  bpm: number;
  cadenceRpm: number;
  powerW: number;
  speedMs: number;
}

export interface SensorSimulator extends SimulatedPeripheral {
  /** Advances by one second and notifies. */
  step(effort: Effort): void;
}

/** Returns a function that advances by one second and gives the count and its event time. */
function createRevolutionCounter() {
  let position = INITIAL_REVOLUTION_COUNT;
  let elapsedS = 0;
  let eventTimeS = 0;
  return (rateHz: number) => {
    const previousCount = Math.floor(position);
    position += rateHz;
    elapsedS++;
    const count = Math.floor(position);
    if (count > previousCount) {
      eventTimeS = elapsedS - (position - count) / rateHz;
    }
    const eventTime = encodeUint16(Math.round(eventTimeS * TICKS_PER_SECOND));
    return {count, eventTime};
  };
}

function createCrankEncoder(): (effort: Effort) => number[] {
  const advance = createRevolutionCounter();
  return ({cadenceRpm}) => {
    const {count, eventTime} = advance(cadenceRpm / 60);
    return [...encodeUint16(count), ...eventTime];
  };
}

function createSensor(
  name: string,
  profile: SensorProfile,
  batteryPercent: number,
  encode: (effort: Effort) => number[],
): SensorSimulator {
  const address = MEASUREMENT_ADDRESSES[profile];
  let activeLink: PeripheralLink | null = null;
  return {
    advertisement: {
      bleId: `sensor:${name}`,
      name,
      rssi: -64,
      serviceUuids: [address.serviceUuid],
      manufacturerData: null,
    },
    characteristics: [address, BATTERY_LEVEL],
    acceptConnection(link) {
      activeLink = link;
      return {
        onRead: () => Uint8Array.of(batteryPercent),
        onDisconnect() {
          activeLink = null;
        },
      };
    },
    step(effort) {
      const bytes = Uint8Array.from(encode(effort));
      activeLink?.notify(address, bytes);
    },
  };
}

/** Reports skin contact and one RR interval. */
export function createStrapSimulator(): SensorSimulator {
  return createSensor('HR Strap 4F21', 'heartRate', 85, ({bpm}) => [
    0x16,
    Math.round(bpm),
    ...encodeUint16(Math.round((60 * TICKS_PER_SECOND) / bpm)),
  ]);
}

export function createCadenceSimulator(): SensorSimulator {
  const encodeCrank = createCrankEncoder();
  return createSensor('Cadence 77B0', 'speedCadence', 60, effort => [
    0x02,
    ...encodeCrank(effort),
  ]);
}

export function createSpeedSimulator(): SensorSimulator {
  const advance = createRevolutionCounter();
  return createSensor('Speed 19C4', 'speedCadence', 15, ({speedMs}) => {
    const {count, eventTime} = advance(speedMs / WHEEL_CIRCUMFERENCE_M);
    return [
      0x01,
      ...encodeUint16(count),
      ...encodeUint16(count >> 16),
      ...eventTime,
    ];
  });
}

/** Puts accumulated torque before its crank data, as 4iiii meters do. */
export function createPowerMeterSimulator(): SensorSimulator {
  const encodeCrank = createCrankEncoder();
  return createSensor('Power 0832', 'power', 70, effort => [
    ...encodeUint16(0x002c),
    ...encodeUint16(Math.round(effort.powerW)),
    ...encodeUint16(0),
    ...encodeCrank(effort),
  ]);
}
