export interface RingVariant {
  name: string;
  firmware: string;
  /** The payload of the set-time response. */
  capabilityBytes: number[];
  /** False for the 2024 R02, which ignores every HRV and temperature request. */
  hasHrvAndTemperature: boolean;
  fragmentLength: number;
  /** The payload lengths of the sleep requests that get an answer. */
  sleepRequestLengths: number[];
  /** Sends an empty frame of type 0x3e before the sleep response. */
  hasNapFrame: boolean;
  /** Answers an HRV request with every stored day and a terminator. */
  hasMultiDayHrv: boolean;
  /** Leaves today out of a temperature response for several days. */
  omitsTodaysTemperature: boolean;
  /** Puts a battery event inside each response of several frames. */
  interleavesEvents: boolean;
  /** The start opcodes of the heart-rate streams that it accepts. */
  streamOpcodes: number[];
  firstResponseDelayMs: number;
}

const R09: RingVariant = {
  name: 'R09_9D07',
  firmware: 'RT09CR2_3.00.03',
  capabilityBytes: [1, 0, 0, 0x02, 0, 0, 0, 0, 1, 0, 0x20, 0, 0, 0x30],
  hasHrvAndTemperature: true,
  fragmentLength: 244,
  sleepRequestLengths: [1, 2],
  hasNapFrame: true,
  hasMultiDayHrv: false,
  omitsTodaysTemperature: false,
  interleavesEvents: false,
  streamOpcodes: [0x77, 0x69],
  firstResponseDelayMs: 0,
};

export const RING_VARIANTS = {
  R09,
  R10: {
    ...R09,
    name: 'COLMI R10_F300',
    firmware: 'RT03CR_1.00.02_260319',
    sleepRequestLengths: [2],
    hasNapFrame: false,
    interleavesEvents: true,
    firstResponseDelayMs: 4000,
  },
  R02: {
    ...R09,
    name: 'R02_5A1C',
    firmware: 'RT02_3.00.06',
    capabilityBytes: [0, 1, 0, 0x22, 0, 0, 0, 0, 1, 0, 0x30, 1, 0, 0x10],
    hasHrvAndTemperature: false,
    fragmentLength: 20,
    sleepRequestLengths: [1],
    hasNapFrame: false,
    streamOpcodes: [0x77, 0x1e, 0x69],
  },
  /** An R09 with the transport quirks seen on other firmware. */
  multiDay: {
    ...R09,
    name: 'COLMI Ring 2',
    fragmentLength: 20,
    hasMultiDayHrv: true,
    omitsTodaysTemperature: true,
    interleavesEvents: true,
  },
} satisfies Record<string, RingVariant>;
