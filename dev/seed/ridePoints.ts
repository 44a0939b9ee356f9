import type {Schemas} from '../../src/services/apiClient';
import {createRandom, createRider, TRACKS} from '../rider';
import {DEMO_PROFILE, getDemoFtpW} from './profile';
import {getIntensity, type ScheduledRide} from './rideSchedule';

/** Like a head unit's smart recording; a point every second would make the seed four times slower. */
const POINT_INTERVAL_S = 4;
const IDLE_HR = 78;
const THRESHOLD_HR = 170;
const HR_TIME_CONSTANT_S = 35;
const HR_DRIFT_PER_HOUR = 3;
const EASY_CADENCE_RPM = 76;
const CADENCE_GAIN_RPM = 15;

function roundTo(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

/** Rides the laps of `ride` with a power meter, a heart-rate strap and a cadence sensor. */
export function simulatePoints(ride: ScheduledRide): Schemas['TrackPoint'][] {
  const track = TRACKS[ride.track];
  const massKg = DEMO_PROFILE.weightKg + DEMO_PROFILE.bikeKg;
  const rider = createRider({track, massKg, seed: ride.seed, noiseScale: 0.5});
  const random = createRandom(ride.seed);
  const ftpW = getDemoFtpW(ride.start);
  const points: Schemas['TrackPoint'][] = [];
  let distanceM = 0;
  let hr = IDLE_HR;

  for (
    let elapsedS = 0;
    distanceM < ride.lapCount * track.lengthM;
    elapsedS++
  ) {
    const sample = rider.step(
      ride.start.getTime() + elapsedS * 1000,
      getIntensity(ride, elapsedS) * ftpW,
    );
    const {fix, powerW} = sample;
    const intensity = powerW / ftpW;
    const steadyHr =
      IDLE_HR +
      (THRESHOLD_HR - IDLE_HR) * intensity +
      (HR_DRIFT_PER_HOUR * elapsedS) / 3600;
    hr += (Math.min(steadyHr, DEMO_PROFILE.maxHr) - hr) / HR_TIME_CONSTANT_S;
    distanceM = sample.distanceM;

    if (elapsedS % POINT_INTERVAL_S === 0) {
      const cadenceRpm =
        EASY_CADENCE_RPM +
        CADENCE_GAIN_RPM * intensity +
        2 * random.getGaussian();
      points.push({
        ts: new Date(fix.timestampMs).toISOString(),
        lat: roundTo(fix.lat, 6),
        lon: roundTo(fix.lon, 6),
        altM: fix.altM && roundTo(fix.altM, 1),
        speedMs: roundTo(sample.speedMs, 2),
        hr: Math.round(hr),
        cadence: powerW > 0 ? Math.round(cadenceRpm) : 0,
        powerW: Math.round(powerW),
      });
    }
  }
  return points;
}
