import type {ReactElement} from 'react';
import {useRecorder} from '../../Recorder/useRecorder';
import {RegionOffer} from '../offlineMaps/RegionOffer';

/** Offers the map of where the rider is, except while the ride's timer runs. */
export function RiderRegionOffer(): ReactElement | null {
  const position = useRecorder(({ride, gps}) =>
    ride?.status === 'recording' ? null : gps.lastFix,
  );
  return position && <RegionOffer position={position} />;
}
