import type {ReactElement} from 'react';
import {Banner, Button, Divider, ListRow} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {useUnits} from '../../hooks/useUnits';
import type {RiderProfile} from '../../recording/metrics';
import type {RideOptions} from '../../recording/pointLog';
import {type User, useUser} from '../../services/users.api';
import {formatQuantity} from '../../utils/format';
import {RideSensorsRow} from '../Devices/RideSensorsRow';
import {WorkoutChoice} from '../Plan/recorder/WorkoutChoice';
import {RouteChoiceRow} from '../Routes/guidance/RouteChoiceRow';
import {RecorderPanel} from './RecorderPanel';
import {RecordingSettings} from './RecordingSettings';
import {GPS_DESCRIPTIONS} from './statusText';
import {useRecorder} from './useRecorder';

function GpsStatus(): ReactElement {
  const {platform} = useAppServices();
  const units = useUnits();
  const {signal, lastFix} = useRecorder(({gps}) => gps);
  const {icon, tone, title, advice, needsSettings} = GPS_DESCRIPTIONS[signal];
  const subtitle =
    signal === 'good' && lastFix
      ? `Accurate to ${formatQuantity(lastFix.accuracyM, 'elevation', units)}`
      : advice;
  return (
    <>
      <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} />
      {needsSettings && (
        <Button
          label="Open settings"
          variant="secondary"
          size="small"
          onPress={platform.permissions.openSettings}
        />
      )}
    </>
  );
}

/** Returns null before onboarding, which sets the nullable fields. */
function getRiderProfile(user: User | undefined): RiderProfile | null {
  if (!user?.weightKg || !user.ftpW || !user.maxHr) {
    return null;
  }
  const {weightKg, bikeKg, cda, crr, ftpW, maxHr} = user;
  return {weightKg, bikeKg, cda, crr, ftpW, maxHr};
}

function StartButton({options}: {options?: RideOptions}): ReactElement {
  const {recorder, platform} = useAppServices();
  const profile = getRiderProfile(useUser().data);
  const hasSignal = useRecorder(
    ({gps}) => gps.signal === 'good' || gps.signal === 'weak',
  );
  return (
    <Button
      icon="play"
      label={hasSignal ? 'Start' : 'Start without GPS'}
      variant={hasSignal ? 'primary' : 'secondary'}
      size="large"
      isDisabled={profile === null}
      onPress={() => {
        if (profile !== null) {
          platform.haptics.vibrate('short');
          void recorder.start(profile, options);
        }
      }}
    />
  );
}

interface ReadyPanelProps {
  options?: RideOptions;
  isBatteryRestricted: boolean;
  onOpenChecklist: () => void;
}

export function ReadyPanel({
  options,
  isBatteryRestricted,
  onOpenChecklist,
}: ReadyPanelProps): ReactElement {
  return (
    <RecorderPanel controls={<StartButton options={options} />}>
      <GpsStatus />
      <RideSensorsRow />
      <Divider />
      <WorkoutChoice />
      <RouteChoiceRow />
      <RecordingSettings />
      {isBatteryRestricted && (
        <Banner
          tone="warning"
          message="Your phone may stop recording when the screen is locked."
          action={{label: 'Fix', onPress: onOpenChecklist}}
        />
      )}
    </RecorderPanel>
  );
}
