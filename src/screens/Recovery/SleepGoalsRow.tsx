import {format} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {
  Banner,
  Button,
  Column,
  ListRow,
  Sheet,
  Stepper,
  Text,
} from '../../components';
import {getErrorText} from '../../services/apiError';
import {
  type SleepSettings,
  useUpdateSleepSettings,
} from '../../services/recovery.api';
import {formatMinutes} from './sleepTime';

const STEP_MINUTES = 15;
const MINUTES_PER_DAY = 1440;
const MIN_NEED_MINUTES = 5 * 60;
const MAX_NEED_MINUTES = 11 * 60;

function wrapMinute(minute: number): number {
  return (minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function formatMinuteOfDay(minute: number): string {
  return format(new Date(2000, 0, 1, 0, minute), 'HH:mm');
}

interface MinutesFieldProps {
  label: string;
  value: string;
  onStep: (minutes: number) => void;
}

function MinutesField({label, value, onStep}: MinutesFieldProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="bodyStrong">{label}</Text>
      <Stepper
        value={value}
        decreaseLabel={`${label}: ${STEP_MINUTES} minutes less`}
        increaseLabel={`${label}: ${STEP_MINUTES} minutes more`}
        onStep={direction => onStep(direction * STEP_MINUTES)}
      />
    </Column>
  );
}

function SleepGoalsSheet({
  settings,
  onClose,
}: {
  settings: SleepSettings;
  onClose: () => void;
}): ReactElement {
  const update = useUpdateSleepSettings();
  const [targetWakeMinute, setTargetWakeMinute] = useState(
    settings.targetWakeMinute,
  );
  const [needMinutes, setNeedMinutes] = useState(settings.needMinutes);
  return (
    <Sheet isVisible title="Sleep goals" onClose={onClose}>
      <MinutesField
        label="Target wake time"
        value={formatMinuteOfDay(targetWakeMinute)}
        onStep={step =>
          setTargetWakeMinute(wrapMinute(targetWakeMinute + step))
        }
      />
      <MinutesField
        label="Sleep need"
        value={formatMinutes(needMinutes)}
        onStep={step =>
          setNeedMinutes(
            Math.min(
              MAX_NEED_MINUTES,
              Math.max(MIN_NEED_MINUTES, needMinutes + step),
            ),
          )
        }
      />
      <Banner
        tone="primary"
        icon="weather-night"
        message={`Be asleep by ${formatMinuteOfDay(wrapMinute(targetWakeMinute - needMinutes))}. Your sleep need also sets your past scores.`}
      />
      {update.error && (
        <Banner tone="error" message={getErrorText(update.error)} />
      )}
      <Button
        label="Save"
        isLoading={update.isPending}
        onPress={() =>
          update.mutate({targetWakeMinute, needMinutes}, {onSuccess: onClose})
        }
      />
    </Sheet>
  );
}

export function SleepGoalsRow({
  settings,
}: {
  settings: SleepSettings;
}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="alarm"
        title="Sleep goals"
        subtitle={`Sleep ${formatMinutes(settings.needMinutes)}, wake at ${formatMinuteOfDay(settings.targetWakeMinute)}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SleepGoalsSheet
          settings={settings}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
