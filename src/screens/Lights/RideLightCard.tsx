import {type ReactElement, useState} from 'react';
import {Banner, Card, Icon, ListRow, Sheet, SwitchRow} from '../../components';
import {
  type DayPeriod,
  getPeriodSetting,
  LIGHT_MODELS,
} from '../../devices/lights/lightModels';
import type {Light} from '../../devices/lights/lightTypes';
import {getErrorText} from '../../services/apiError';
import {useHasRideMode} from '../../services/entitlements.api';
import {useSaveLight} from '../../services/lights.api';
import {formatSetting} from './lightText';

const PERIODS = {
  day: {title: 'By day', icon: 'white-balance-sunny'},
  night: {title: 'From dusk to dawn', icon: 'weather-night'},
} as const;

/** Whether the light follows a ride, and with which presets. */
export function RideLightCard({light}: {light: Light}): ReactElement {
  const save = useSaveLight();
  const hasRideMode = useHasRideMode();
  const [openPeriod, setOpenPeriod] = useState<DayPeriod | null>(null);
  const shownLight = save.isPending ? save.variables : light;
  const {model, presets, rideMode} = shownLight;

  function renderChoices(period: DayPeriod): ReactElement[] {
    const standard = {
      name: null,
      ...LIGHT_MODELS[model].defaultSettings[period],
    };
    return [standard, ...presets].map(({name, ...setting}) => (
      <ListRow
        key={name ?? ''}
        title={name ?? 'Standard'}
        subtitle={formatSetting(model, setting)}
        accessory={
          name === shownLight[`${period}Preset`] ? (
            <Icon name="check-circle" color="primary" />
          ) : (
            <Icon name="circle-outline" color="textMuted" />
          )
        }
        onPress={() => {
          save.mutate({...shownLight, [`${period}Preset`]: name});
          setOpenPeriod(null);
        }}
      />
    ));
  }

  return (
    <Card>
      <SwitchRow
        title="Ride Mode"
        subtitle={
          hasRideMode
            ? 'Comes on when you start, follows the sun, and stays on when you pause.'
            : 'Ride Mode is locked for your account.'
        }
        value={rideMode && hasRideMode}
        isDisabled={!hasRideMode}
        onChange={isOn => save.mutate({...shownLight, rideMode: isOn})}
      />
      {rideMode &&
        hasRideMode &&
        (['day', 'night'] as const).map(period => (
          <ListRow
            key={period}
            {...PERIODS[period]}
            subtitle={
              shownLight[`${period}Preset`] ??
              formatSetting(model, getPeriodSetting(shownLight, period))
            }
            onPress={() => setOpenPeriod(period)}
          />
        ))}
      {save.error && <Banner tone="error" message={getErrorText(save.error)} />}
      {openPeriod && (
        <Sheet
          isVisible
          title={PERIODS[openPeriod].title}
          onClose={() => setOpenPeriod(null)}>
          {renderChoices(openPeriod)}
        </Sheet>
      )}
    </Card>
  );
}
