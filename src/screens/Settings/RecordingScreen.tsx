import type {ReactElement} from 'react';
import {Card, ScreenLayout} from '../../components';
import {RecordingSettings} from '../Recorder/RecordingSettings';

export function RecordingScreen(): ReactElement {
  return (
    <ScreenLayout title="Recording">
      <Card>
        <RecordingSettings />
      </Card>
    </ScreenLayout>
  );
}
