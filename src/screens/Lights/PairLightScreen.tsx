import {type ReactElement, useCallback} from 'react';
import uuid from 'react-native-uuid';
import {
  Banner,
  Card,
  ListRow,
  QueryView,
  ScreenLayout,
  showToast,
} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {identifyLight, LIGHT_MODELS} from '../../devices/lights/lightModels';
import type {Light, LightModel} from '../../devices/lights/lightTypes';
import type {Advertisement} from '../../platform/bluetooth';
import {ApiError, getErrorText} from '../../services/apiError';
import {useLights, useSaveLight} from '../../services/lights.api';
import {formatCount} from '../../utils/format';
import {DeviceScanner} from '../Devices/DeviceScanner';
import {MODEL_ICONS} from './lightText';
import type {LightsScreenProps} from './types';
import {useLightPairings} from './useLightStatuses';

function getModel(advertisement: Advertisement): LightModel {
  const model = identifyLight(advertisement);
  if (model === null) {
    throw new Error(`Device ${advertisement.bleId} is not a supported light`);
  }
  return model;
}

function createLight(model: LightModel, bleId: string): Light {
  return {
    id: uuid.v4(),
    model,
    bleId,
    name: null,
    presets: [],
    rideMode: true,
    dayPreset: null,
    nightPreset: null,
  };
}

export function PairLightScreen({
  navigation,
  route,
}: LightsScreenProps<'PairLight'>): ReactElement {
  const manager = useAppServices().lights;
  const query = useLights();
  const save = useSaveLight();
  const pairings = useLightPairings();
  const isNewLight = useCallback(
    (advertisement: Advertisement) =>
      identifyLight(advertisement) !== null &&
      !pairings.some(({bleId}) => bleId === advertisement.bleId),
    [pairings],
  );

  /** A Bluetooth id changes with the phone, so a saved light is also recognised by its model. */
  function findSavedLight(advertisement: Advertisement): Light | undefined {
    const candidates = (query.data ?? []).filter(
      ({model}) => model === getModel(advertisement),
    );
    return (
      candidates.find(({id}) => id === route.params?.lightId) ??
      candidates.find(({bleId}) => bleId === advertisement.bleId) ??
      candidates.find(({id}) => !pairings.some(({lightId}) => lightId === id))
    );
  }

  async function pairLight(advertisement: Advertisement): Promise<void> {
    const {bleId} = advertisement;
    const light = {
      ...(findSavedLight(advertisement) ??
        createLight(getModel(advertisement), bleId)),
      bleId,
    };
    try {
      await manager.pair(light, save.mutateAsync);
    } catch (error) {
      // The banner below shows the server's errors; the scanner shows those of Bluetooth.
      if (error instanceof ApiError) {
        return;
      }
      throw error;
    }
    const presetCount = light.presets.length;
    showToast(
      presetCount > 0
        ? `Light paired, ${formatCount(presetCount, 'preset')} restored`
        : 'Light paired',
    );
    if (navigation.isFocused()) {
      navigation.popTo('Light', {lightId: light.id});
    }
  }

  return (
    <ScreenLayout title="Pair a light">
      <QueryView query={query}>
        {() => (
          <Card>
            <DeviceScanner
              noun="light"
              advice="Press its button to wake it, and disconnect it from any other app."
              unsupportedText="Chainring can’t control that light."
              isMatch={isNewLight}
              describe={advertisement => {
                const model = getModel(advertisement);
                const name = findSavedLight(advertisement)?.name;
                return {
                  icon: MODEL_ICONS[model],
                  label: name ?? LIGHT_MODELS[model].defaultName,
                };
              }}
              connect={pairLight}
            />
            {save.error && (
              <Banner tone="error" message={getErrorText(save.error)} />
            )}
          </Card>
        )}
      </QueryView>
      <Card title="Works with">
        <ListRow
          icon={MODEL_ICONS.modelA}
          tone="neutral"
          title={LIGHT_MODELS.modelA.productName}
          subtitle="Front light. Switch it on before you search."
        />
        <ListRow
          icon={MODEL_ICONS.modelB}
          tone="neutral"
          title={LIGHT_MODELS.modelB.productName}
          subtitle="Rear light. Press its button to wake it."
        />
      </Card>
    </ScreenLayout>
  );
}
