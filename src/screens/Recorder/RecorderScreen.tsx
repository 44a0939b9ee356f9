import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useState} from 'react';
import {ScreenLayout, Skeleton} from '../../components';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {usePermission} from '../../hooks/usePermission';
import type {RootStackParams} from '../../navigation/types';
import {skipBackgroundChecklist} from '../../recording/recordingSlice';
import {BackgroundChecklist} from './BackgroundChecklist';
import {LocationGate} from './LocationGate';
import {ReadyPanel} from './ReadyPanel';
import {RecorderLayout} from './RecorderLayout';
import {RidePanel} from './RidePanel';
import {useBackgroundSetup} from './useBackgroundSetup';
import {useIsRideActive} from './useRecorder';

export function RecorderScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'Recorder'>): ReactElement {
  const dispatch = useAppDispatch();
  const isRideActive = useIsRideActive();
  const location = usePermission('location');
  const setup = useBackgroundSetup();
  const hasSkippedChecklist = useAppSelector(
    state => state.recording.hasSkippedChecklist,
  );
  const [isChecklistReopened, setIsChecklistReopened] = useState(false);

  if (isRideActive) {
    return (
      <RecorderLayout>
        <RidePanel />
      </RecorderLayout>
    );
  }
  if (location.status === null || setup === null) {
    return (
      <ScreenLayout title="Record a ride">
        <Skeleton />
      </ScreenLayout>
    );
  }
  if (location.status !== 'granted') {
    return <LocationGate permission={location} />;
  }
  if (!setup.isComplete && (!hasSkippedChecklist || isChecklistReopened)) {
    return (
      <BackgroundChecklist
        setup={setup}
        onSkip={() => {
          dispatch(skipBackgroundChecklist());
          setIsChecklistReopened(false);
        }}
      />
    );
  }
  return (
    <RecorderLayout>
      <ReadyPanel
        options={route.params}
        isBatteryRestricted={setup.isBatteryRestricted}
        onOpenChecklist={() => setIsChecklistReopened(true)}
      />
    </RecorderLayout>
  );
}
