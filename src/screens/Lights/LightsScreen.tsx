import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Column,
  Icon,
  ListRow,
  QueryView,
  ScreenLayout,
  Text,
} from '../../components';
import {getLightName, LIGHT_MODELS} from '../../devices/lights/lightModels';
import type {Light} from '../../devices/lights/lightTypes';
import {useHasRideMode} from '../../services/entitlements.api';
import {useLights} from '../../services/lights.api';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/format';
import {BluetoothBanner} from '../Devices/BluetoothBanner';
import {getLitSetting, LightCard} from './LightCard';
import {LightPreview} from './LightPreview';
import {formatSetting} from './lightText';
import type {LightsScreenProps} from './types';
import {useLightStatuses} from './useLightStatuses';

function NoLights({onPair}: {onPair: () => void}): ReactElement {
  return (
    <Card style={styles.emptyCard}>
      <LightPreview
        model="modelA"
        setting={{mode: 'high', brightnessPct: null}}
      />
      <Column style={styles.emptyText}>
        <Text role="heading" variant="title" align="center">
          Lights that follow your ride
        </Text>
        <Text color="textMuted" align="center">
          Pair an iGPSPORT VS1200S or a Bontrager Flare RT to set its beam, save
          presets and unlock Ride Mode for free.
        </Text>
        <Button label="Pair a light" icon="plus" onPress={onPair} />
      </Column>
    </Card>
  );
}

export function LightsScreen({
  navigation,
}: LightsScreenProps<'LightsHome'>): ReactElement {
  const rootNavigation = useNavigation();
  const query = useLights();
  const statuses = useLightStatuses();
  const hasRideMode = useHasRideMode();
  const openPairing = () => navigation.navigate('PairLight');

  function renderLight(light: Light): ReactElement {
    const status = statuses[light.id];
    const summary =
      status?.linkStatus === 'connected'
        ? formatSetting(light.model, status.setting)
        : formatCount(light.presets.length, 'preset');
    return (
      <LightCard
        key={light.id}
        model={light.model}
        setting={getLitSetting(status)}
        status={status}
        title={getLightName(light)}
        subtitle={`${LIGHT_MODELS[light.model].productName} · ${summary}`}
        accessory={<Icon name="chevron-right" color="textMuted" />}
        onPress={() => navigation.navigate('Light', {lightId: light.id})}
      />
    );
  }

  return (
    <ScreenLayout title="Lights" onRefresh={query.refetch}>
      <BluetoothBanner
        linkStatus={Object.values(statuses).find(Boolean)?.linkStatus}
      />
      <QueryView query={query}>
        {lights =>
          lights.length === 0 ? (
            <NoLights onPair={openPairing} />
          ) : (
            <>
              {lights.map(renderLight)}
              <Button label="Pair a light" icon="plus" onPress={openPairing} />
            </>
          )
        }
      </QueryView>
      <Card>
        <ListRow
          icon={hasRideMode ? 'speedometer' : 'lock-outline'}
          title="Ride Mode"
          subtitle={
            hasRideMode
              ? 'Your handlebar display'
              : 'Free when you pair a light'
          }
          onPress={() => rootNavigation.navigate('RideMode')}
        />
      </Card>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  emptyCard: {padding: 0, overflow: 'hidden'},
  emptyText: {padding: spacing.xl, paddingTop: spacing.sm},
});
