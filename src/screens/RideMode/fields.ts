import type {RideSnapshot} from '../../recording/activeRide';
import type {SensorReadings} from '../../recording/sensorSource';
import {
  formatNumber,
  formatTime,
  formatTimer,
  getQuantity,
  type Quantity,
} from '../../utils/format';
import type {UnitSystem} from '../../utils/units';

export interface FieldInputs {
  /** Null outside a ride. */
  ride: RideSnapshot | null;
  sensors: SensorReadings;
  units: UnitSystem;
  nowMs: number;
}

interface Field {
  label: string;
  getQuantity(inputs: FieldInputs): Quantity;
}

function getPower(
  powerW: number | null | undefined,
  ride: RideSnapshot | null,
): Quantity {
  return {
    value: formatNumber(powerW),
    unit: ride?.powerSource === 'estimated' ? 'W est.' : 'W',
  };
}

export const FIELDS = {
  speed: {
    label: 'Speed',
    getQuantity: ({ride, units}) =>
      getQuantity(
        ride === null || ride.status === 'autoPaused' ? 0 : ride.speedMs,
        'speed',
        units,
      ),
  },
  power: {
    label: 'Power',
    getQuantity: ({ride}) => getPower(ride?.powerW, ride),
  },
  heartRate: {
    label: 'Heart rate',
    getQuantity: ({sensors}) => ({
      value: formatNumber(sensors.hr),
      unit: 'bpm',
    }),
  },
  cadence: {
    label: 'Cadence',
    getQuantity: ({sensors}) => ({
      value: formatNumber(sensors.cadence),
      unit: 'rpm',
    }),
  },
  distance: {
    label: 'Distance',
    getQuantity: ({ride, units}) =>
      getQuantity(ride?.distanceM ?? 0, 'distance', units),
  },
  time: {
    label: 'Time',
    getQuantity: ({ride}) => ({
      value: formatTimer(ride?.timerS ?? 0),
      unit: '',
    }),
  },
  lapTime: {
    label: 'Lap time',
    getQuantity: ({ride}) => ({
      value: formatTimer(ride?.currentLap.durationS ?? 0),
      unit: '',
    }),
  },
  averageSpeed: {
    label: 'Avg speed',
    getQuantity: ({ride, units}) =>
      getQuantity(
        ride && ride.timerS >= 1 ? ride.distanceM / ride.timerS : null,
        'speed',
        units,
      ),
  },
  averagePower: {
    label: 'Avg power',
    getQuantity: ({ride}) => getPower(ride?.avgPowerW, ride),
  },
  climbed: {
    label: 'Climbed',
    getQuantity: ({ride, units}) =>
      getQuantity(ride?.elevGainM ?? 0, 'elevation', units),
  },
  elevation: {
    label: 'Elevation',
    getQuantity: ({ride, units}) => getQuantity(ride?.altM, 'elevation', units),
  },
  clock: {
    label: 'Clock',
    getQuantity: ({nowMs}) => ({value: formatTime(new Date(nowMs)), unit: ''}),
  },
} satisfies Record<string, Field>;

export type FieldName = keyof typeof FIELDS;
export const FIELD_NAMES = Object.keys(FIELDS) as FieldName[];
