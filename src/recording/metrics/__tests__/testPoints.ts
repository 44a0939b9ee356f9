import {METERS_PER_DEGREE} from '../../../utils/geo';

export const PROFILE = {
  weightKg: 80,
  bikeKg: 10,
  cda: 0.32,
  crr: 0.005,
  ftpW: 250,
  maxHr: 200,
};
export const NO_FIX = {lat: null, lon: null, altM: null, speedMs: null};

/** The point at `timeS` of a level ride north at 10 m/s. */
export function createPoint(timeS, {northM = timeS * 10, ...fields} = {}) {
  return {
    timestampMs: 1_800_000_000_000 + timeS * 1000,
    lat: 47 + northM / METERS_PER_DEGREE,
    lon: 9.5,
    altM: 450,
    speedMs: 10,
    hr: null,
    cadence: null,
    powerW: null,
    ...fields,
  };
}

/** One point a second, `endS` included. */
export function createPoints(startS, endS, getFields = () => ({})) {
  return Array.from({length: endS - startS + 1}, (_, index) =>
    createPoint(startS + index, getFields(startS + index)),
  );
}
