import type {BleConnection} from '../../platform/bluetooth';
import type {Unsubscribe} from '../../platform/types';
import {createEmitter} from '../../utils/emitter';
import {createTaskQueue} from '../../utils/taskQueue';
import {
  BULK_MAGIC,
  createBulkAssembler,
  isValidCommand,
  REJECTION_BIT,
  RING_ADDRESSES,
  RingProtocolError,
} from './frames';

export const RESPONSE_TIMEOUT_MS = 5000;
/** After a CRC failure, the rest of that response must pass before the request is repeated. */
const DRAIN_TIMEOUT_MS = 1000;

/**
 * A request, and how to read its response. The `parts` of a response are its command frames,
 * or the payloads of its bulk frames.
 */
export interface Exchange<Result> {
  request: Uint8Array;
  /** Sent instead of `request` in the second attempt. */
  retryRequest?: Uint8Array;
  /**
   * Returns null while parts are missing, and otherwise how long to wait for optional further
   * parts. Without this function, the first part is the whole response.
   */
  getIdleTimeoutMs?(parts: Uint8Array[]): number | null;
  /** Throws RingProtocolError for an invalid response. */
  parse(parts: Uint8Array[]): Result;
}

export interface RingChannel {
  /** Runs after all earlier requests, and makes a second attempt after a RingProtocolError. */
  request<Result>(exchange: Exchange<Result>): Promise<Result>;
  /** Writes a frame after all earlier requests, without waiting for a response. */
  send(frame: Uint8Array): Promise<void>;
  /** Calls `listener` with every valid command frame, solicited or not. */
  onFrame(listener: (frame: Uint8Array) => void): Unsubscribe;
  isOpen(): boolean;
}

interface PendingResponse {
  request: Uint8Array;
  addPart(part: Uint8Array): void;
  /** Restarts the timeout after a fragment that completed no frame. */
  extend(): void;
  markCorrupt(): void;
  fail(error: Error): void;
}

function isBulkRequest(request: Uint8Array): boolean {
  return request[0] === BULK_MAGIC;
}

function describeRequest(request: Uint8Array): string {
  return isBulkRequest(request)
    ? `bulk type 0x${request[1]?.toString(16)}`
    : `opcode 0x${request[0]?.toString(16)}`;
}

/** Frames have no transaction id, so one request at a time is outstanding on both services. */
export function openRingChannel(connection: BleConnection): RingChannel {
  const assembler = createBulkAssembler();
  const frameEmitter = createEmitter<Uint8Array>();
  const enqueueTask = createTaskQueue();
  let pending: PendingResponse | null = null;
  let isOpen = true;

  function handleCommandFrame(frame: Uint8Array): void {
    if (!isValidCommand(frame)) {
      return;
    }
    frameEmitter.emit(frame);
    if (pending !== null && !isBulkRequest(pending.request)) {
      const [opcode = 0] = pending.request;
      if (frame[0] === opcode) {
        pending.addPart(frame);
      } else if (frame[0] === (opcode | REJECTION_BIT)) {
        const description = describeRequest(pending.request);
        pending.fail(new RingProtocolError(`Ring rejected ${description}`));
      }
    }
  }

  function handleBulkFragment(fragment: Uint8Array): void {
    if (pending === null || !isBulkRequest(pending.request)) {
      return;
    }
    pending.extend();
    for (const frame of assembler.addFragment(fragment)) {
      if (!frame.isCrcValid) {
        pending?.markCorrupt();
      } else if (frame.dataType === pending?.request[1]) {
        pending.addPart(frame.payload);
      }
    }
  }

  async function write(frame: Uint8Array): Promise<void> {
    if (!isOpen) {
      throw new Error('Ring is disconnected');
    }
    const address = isBulkRequest(frame)
      ? RING_ADDRESSES.bulkRequest
      : RING_ADDRESSES.commandRequest;
    await connection.write(address, frame, {withResponse: true});
  }

  async function attempt<Result>(
    request: Uint8Array,
    {getIdleTimeoutMs = () => 0, parse}: Exchange<Result>,
  ): Promise<Result> {
    const parts: Uint8Array[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isCorrupt = false;

    const response = new Promise<void>((resolve, reject) => {
      function extend(): void {
        const problem = isCorrupt ? 'Invalid CRC in the' : 'Timeout of the';
        const message = `${problem} response to ${describeRequest(request)}`;
        clearTimeout(timer);
        timer = setTimeout(
          () => reject(new RingProtocolError(message)),
          isCorrupt ? DRAIN_TIMEOUT_MS : RESPONSE_TIMEOUT_MS,
        );
      }
      pending = {
        request,
        extend,
        fail: reject,
        markCorrupt() {
          isCorrupt = true;
          extend();
        },
        addPart(part) {
          parts.push(part);
          const idleTimeoutMs = isCorrupt ? null : getIdleTimeoutMs(parts);
          if (idleTimeoutMs === null) {
            extend();
          } else if (idleTimeoutMs === 0) {
            resolve();
          } else {
            clearTimeout(timer);
            timer = setTimeout(resolve, idleTimeoutMs);
          }
        },
      };
      extend();
      write(request).catch(reject);
    });
    try {
      await response;
    } finally {
      clearTimeout(timer);
      pending = null;
      assembler.clear();
    }
    return parse(parts);
  }

  const unsubscribes = [
    connection.subscribe(RING_ADDRESSES.commandResponse, handleCommandFrame),
    connection.subscribe(RING_ADDRESSES.bulkResponse, handleBulkFragment),
    connection.onDisconnect(() => {
      isOpen = false;
      unsubscribes.forEach(unsubscribe => unsubscribe());
      pending?.fail(new Error('Ring disconnected during a response'));
    }),
  ];

  return {
    request: exchange =>
      enqueueTask(() =>
        attempt(exchange.request, exchange).catch(error => {
          if (!(error instanceof RingProtocolError)) {
            throw error;
          }
          return attempt(exchange.retryRequest ?? exchange.request, exchange);
        }),
      ),
    send: frame => enqueueTask(() => write(frame)),
    onFrame: frameEmitter.subscribe,
    isOpen: () => isOpen,
  };
}
