import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type DevicesParamList = {
  DevicesHome: undefined;
  PairRing: undefined;
  AddSensor: undefined;
};

export type DevicesScreenProps<Name extends keyof DevicesParamList> =
  NativeStackScreenProps<DevicesParamList, Name>;
