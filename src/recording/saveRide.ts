import type {FileSystem} from '../platform/files';
import {encodePolyline} from '../utils/geo';
import type {ActiveRide, RideSnapshot} from './activeRide';
import type {FinishedRide} from './finishedRide';
import {calculateRide} from './metrics';
import {closeLog, writeFinalPoints} from './pointLog';

const MIN_DURATION_S = 60;
const MIN_DISTANCE_M = 100;
const ALTITUDE_SOURCE = 'gps';
const TITLES = [
  {startHour: 21, title: 'Night ride'},
  {startHour: 17, title: 'Evening ride'},
  {startHour: 12, title: 'Afternoon ride'},
  {startHour: 4, title: 'Morning ride'},
];

/** True when Stop should offer to discard. A power meter ride may be indoors, without distance. */
export function isShortRide({
  timerS,
  distanceM,
  powerSource,
}: RideSnapshot): boolean {
  return (
    timerS < MIN_DURATION_S ||
    (distanceM < MIN_DISTANCE_M && powerSource !== 'measured')
  );
}

function getDefaultTitle(startMs: number): string {
  const hour = new Date(startMs).getHours();
  return TITLES.find(({startHour}) => hour >= startHour)?.title ?? 'Night ride';
}

/**
 * Stops `ride` and passes it to `onRideFinished`. The log is removed last, so
 * after a crash or a rejection at any step, calling this again completes the save.
 */
export async function saveRide(
  ride: ActiveRide,
  files: FileSystem,
  onRideFinished: (finishedRide: FinishedRide) => Promise<void>,
): Promise<void> {
  ride.stop();
  await ride.flush();

  const {id, userId, startMs, profile, options} = ride.header;
  const points = ride.progress.getPoints();
  const events = [...ride.progress.getEvents()];
  const {metrics, pointPowerW, powerSource, routeSegments} = calculateRide({
    points,
    events,
    profile,
    altitudeSource: ALTITUDE_SOURCE,
  });
  await writeFinalPoints(
    files,
    id,
    points.map((point, index) => ({
      ...point,
      powerW: pointPowerW[index] ?? null,
    })),
  );
  await onRideFinished({
    id,
    userId,
    title: options.workout?.title ?? getDefaultTitle(startMs),
    startMs,
    workoutId: options.workoutId ?? null,
    profile,
    events,
    pointCount: points.length,
    powerSource,
    altitudeSource: ALTITUDE_SOURCE,
    metrics,
    polylines: routeSegments.map(encodePolyline),
  });
  await closeLog(files, id);
}
