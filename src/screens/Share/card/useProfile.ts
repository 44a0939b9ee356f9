import {useEffect, useMemo, useState} from 'react';
import {useAppServices} from '../../../core/AppServicesContext';
import {readFinalPoints} from '../../../recording/pointLog';
import {type Ride, useRideStreams} from '../../../services/rides.api';
import type {Point} from '../routePath';
import {isOutdoorRide, type VisibleRoute} from '../useVisibleRoute';
import {
  createElevationProfile,
  createPowerProfile,
  type Sample,
} from './profile';

/** The recorded points, which stay on the phone until the ride has synced. */
function useLocalSamples(rideId: string): Sample[] {
  const {files} = useAppServices().platform;
  const [samples, setSamples] = useState<Sample[]>([]);
  useEffect(() => {
    // A synced or imported ride has no such file.
    readFinalPoints(files, rideId).then(setSamples, () => undefined);
  }, [files, rideId]);
  return samples;
}

/** Elevation outdoors and power indoors. Empty when the phone has no samples of the ride. */
export function useProfile(ride: Ride, {isVisible}: VisibleRoute): Point[] {
  const streams = useRideStreams(ride).data;
  const localSamples = useLocalSamples(ride.id);
  const isOutdoor = isOutdoorRide(ride);
  return useMemo(() => {
    const samples =
      streams?.powerW.map((powerW, index) => ({
        lat: streams.lat[index] ?? null,
        lon: streams.lon[index] ?? null,
        altM: streams.altM[index] ?? null,
        powerW,
      })) ?? localSamples;
    return isOutdoor
      ? createElevationProfile(samples, isVisible)
      : createPowerProfile(samples);
  }, [streams, localSamples, isOutdoor, isVisible]);
}
