import type {
  BleConnection,
  CharacteristicAddress,
} from '../../../platform/bluetooth';
import {
  createFrameReader,
  type DataFrame,
  encodeDataFrame,
  type Frame,
  FRAME_TYPE,
  LIGHT_SERVICE_ID,
  OPERATION,
  splitFrame,
} from './frames';
import type {DecodedMessage} from './protobuf';

const UART_SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
export const REQUEST_ADDRESS: CharacteristicAddress = {
  serviceUuid: UART_SERVICE_UUID,
  characteristicUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
};
export const RESPONSE_ADDRESS: CharacteristicAddress = {
  serviceUuid: UART_SERVICE_UUID,
  characteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};
const RESPONSE_TIMEOUT_MS = 3000;

function isResponse(frame: Frame, request: DataFrame): boolean {
  const expectedType =
    request.operation === OPERATION.read
      ? FRAME_TYPE.data
      : FRAME_TYPE.acknowledgement;
  return (
    frame.type === expectedType &&
    frame.serviceId === LIGHT_SERVICE_ID &&
    frame.subserviceId === request.subserviceId
  );
}

/** Returns a function that sends one request at a time, and retries it once after a timeout. */
export function openChannel(
  connection: BleConnection,
  onStateFrame: (frame: Frame) => void,
): (request: DataFrame) => Promise<DecodedMessage> {
  let pending: {request: DataFrame; resolve(frame: Frame | null): void} | null =
    null;

  connection.subscribe(
    RESPONSE_ADDRESS,
    createFrameReader(frame => {
      if (frame.type === FRAME_TYPE.state) {
        onStateFrame(frame);
      } else if (pending && isResponse(frame, pending.request)) {
        pending.resolve(frame);
      }
    }),
  );
  connection.onDisconnect(() => pending?.resolve(null));

  async function exchange(request: DataFrame): Promise<Frame | null> {
    const response = new Promise<Frame | null>(resolve => {
      pending = {request, resolve};
    });
    const timer = setTimeout(() => pending?.resolve(null), RESPONSE_TIMEOUT_MS);
    try {
      for (const chunk of splitFrame(encodeDataFrame(request))) {
        await connection.write(REQUEST_ADDRESS, chunk, {withResponse: true});
      }
      return await response;
    } finally {
      clearTimeout(timer);
      pending = null;
    }
  }

  return async request => {
    const frame = (await exchange(request)) ?? (await exchange(request));
    if (frame === null) {
      throw new Error(
        `No response from subservice ${request.subserviceId} within ${RESPONSE_TIMEOUT_MS} ms`,
      );
    }
    return frame.body;
  };
}
