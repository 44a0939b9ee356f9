import {FIRMWARE_REVISION} from '../../../src/devices/gatt';
import {
  BULK_MAGIC,
  createBulkAssembler,
  encodeCommand,
  isValidCommand,
  RING_ADDRESSES,
} from '../../../src/devices/ring/frames';
import type {PeripheralLink, SimulatedPeripheral} from '../../fakes/peripheral';
import {
  BATTERY_PERCENT,
  createFirmware,
  type Firmware,
  type FirmwareOptions,
} from './firmware';

export interface RingFault {
  kind: 'missingFrame' | 'corruptFrame' | 'noResponse' | 'disconnection';
  /** The opcode or the bulk type of the requests whose responses it affects. */
  target: number;
  /** The number of responses that it affects. */
  count: number;
}

export interface RingSimulator
  extends
    SimulatedPeripheral,
    Pick<
      Firmware,
      'clearHistory' | 'getClockOffsetMs' | 'isStreaming' | 'record'
    > {
  setFault(fault: RingFault | null): void;
  /** Call it once a simulated second, with the wearer's heart rate. */
  step(bpm: number): void;
}

interface RingSimulatorOptions extends FirmwareOptions {
  responseDelayMs?: number;
}

function splitFrame(frame: Uint8Array, fragmentLength: number): Uint8Array[] {
  return Array.from(
    {length: Math.ceil(frame.length / fragmentLength)},
    (_, index) =>
      frame.slice(index * fragmentLength, (index + 1) * fragmentLength),
  );
}

/** Damages the notification in the middle of a response. */
function applyFault(
  values: Uint8Array[],
  kind: RingFault['kind'],
): Uint8Array[] {
  const index = Math.floor(values.length / 2);
  switch (kind) {
    case 'noResponse':
      return [];
    case 'disconnection':
      return values.slice(0, index);
    case 'missingFrame':
      return values.filter((_, valueIndex) => valueIndex !== index);
    case 'corruptFrame':
      return values.map((value, valueIndex) =>
        valueIndex === index
          ? value.map((byte, offset) =>
              offset === value.length - 1 ? ~byte : byte,
            )
          : value,
      );
  }
}

/** A QRing ring that exchanges only bytes with the driver. */
export function createRingSimulator(
  options: RingSimulatorOptions,
): RingSimulator {
  const {variant, responseDelayMs = 0} = options;
  const firmware = createFirmware(options);
  let activeLink: PeripheralLink | null = null;
  let fault: RingFault | null = null;

  function takeFault(target: number | undefined): RingFault['kind'] | null {
    const activeFault = fault;
    if (
      !activeFault ||
      activeFault.target !== target ||
      activeFault.count === 0
    ) {
      return null;
    }
    fault = {...activeFault, count: activeFault.count - 1};
    return activeFault.kind;
  }

  function createResponse(request: Uint8Array): Uint8Array[] {
    if (request[0] !== BULK_MAGIC) {
      return isValidCommand(request) ? firmware.answerCommand(request) : [];
    }
    return createBulkAssembler()
      .addFragment(request)
      .filter(({isCrcValid}) => isCrcValid)
      .flatMap(({dataType, payload}) => firmware.answerBulk(dataType, payload))
      .flatMap(frame => splitFrame(frame, variant.fragmentLength));
  }

  function respond(link: PeripheralLink, request: Uint8Array): void {
    const isBulk = request[0] === BULK_MAGIC;
    const {bulkResponse, commandResponse} = RING_ADDRESSES;
    const faultKind = takeFault(request[isBulk ? 1 : 0]);
    const response = createResponse(request);
    const values = faultKind ? applyFault(response, faultKind) : response;
    values.forEach((value, index) => {
      if (variant.interleavesEvents && index === 1) {
        link.notify(
          commandResponse,
          encodeCommand(0x73, 0x0c, BATTERY_PERCENT),
        );
      }
      link.notify(isBulk ? bulkResponse : commandResponse, value);
    });
    if (faultKind === 'disconnection') {
      // Notifications are delivered in microtasks, and these precede the disconnection.
      void Promise.resolve().then(link.disconnect);
    }
  }

  return {
    advertisement: {
      bleId: `ring:${variant.name}`,
      name: variant.name,
      rssi: -58,
      serviceUuids: [],
      manufacturerData: null,
    },
    characteristics: [...Object.values(RING_ADDRESSES), FIRMWARE_REVISION],
    acceptConnection(link) {
      let delayMs = variant.firstResponseDelayMs + responseDelayMs;
      activeLink = link;
      return {
        onRead: () =>
          Uint8Array.from(variant.firmware, character =>
            character.charCodeAt(0),
          ),
        onWrite(_, request) {
          if (delayMs > 0) {
            setTimeout(() => respond(link, request), delayMs);
          } else {
            respond(link, request);
          }
          delayMs = responseDelayMs;
        },
        onDisconnect() {
          activeLink = null;
        },
      };
    },
    clearHistory: firmware.clearHistory,
    getClockOffsetMs: firmware.getClockOffsetMs,
    isStreaming: firmware.isStreaming,
    record: firmware.record,
    setFault(nextFault) {
      fault = nextFault;
    },
    step(bpm) {
      for (const frame of firmware.stepStream(bpm)) {
        activeLink?.notify(RING_ADDRESSES.commandResponse, frame);
      }
    },
  };
}
