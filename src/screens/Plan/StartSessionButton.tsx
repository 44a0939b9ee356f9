import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components';
import type {PlannedSession} from '../../services/plan.api';
import {useIsRideActive} from '../Recorder/useRecorder';
import {getRideOptions} from './sessions';

export function StartSessionButton({
  session,
  label = 'Start workout',
}: {
  session: PlannedSession;
  label?: string;
}): ReactElement {
  const navigation = useNavigation();
  const isRideActive = useIsRideActive();
  return (
    <Button
      icon="play"
      label={isRideActive ? 'Return to ride' : label}
      variant={session.state === 'done' ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('Recorder', getRideOptions(session))}
    />
  );
}
