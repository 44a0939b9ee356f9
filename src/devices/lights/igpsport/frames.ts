import {createView} from '../../gatt';
import {
  type DecodedMessage,
  decodeMessage,
  encodeMessage,
  type Message,
} from './protobuf';

export const FRAME_TYPE = {data: 1, acknowledgement: 2, state: 3} as const;
export const OPERATION = {write: 1, read: 2} as const;
export const LIGHT_SERVICE_ID = 0x6a;

const HEADER_LENGTH = 20;
const CHUNK_LENGTH = 20;
const OFFSET = {
  value: 7,
  payloadLength: 8,
  payloadCrc: 9,
  longValue: 11,
  headerCrc: 19,
};

export interface FrameAddress {
  type: number;
  serviceId: number;
  subserviceId: number;
  operation: number;
}

export interface Frame extends FrameAddress {
  /** The u8 and the u32 of a state frame. */
  value: number;
  longValue: number;
  /** Empty unless this is a data frame. */
  body: DecodedMessage;
}

/** CRC-8/MAXIM. */
export function calculateCrc(bytes: number[]): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 1 ? (crc >>> 1) ^ 0x8c : crc >>> 1;
    }
  }
  return crc;
}

/** `values` start at byte 7; the remaining bytes are 0xff. */
export function encodeHeader(
  {type, serviceId, subserviceId, operation}: FrameAddress,
  values: number[],
): number[] {
  const header = new Array<number>(OFFSET.headerCrc).fill(0xff);
  header.splice(0, 5, type, serviceId, subserviceId, 0xff, operation);
  header.splice(OFFSET.value, values.length, ...values);
  return [...header, calculateCrc(header)];
}

export interface DataFrame {
  operation: number;
  subserviceId: number;
  body: Message;
}

export function encodeDataFrame({
  operation,
  subserviceId,
  body,
}: DataFrame): number[] {
  const payload = encodeMessage({
    1: LIGHT_SERVICE_ID,
    2: operation,
    3: subserviceId,
    ...body,
  });
  const header = encodeHeader(
    {
      type: FRAME_TYPE.data,
      serviceId: LIGHT_SERVICE_ID,
      subserviceId,
      operation,
    },
    [0, payload.length, calculateCrc(payload), 1],
  );
  return [...header, ...payload];
}

export function splitFrame(frame: number[]): Uint8Array[] {
  return Array.from(
    {length: Math.ceil(frame.length / CHUNK_LENGTH)},
    (_, index) =>
      Uint8Array.from(
        frame.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
      ),
  );
}

/** Returns a function that takes chunks. Bytes that fail a CRC are skipped. */
export function createFrameReader(
  onFrame: (frame: Frame) => void,
): (chunk: Uint8Array) => void {
  const buffer: number[] = [];
  return chunk => {
    buffer.push(...chunk);
    while (buffer.length >= HEADER_LENGTH) {
      if (
        calculateCrc(buffer.slice(0, OFFSET.headerCrc)) !==
        buffer[OFFSET.headerCrc]
      ) {
        buffer.shift();
        continue;
      }
      const header = createView(Uint8Array.from(buffer));
      const isData = header.getUint8(0) === FRAME_TYPE.data;
      const frameLength =
        HEADER_LENGTH + (isData ? header.getUint8(OFFSET.payloadLength) : 0);
      if (buffer.length < frameLength) {
        return;
      }
      const payload = buffer.slice(HEADER_LENGTH, frameLength);
      if (
        isData &&
        calculateCrc(payload) !== header.getUint8(OFFSET.payloadCrc)
      ) {
        // After a lost chunk, the next frame starts inside what looked like the payload.
        buffer.splice(0, HEADER_LENGTH);
        continue;
      }
      buffer.splice(0, frameLength);
      onFrame({
        type: header.getUint8(0),
        serviceId: header.getUint8(1),
        subserviceId: header.getUint8(2),
        operation: header.getUint8(4),
        value: header.getUint8(OFFSET.value),
        longValue: header.getUint32(OFFSET.longValue, true),
        body: decodeMessage(payload),
      });
    }
  };
}
