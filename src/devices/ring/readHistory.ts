import type {RingChannel} from './channel';
import type {Measurement} from './commands';
import {
  createHeartRateExchange,
  createHrvExchange,
  createTemperatureExchange,
  type DaySamples,
  SPO2_EXCHANGE,
} from './histories';
import {enableMeasurement} from './setup';
import {SLEEP_EXCHANGE, type SleepRecord} from './sleepHistory';

/** The ring keeps at most today and the six days before it. */
export const MAX_DAYS_AGO = 6;

export type HistoryKind = Measurement | 'sleep';

export interface RingHistory {
  days: (DaySamples & {measurement: Measurement})[];
  sleepRecords: SleepRecord[];
  /** The histories of which at least one request failed. */
  failedKinds: HistoryKind[];
}

interface ReadOptions {
  measurements: Measurement[];
  /** Today on the ring's clock. */
  dayNumber: number;
  maxDaysAgo: number;
  onProgress(kind: HistoryKind, fraction: number): void;
}

interface Step {
  kind: HistoryKind;
  run(): Promise<void>;
}

/** A history that fails this often is given up, so that its timeouts do not delay the others. */
const MAX_FAILURE_COUNT = 2;

/** Never rejects: a failed request or a lost connection leaves what was read before it. */
export async function readHistory(
  channel: RingChannel,
  {measurements, dayNumber, maxDaysAgo, onProgress}: ReadOptions,
): Promise<RingHistory> {
  const dayByKey = new Map<string, RingHistory['days'][number]>();
  let sleepRecords: SleepRecord[] = [];

  async function readDays(
    measurement: Measurement,
    daysAgo: number,
  ): Promise<DaySamples[]> {
    switch (measurement) {
      case 'hr': {
        const exchange = createHeartRateExchange(dayNumber - daysAgo);
        return [{daysAgo, samples: await channel.request(exchange)}];
      }
      case 'hrv':
        return channel.request(createHrvExchange(daysAgo));
      case 'spo2':
        return channel.request(SPO2_EXCHANGE);
      case 'temp':
        return channel.request(createTemperatureExchange(daysAgo));
    }
  }

  function createDayStep(measurement: Measurement, daysAgo: number): Step {
    return {
      kind: measurement,
      async run() {
        // An earlier response can have included this day.
        if (!dayByKey.has(`${measurement}:${daysAgo}`)) {
          const days = await readDays(measurement, daysAgo);
          // A block without samples can stand for no earlier days, while today has some.
          for (const day of days.filter(({samples}) => samples.length > 0)) {
            dayByKey.set(`${measurement}:${day.daysAgo}`, {
              ...day,
              measurement,
            });
          }
        }
      },
    };
  }

  const everyDay = Array.from({length: maxDaysAgo + 1}, (_, index) => index);
  const requestedDays: Record<Measurement, number[]> = {
    hr: everyDay,
    hrv: everyDay,
    spo2: [0],
    temp: [MAX_DAYS_AGO, 0],
  };
  // Last night comes first, in case the connection is lost.
  const steps: Step[] = [
    {
      kind: 'sleep',
      async run() {
        sleepRecords = await channel.request(SLEEP_EXCHANGE);
      },
    },
    ...measurements.flatMap(measurement => [
      {kind: measurement, run: () => enableMeasurement(channel, measurement)},
      ...requestedDays[measurement].map(day => createDayStep(measurement, day)),
    ]),
  ];

  const failures: HistoryKind[] = [];
  for (const [index, {kind, run}] of steps.entries()) {
    onProgress(kind, index / steps.length);
    if (failures.filter(each => each === kind).length < MAX_FAILURE_COUNT) {
      await run().catch(() => failures.push(kind));
    }
  }
  return {
    days: [...dayByKey.values()].filter(day => day.daysAgo <= maxDaysAgo),
    // A sleep that ended before the last sync can have been written to the ring after it.
    sleepRecords: sleepRecords.filter(({daysAgo}) => daysAgo <= maxDaysAgo + 1),
    failedKinds: [...new Set(failures)],
  };
}
