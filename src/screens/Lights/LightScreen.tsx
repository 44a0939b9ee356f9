import {type ReactElement, useState} from 'react';
import {
  Banner,
  EmptyState,
  IconButton,
  QueryView,
  ScreenLayout,
  showToast,
} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {
  getLightName,
  getPeriodSetting,
  LIGHT_MODELS,
} from '../../devices/lights/lightModels';
import type {Light, LightSetting} from '../../devices/lights/lightTypes';
import {useLights} from '../../services/lights.api';
import {BluetoothBanner} from '../Devices/BluetoothBanner';
import {BeamControls} from './BeamControls';
import {getLitSetting, LightCard} from './LightCard';
import {formatSetting} from './lightText';
import {ManageLightCard} from './ManageLightCard';
import {PresetsCard} from './PresetsCard';
import {RideLightCard} from './RideLightCard';
import type {LightsScreenProps} from './types';
import {useLightStatuses} from './useLightStatuses';

function LightControls({
  light,
  onPair,
}: {
  light: Light;
  onPair: () => void;
}): ReactElement {
  const manager = useAppServices().lights;
  const status = useLightStatuses()[light.id];
  // Shown from the rider's touch until the light has confirmed it.
  const [draft, setDraft] = useState<LightSetting | null>(null);
  const [settingBeforeOff, setSettingBeforeOff] = useState<LightSetting | null>(
    null,
  );
  const {id, model} = light;
  const isConnected = status?.linkStatus === 'connected';
  const setting = isConnected ? (draft ?? getLitSetting(status)) : null;
  const isOff = draft === null && status?.setting === 'off';

  async function applySetting(
    nextSetting: LightSetting | 'off',
  ): Promise<void> {
    setDraft(nextSetting === 'off' ? null : nextSetting);
    await manager
      .apply(id, nextSetting)
      .catch(() => showToast('The light didn’t answer. Try again.', 'error'));
    setDraft(current => (current === nextSetting ? null : current));
  }

  function togglePower(): void {
    setSettingBeforeOff(setting);
    void applySetting(
      isOff ? (settingBeforeOff ?? getPeriodSetting(light, 'night')) : 'off',
    );
  }

  return (
    <>
      <BluetoothBanner linkStatus={status?.linkStatus} />
      <LightCard
        model={model}
        setting={setting}
        status={status}
        title={
          isConnected
            ? formatSetting(model, draft ?? status.setting)
            : 'Not connected'
        }
        subtitle={LIGHT_MODELS[model].productName}
        accessory={
          isConnected && (
            <IconButton
              icon="power"
              label={isOff ? 'Switch on' : 'Switch off'}
              variant={isOff ? 'secondary' : 'primary'}
              size="regular"
              onPress={togglePower}
            />
          )
        }
      />
      {status === undefined && (
        <Banner
          tone="primary"
          icon="bluetooth"
          message="Your presets are safe. Pair the light to use them on this phone."
          action={{label: 'Pair again', onPress: onPair}}
        />
      )}
      {status?.linkStatus === 'outOfRange' && (
        <Banner
          message="Press the light’s button to wake it. It reconnects by itself."
          action={{label: 'Pair again', onPress: onPair}}
        />
      )}
      {isConnected && (
        <BeamControls
          model={model}
          modes={status.modes}
          setting={setting}
          onPreview={setDraft}
          onChange={applySetting}
        />
      )}
      <PresetsCard
        light={light}
        setting={setting}
        onApply={isConnected ? applySetting : undefined}
      />
    </>
  );
}

export function LightScreen({
  navigation,
  route,
}: LightsScreenProps<'Light'>): ReactElement {
  const {lightId} = route.params;
  const query = useLights();
  const light = query.data?.find(({id}) => id === lightId);
  return (
    <ScreenLayout
      title={light ? getLightName(light) : 'Light'}
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {() =>
          light ? (
            <>
              <LightControls
                light={light}
                onPair={() => navigation.navigate('PairLight', {lightId})}
              />
              <RideLightCard light={light} />
              <ManageLightCard light={light} onForgotten={navigation.goBack} />
            </>
          ) : (
            <EmptyState
              icon="link-variant-off"
              tone="neutral"
              title="This light was removed"
              message="It’s no longer in your account."
              action={{label: 'See your lights', onPress: navigation.goBack}}
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
