import {NO_READINGS, type SensorReadings} from '../../recording/sensorSource';
import {
  parseMeasurement,
  type SensorMeasurement,
  type SensorProfile,
} from './measurements';
import {createRevolutionRate} from './revolutionRate';

const NOTIFICATION_TIMEOUT_MS = 5000;
const MAX_HEART_RATE_BPM = 300;
const MAX_CADENCE_RPM = 250;
const MAX_SPEED_MS = 40;

export interface ProfileDecoder {
  addNotification(bytes: Uint8Array, timeMs: number): void;
  getReadings(timeMs: number): SensorReadings;
}

/** Turns the notifications of one characteristic, on one connection, into current readings. */
export function createProfileDecoder(
  profile: SensorProfile,
  getWheelCircumferenceM: () => number,
): ProfileDecoder {
  const crankRate = createRevolutionRate({
    ticksPerSecond: 1024,
    isCountWrapping: true,
    maxRateHz: MAX_CADENCE_RPM / 60,
  });
  const wheelRate = createRevolutionRate({
    ticksPerSecond: profile === 'power' ? 2048 : 1024,
    isCountWrapping: false,
    maxRateHz: MAX_SPEED_MS / getWheelCircumferenceM(),
  });
  // A meter can alternate between notifications with different fields.
  const timesMs = {any: -Infinity, crank: -Infinity, wheel: -Infinity};
  let latest: SensorMeasurement = {};
  let hasWheelTurned = false;

  return {
    addNotification(bytes, timeMs) {
      const measurement = parseMeasurement(profile, bytes);
      if (measurement === null) {
        return;
      }
      latest = measurement;
      timesMs.any = timeMs;
      if (measurement.crank) {
        timesMs.crank = timeMs;
        crankRate.add(measurement.crank, timeMs);
      }
      if (measurement.wheel) {
        timesMs.wheel = timeMs;
        wheelRate.add(measurement.wheel, timeMs);
        hasWheelTurned ||= Boolean(wheelRate.getRateHz(timeMs));
      }
    },
    getReadings(timeMs) {
      const isCurrent = (field: keyof typeof timesMs): boolean =>
        timeMs - timesMs[field] < NOTIFICATION_TIMEOUT_MS;
      if (!isCurrent('any')) {
        return NO_READINGS;
      }
      const crankHz = isCurrent('crank') ? crankRate.getRateHz(timeMs) : null;
      // A combined sensor without a wheel magnet must not override GPS with a speed of 0.
      const wheelHz =
        isCurrent('wheel') && hasWheelTurned
          ? wheelRate.getRateHz(timeMs)
          : null;
      return {
        hr: latest.bpm && latest.bpm <= MAX_HEART_RATE_BPM ? latest.bpm : null,
        cadence: crankHz === null ? null : Math.round(crankHz * 60),
        powerW: latest.powerW === undefined ? null : Math.max(0, latest.powerW),
        wheelSpeedMs:
          wheelHz === null ? null : wheelHz * getWheelCircumferenceM(),
      };
    },
  };
}

/** Takes each field from the first source that has it. */
export function mergeReadings(sources: SensorReadings[]): SensorReadings {
  return sources.reduce(
    (merged, readings) => ({
      hr: merged.hr ?? readings.hr,
      cadence: merged.cadence ?? readings.cadence,
      powerW: merged.powerW ?? readings.powerW,
      wheelSpeedMs: merged.wheelSpeedMs ?? readings.wheelSpeedMs,
    }),
    NO_READINGS,
  );
}
