import type {ReactElement} from 'react';
import {SwitchRow} from '../../components';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {setAutoPauseEnabled} from '../../recording/recordingSlice';

export function RecordingSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const isAutoPauseEnabled = useAppSelector(
    state => state.recording.isAutoPauseEnabled,
  );
  return (
    <SwitchRow
      icon="timer-pause-outline"
      title="Auto-pause"
      subtitle="Stops when you do"
      value={isAutoPauseEnabled}
      onChange={value => dispatch(setAutoPauseEnabled(value))}
    />
  );
}
