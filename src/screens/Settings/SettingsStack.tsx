import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {STACK_OPTIONS} from '../../navigation/stackOptions';
import {OfflineMapsScreen} from '../Routes/offlineMaps/OfflineMapsScreen';
import {AppearanceScreen} from './AppearanceScreen';
import {BikeScreen} from './BikeScreen';
import {FtpEntryScreen} from './FtpEntryScreen';
import {ProfileScreen} from './ProfileScreen';
import {RecordingScreen} from './RecordingScreen';
import {SettingsScreen} from './SettingsScreen';
import type {SettingsParamList} from './types';
import {UnitsScreen} from './UnitsScreen';
import {ZonesScreen} from './ZonesScreen';

const Stack = createNativeStackNavigator<SettingsParamList>();

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SettingsHome" component={SettingsScreen} />
      <Stack.Screen name="ProfileSettings" component={ProfileScreen} />
      <Stack.Screen name="BikeSettings" component={BikeScreen} />
      <Stack.Screen name="ZoneSettings" component={ZonesScreen} />
      <Stack.Screen name="FtpEntry" component={FtpEntryScreen} />
      <Stack.Screen name="UnitSettings" component={UnitsScreen} />
      <Stack.Screen name="AppearanceSettings" component={AppearanceScreen} />
      <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
      <Stack.Screen name="RecordingSettings" component={RecordingScreen} />
    </Stack.Navigator>
  );
}
