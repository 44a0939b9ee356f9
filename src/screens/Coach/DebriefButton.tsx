import type {ReactElement} from 'react';
import {Button} from '../../components';
import type {Ride} from '../../services/rides.api';
import {useOpenCoach} from './useOpenCoach';

export function DebriefButton({ride}: {ride: Ride}): ReactElement | null {
  const openCoach = useOpenCoach();
  if (ride.analysisState !== 'complete') {
    return null;
  }
  return (
    <Button
      icon="message-text-outline"
      label="Debrief with the coach"
      onPress={() => openCoach({text: 'Debrief this ride', rideId: ride.id})}
    />
  );
}
