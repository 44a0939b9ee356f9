import type {
  Advertisement,
  BleConnection,
  CharacteristicAddress,
} from '../../platform/bluetooth';
import {createStandardAddress, createView} from '../gatt';

export const SENSOR_PROFILES = ['power', 'speedCadence', 'heartRate'] as const;
export type SensorProfile = (typeof SENSOR_PROFILES)[number];

export const MEASUREMENT_ADDRESSES: Record<
  SensorProfile,
  CharacteristicAddress
> = {
  heartRate: createStandardAddress('180d', '2a37'),
  speedCadence: createStandardAddress('1816', '2a5b'),
  power: createStandardAddress('1818', '2a63'),
};

export interface Revolutions {
  /** Cumulative. */
  count: number;
  /** The time of the last revolution, in ticks. It is uint16 and wraps. */
  eventTime: number;
}

/** A field is absent if the notification's flags omit it. */
export interface SensorMeasurement {
  /** Null while the strap has no skin contact or no reading. */
  bpm?: number | null;
  powerW?: number;
  wheel?: Revolutions;
  crank?: Revolutions;
}

export function getAdvertisedProfiles({
  serviceUuids,
}: Advertisement): SensorProfile[] {
  return SENSOR_PROFILES.filter(profile =>
    serviceUuids.includes(MEASUREMENT_ADDRESSES[profile].serviceUuid),
  );
}

export function getConnectedProfiles(
  connection: BleConnection,
): SensorProfile[] {
  return SENSOR_PROFILES.filter(profile =>
    connection.hasCharacteristic(MEASUREMENT_ADDRESSES[profile]),
  );
}

/** Reads little-endian fields in order, and throws a RangeError past the end of `bytes`. */
function createReader(bytes: Uint8Array) {
  const view = createView(bytes);
  let nextOffset = 0;

  function take(length: number): number {
    const offset = nextOffset;
    nextOffset += length;
    if (nextOffset > bytes.length) {
      throw new RangeError(`Expected ${nextOffset} bytes, got ${bytes.length}`);
    }
    return offset;
  }

  const readUint16 = () => view.getUint16(take(2), true);
  return {
    skip: (length: number) => void take(length),
    readUint8: () => view.getUint8(take(1)),
    readUint16,
    readInt16: () => view.getInt16(take(2), true),
    readWheel: (): Revolutions => ({
      count: view.getUint32(take(4), true),
      eventTime: readUint16(),
    }),
    readCrank: (): Revolutions => ({
      count: readUint16(),
      eventTime: readUint16(),
    }),
  };
}

type Reader = ReturnType<typeof createReader>;

function hasBit(flags: number, bitIndex: number): boolean {
  return (flags & (1 << bitIndex)) !== 0;
}

function skipFields(
  reader: Reader,
  flags: number,
  fields: [bitIndex: number, length: number][],
): void {
  for (const [bitIndex, length] of fields) {
    reader.skip(hasBit(flags, bitIndex) ? length : 0);
  }
}

function readHeartRate(reader: Reader): SensorMeasurement {
  const flags = reader.readUint8();
  const bpm = hasBit(flags, 0) ? reader.readUint16() : reader.readUint8();
  // Energy expended. The RR intervals after it are not used.
  skipFields(reader, flags, [[3, 2]]);
  const isContactLost = hasBit(flags, 2) && !hasBit(flags, 1);
  return {bpm: bpm === 0 || isContactLost ? null : bpm};
}

function readSpeedCadence(reader: Reader): SensorMeasurement {
  const flags = reader.readUint8();
  return {
    wheel: hasBit(flags, 0) ? reader.readWheel() : undefined,
    crank: hasBit(flags, 1) ? reader.readCrank() : undefined,
  };
}

function readPower(reader: Reader): SensorMeasurement {
  const flags = reader.readUint16();
  const powerW = reader.readInt16();
  // Pedal balance and accumulated torque.
  skipFields(reader, flags, [
    [0, 1],
    [2, 2],
  ]);
  const wheel = hasBit(flags, 4) ? reader.readWheel() : undefined;
  const crank = hasBit(flags, 5) ? reader.readCrank() : undefined;
  // Extreme forces, torques and angles, both dead spots, and accumulated energy.
  skipFields(reader, flags, [
    [6, 4],
    [7, 4],
    [8, 3],
    [9, 2],
    [10, 2],
    [11, 2],
  ]);
  return {powerW, wheel, crank};
}

const READERS = {
  heartRate: readHeartRate,
  speedCadence: readSpeedCadence,
  power: readPower,
};

/** Returns null for a value that is shorter than its flags require. */
export function parseMeasurement(
  profile: SensorProfile,
  bytes: Uint8Array,
): SensorMeasurement | null {
  try {
    return READERS[profile](createReader(bytes));
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}
