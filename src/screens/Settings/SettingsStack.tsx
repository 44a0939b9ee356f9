import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {STACK_OPTIONS} from '../../navigation/stackOptions';
import {OfflineMapsScreen} from '../Routes/offlineMaps/OfflineMapsScreen';
import {AppearanceScreen} from './AppearanceScreen';
import {BikeScreen} from './BikeScreen';
import {HistoryEntryScreen} from './history/HistoryEntryScreen';
import {LicencesScreen} from './LicencesScreen';
import {CollectedDataScreen} from './privacy/CollectedDataScreen';
import {DeleteAccountScreen} from './privacy/DeleteAccountScreen';
import {ExportScreen} from './privacy/ExportScreen';
import {ProfileScreen} from './ProfileScreen';
import {RecordingScreen} from './RecordingScreen';
import {SettingsScreen} from './SettingsScreen';
import {SyncQueueScreen} from './SyncQueueScreen';
import type {SettingsParamList} from './types';
import {UnitsScreen} from './UnitsScreen';
import {WeightScreen} from './WeightScreen';
import {ZonesScreen} from './ZonesScreen';

const Stack = createNativeStackNavigator<SettingsParamList>();

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SettingsHome" component={SettingsScreen} />
      <Stack.Screen name="ProfileSettings" component={ProfileScreen} />
      <Stack.Screen name="BikeSettings" component={BikeScreen} />
      <Stack.Screen name="ZoneSettings" component={ZonesScreen} />
      <Stack.Screen name="WeightSettings" component={WeightScreen} />
      <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
      <Stack.Screen name="UnitSettings" component={UnitsScreen} />
      <Stack.Screen name="AppearanceSettings" component={AppearanceScreen} />
      <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
      <Stack.Screen name="RecordingSettings" component={RecordingScreen} />
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      <Stack.Screen name="CollectedData" component={CollectedDataScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
