export {calculateRide} from './calculateRide';
export type {RideCalculation, RideInput} from './calculateRide';
export {createFixFilter} from './fixFilter';
export type {FixFilter, FixVerdict} from './fixFilter';
export {createLiveMetrics} from './liveMetrics';
export type {LiveMetrics, LiveSnapshot} from './liveMetrics';
export type * from './types';
export {
  getHrZoneIndex,
  getHrZoneRanges,
  getPowerZoneIndex,
  getPowerZoneRanges,
  HR_ZONE_NAMES,
  POWER_ZONE_NAMES,
} from './zones';
export type {ZoneRange} from './zones';
