import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {HistoryEntry, HistoryKind} from '../../services/users.api';

export type SettingsParamList = {
  SettingsHome: undefined;
  ProfileSettings: undefined;
  BikeSettings: undefined;
  ZoneSettings: undefined;
  WeightSettings: undefined;
  HistoryEntry: {
    kind: HistoryKind;
    entry?: HistoryEntry;
    isDeletable?: boolean;
  };
  UnitSettings: undefined;
  AppearanceSettings: undefined;
  OfflineMaps: undefined;
  RecordingSettings: undefined;
  SyncQueue: undefined;
  CollectedData: undefined;
  Export: undefined;
  DeleteAccount: undefined;
  Licences: undefined;
};

export type SettingsScreenProps<Name extends keyof SettingsParamList> =
  NativeStackScreenProps<SettingsParamList, Name>;
