import type {ReactElement} from 'react';
import {PrimaryFigures} from './PrimaryFigures';
import {RecorderPanel} from './RecorderPanel';
import {RideControls} from './RideControls';
import {SecondaryFigures} from './SecondaryFigures';
import {useRecorder} from './useRecorder';
import {ZoneStrip} from './ZoneStrip';

export function RidePanel(): ReactElement | null {
  const ride = useRecorder(snapshot => snapshot.ride);
  return (
    ride && (
      <RecorderPanel controls={<RideControls ride={ride} />}>
        <PrimaryFigures ride={ride} />
        <ZoneStrip powerW={ride.powerW} ftpW={ride.profile.ftpW} />
        <SecondaryFigures ride={ride} />
      </RecorderPanel>
    )
  );
}
