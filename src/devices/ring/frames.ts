import type {CharacteristicAddress} from '../../platform/bluetooth';
import {createView} from '../gatt';

const COMMAND_SERVICE_UUID = '6e40fff0-b5a3-f393-e0a9-e50e24dcca9e';
const BULK_SERVICE_UUID = 'de5bf728-d711-4e47-af26-65e3012a5dc7';

export const RING_ADDRESSES = {
  commandRequest: {
    serviceUuid: COMMAND_SERVICE_UUID,
    characteristicUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  },
  commandResponse: {
    serviceUuid: COMMAND_SERVICE_UUID,
    characteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  bulkRequest: {
    serviceUuid: BULK_SERVICE_UUID,
    characteristicUuid: 'de5bf72a-d711-4e47-af26-65e3012a5dc7',
  },
  bulkResponse: {
    serviceUuid: BULK_SERVICE_UUID,
    characteristicUuid: 'de5bf729-d711-4e47-af26-65e3012a5dc7',
  },
} satisfies Record<string, CharacteristicAddress>;

export const OPCODES = {
  setTime: 0x01,
  battery: 0x03,
  heartRateHistory: 0x15,
  heartRateSetting: 0x16,
  legacyStream: 0x1e,
  spo2Setting: 0x2c,
  hrvSetting: 0x38,
  hrvHistory: 0x39,
  temperatureSetting: 0x3a,
  startMeasurement: 0x69,
  stopMeasurement: 0x6a,
  event: 0x73,
  workoutControl: 0x77,
  workoutSample: 0x78,
} as const;

export const BULK_TYPES = {temperature: 0x25, sleep: 0x27, spo2: 0x2a} as const;

/** Set in the opcode of the response to a rejected request. */
export const REJECTION_BIT = 0x80;
export const BULK_MAGIC = 0xbc;
export const BULK_HEADER_LENGTH = 6;
export const CHECKSUM_OFFSET = 15;

/** A response is incomplete, corrupt or rejected, or did not arrive. */
export class RingProtocolError extends Error {}

function calculateChecksum(frame: Uint8Array): number {
  const sum = frame
    .subarray(0, CHECKSUM_OFFSET)
    .reduce((total, byte) => total + byte, 0);
  return sum & 0xff;
}

export function encodeCommand(
  opcode: number,
  ...payload: number[]
): Uint8Array {
  const frame = new Uint8Array(CHECKSUM_OFFSET + 1);
  frame.set([opcode, ...payload]);
  frame[CHECKSUM_OFFSET] = calculateChecksum(frame);
  return frame;
}

export function isValidCommand(frame: Uint8Array): boolean {
  return (
    frame.length === CHECKSUM_OFFSET + 1 &&
    frame[CHECKSUM_OFFSET] === calculateChecksum(frame)
  );
}

/** CRC-16/MODBUS. */
export function calculateCrc(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
    }
  }
  return crc;
}

export function encodeBulkFrame(
  dataType: number,
  payload: number[],
): Uint8Array {
  const frame = Uint8Array.from([BULK_MAGIC, dataType, 0, 0, 0, 0, ...payload]);
  const view = createView(frame);
  view.setUint16(2, payload.length, true);
  view.setUint16(4, calculateCrc(frame.subarray(BULK_HEADER_LENGTH)), true);
  return frame;
}

export interface BulkFrame {
  dataType: number;
  payload: Uint8Array;
  isCrcValid: boolean;
}

export interface BulkAssembler {
  /** Returns the frames that `fragment` completes. */
  addFragment(fragment: Uint8Array): BulkFrame[];
  clear(): void;
}

export function createBulkAssembler(): BulkAssembler {
  let buffer: Uint8Array = new Uint8Array();

  function takeFrame(): BulkFrame | null {
    // The magic byte also occurs inside payloads, so it is tested only at the start of a frame.
    if (buffer[0] !== BULK_MAGIC) {
      buffer = new Uint8Array();
    }
    if (buffer.length < BULK_HEADER_LENGTH) {
      return null;
    }
    const header = createView(buffer);
    const frameLength = BULK_HEADER_LENGTH + header.getUint16(2, true);
    if (buffer.length < frameLength) {
      return null;
    }
    const payload = buffer.subarray(BULK_HEADER_LENGTH, frameLength);
    const isCrcValid = calculateCrc(payload) === header.getUint16(4, true);
    buffer = isCrcValid ? buffer.subarray(frameLength) : new Uint8Array();
    return {dataType: header.getUint8(1), payload, isCrcValid};
  }

  return {
    addFragment(fragment) {
      buffer = Uint8Array.from([...buffer, ...fragment]);
      const frames: BulkFrame[] = [];
      for (let frame = takeFrame(); frame !== null; frame = takeFrame()) {
        frames.push(frame);
      }
      return frames;
    },
    clear() {
      buffer = new Uint8Array();
    },
  };
}
