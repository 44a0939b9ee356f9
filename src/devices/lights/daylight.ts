import {getPosition} from 'suncalc';
import type {LatLon} from '../../platform/map';
import type {DayPeriod} from './lightModels';

/** Night starts shortly before sunset. The gap keeps the lights from switching back and forth. */
const NIGHT_BELOW_ALTITUDE_DEG = 3;
const DAY_ABOVE_ALTITUDE_DEG = 4;

/** Without a position it is night, whose steady beam is safe at any hour. */
export function getDayPeriod(
  timeMs: number,
  position: LatLon | null,
  previousPeriod: DayPeriod | null,
): DayPeriod {
  if (position === null) {
    return previousPeriod ?? 'night';
  }
  const {altitude} = getPosition(new Date(timeMs), position.lat, position.lon);
  const thresholdDeg =
    previousPeriod === 'day'
      ? NIGHT_BELOW_ALTITUDE_DEG
      : DAY_ABOVE_ALTITUDE_DEG;
  return altitude > thresholdDeg ? 'day' : 'night';
}
