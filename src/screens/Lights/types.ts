import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type LightsParamList = {
  LightsHome: undefined;
  /** `lightId` names the saved light that the new pairing belongs to. */
  PairLight: {lightId: string} | undefined;
  Light: {lightId: string};
};

export type LightsScreenProps<Name extends keyof LightsParamList> =
  NativeStackScreenProps<LightsParamList, Name>;
