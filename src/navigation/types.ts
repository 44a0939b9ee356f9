import type {NavigatorScreenParams} from '@react-navigation/native';
import type {RideOptions} from '../recording/pointLog';
import type {DevicesParamList} from '../screens/Devices/types';
import type {RoutesStackParams} from '../screens/Routes/types';

export type TodayStackParams = {
  Today: undefined;
  Recovery: undefined;
};

export type RidesStackParams = {
  History: undefined;
};

export type TabParams = {
  TodayTab: NavigatorScreenParams<TodayStackParams> | undefined;
  RidesTab: NavigatorScreenParams<RidesStackParams> | undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Recorder: RideOptions | undefined;
  Routes: NavigatorScreenParams<RoutesStackParams> | undefined;
  RideSummary: {rideId: string};
  RideAnalysis: {rideId: string};
  RideTrim: {rideId: string};
  Fitness: undefined;
  Import: undefined;
  ImportResults: {importId: string};
  Devices: NavigatorScreenParams<DevicesParamList> | undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
