import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {QueryView, Row, ScreenLayout, Skeleton} from '../../components';
import {usePreferences} from '../../hooks/usePreferences';
import {useUser} from '../../services/users.api';
import {AccountCard} from './AccountCard';
import {THEME_LABELS} from './AppearanceScreen';
import {RiderCard} from './RiderCard';
import {SettingsTile} from './SettingsTile';
import {SignOutCard} from './SignOutCard';
import type {SettingsScreenProps} from './types';
import {UNIT_LABELS} from './UnitsScreen';

export function SettingsScreen({
  navigation,
}: SettingsScreenProps<'SettingsHome'>): ReactElement {
  const rootNavigation = useNavigation();
  const userQuery = useUser();
  const {theme, units} = usePreferences();
  return (
    <ScreenLayout title="Settings" onRefresh={userQuery.refetch}>
      <QueryView query={userQuery} skeleton={<Skeleton cardCount={1} />}>
        {user => (
          <RiderCard
            user={user}
            onEdit={() => navigation.navigate('ProfileSettings')}
          />
        )}
      </QueryView>
      <Row align="stretch" style={styles.grid}>
        <SettingsTile
          icon="lightning-bolt-outline"
          title="FTP and zones"
          summary="Power, heart rate"
          onPress={() => navigation.navigate('ZoneSettings')}
        />
        <SettingsTile
          icon="scale-bathroom"
          title="Weight"
          summary="Log, history"
          onPress={() => navigation.navigate('WeightSettings')}
        />
        <SettingsTile
          icon="bike"
          title="Bike"
          summary="Position, tyres"
          onPress={() => navigation.navigate('BikeSettings')}
        />
        <SettingsTile
          icon="bluetooth"
          title="Devices"
          summary="Ring, sensors"
          onPress={() => rootNavigation.navigate('Devices')}
        />
        <SettingsTile
          icon="car-light-high"
          title="Lights"
          summary="Modes, presets"
          onPress={() => rootNavigation.navigate('Lights')}
        />
        <SettingsTile
          icon="speedometer"
          title="Ride Mode"
          summary="Handlebar display"
          onPress={() => rootNavigation.navigate('RideMode')}
        />
        <SettingsTile
          icon="record-circle-outline"
          title="Recording"
          summary="Auto-pause"
          onPress={() => navigation.navigate('RecordingSettings')}
        />
        <SettingsTile
          icon="map-outline"
          title="Offline maps"
          summary="Regions to ride"
          onPress={() => navigation.navigate('OfflineMaps')}
        />
        <SettingsTile
          icon="ruler"
          title="Units"
          summary={UNIT_LABELS[units]}
          onPress={() => navigation.navigate('UnitSettings')}
        />
        <SettingsTile
          icon="theme-light-dark"
          title="Appearance"
          summary={THEME_LABELS[theme]}
          onPress={() => navigation.navigate('AppearanceSettings')}
        />
      </Row>
      <AccountCard navigation={navigation} />
      <SignOutCard />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({grid: {flexWrap: 'wrap'}});
