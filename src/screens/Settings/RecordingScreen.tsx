import type {ReactElement} from 'react';
import {Card, ScreenLayout, Text} from '../../components';
import {RecordingSettings} from '../Recorder/RecordingSettings';

export function RecordingScreen(): ReactElement {
  return (
    <ScreenLayout title="Recording">
      <Card title="During a ride">
        <RecordingSettings />
        <Text variant="caption" color="textMuted">
          Auto-pause keeps traffic lights and café stops out of your time and
          averages. Turn it off for races and hike-a-bike.
        </Text>
      </Card>
    </ScreenLayout>
  );
}
