import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {FtpEntry} from '../../services/users.api';

export type SettingsParamList = {
  SettingsHome: undefined;
  ProfileSettings: undefined;
  BikeSettings: undefined;
  ZoneSettings: undefined;
  FtpEntry: {entry: FtpEntry; isDeletable: boolean} | undefined;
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
