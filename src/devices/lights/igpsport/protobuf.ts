/** The two wire types of Protocol Buffers that the light uses; it has no published schema. */

/** By field number. An array is a repeated field. */
export interface Message {
  [fieldNumber: number]: number | Message | Message[] | undefined;
}

export interface DecodedMessage {
  /** An absent field is 0. */
  getNumber(fieldNumber: number): number;
  /** An absent field is an empty message. */
  getMessage(fieldNumber: number): DecodedMessage;
  getMessages(fieldNumber: number): DecodedMessage[];
  hasMessage(fieldNumber: number): boolean;
}

const VARINT = 0;
const LENGTH_DELIMITED = 2;
const FIXED_LENGTH_BY_WIRE_TYPE: Record<number, number> = {1: 8, 5: 4};

function encodeVarint(value: number): number[] {
  return value < 0x80
    ? [value]
    : [(value & 0x7f) | 0x80, ...encodeVarint(value >>> 7)];
}

function encodeField(fieldNumber: number, value: Message[number]): number[] {
  if (!value) {
    return [];
  }
  if (Array.isArray(value)) {
    return value.flatMap(item => encodeField(fieldNumber, item));
  }
  if (typeof value === 'number') {
    return [fieldNumber * 8 + VARINT, value].flatMap(encodeVarint);
  }
  const bytes = encodeMessage(value);
  const prefix = [fieldNumber * 8 + LENGTH_DELIMITED, bytes.length];
  return [...prefix.flatMap(encodeVarint), ...bytes];
}

/** Fields are written in ascending order, and those equal to 0 are omitted. */
export function encodeMessage(message: Message): number[] {
  return Object.entries(message).flatMap(([fieldNumber, value]) =>
    encodeField(Number(fieldNumber), value),
  );
}

export function decodeMessage(bytes: number[]): DecodedMessage {
  const remainingBytes = [...bytes];
  const numbers = new Map<number, number>();
  const messages = new Map<number, number[][]>();

  function readVarint(): number {
    const byte = remainingBytes.shift() ?? 0;
    return byte < 0x80 ? byte : (byte & 0x7f) + 0x80 * readVarint();
  }

  while (remainingBytes.length > 0) {
    const key = readVarint();
    const [fieldNumber, wireType] = [key >>> 3, key & 7];
    if (wireType === VARINT) {
      numbers.set(fieldNumber, readVarint());
    } else if (wireType === LENGTH_DELIMITED) {
      const value = remainingBytes.splice(0, readVarint());
      messages.set(fieldNumber, [...(messages.get(fieldNumber) ?? []), value]);
    } else {
      remainingBytes.splice(0, FIXED_LENGTH_BY_WIRE_TYPE[wireType] ?? 0);
    }
  }

  return {
    getNumber: fieldNumber => numbers.get(fieldNumber) ?? 0,
    getMessage: fieldNumber =>
      decodeMessage(messages.get(fieldNumber)?.[0] ?? []),
    getMessages: fieldNumber =>
      (messages.get(fieldNumber) ?? []).map(decodeMessage),
    hasMessage: fieldNumber => messages.has(fieldNumber),
  };
}
