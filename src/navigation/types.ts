import type {NavigatorScreenParams} from '@react-navigation/native';
import type {RideOptions} from '../recording/pointLog';
import type {CoachStackParams} from '../screens/Coach/types';
import type {FuelStackParams, MealLogParams} from '../screens/Fuel/types';
import type {DevicesParamList} from '../screens/Devices/types';
import type {LightsParamList} from '../screens/Lights/types';
import type {RoutesStackParams} from '../screens/Routes/types';
import type {
  BlockPreview,
  BlockRequest,
  PlannedSession,
} from '../services/plan.api';

export type TodayStackParams = {
  Today: undefined;
  Recovery: undefined;
};

export type RidesStackParams = {
  History: undefined;
};

export type PlanStackParams = {
  Plan: undefined;
};

export type TabParams = {
  TodayTab: NavigatorScreenParams<TodayStackParams> | undefined;
  RidesTab: NavigatorScreenParams<RidesStackParams> | undefined;
  PlanTab: NavigatorScreenParams<PlanStackParams> | undefined;
  FuelTab: NavigatorScreenParams<FuelStackParams> | undefined;
  CoachTab: NavigatorScreenParams<CoachStackParams> | undefined;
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
  Share: {rideId: string};
  PlannedSession: {sessionId: string; date: string};
  /** A new session has an empty title. */
  SessionEditor: {session: PlannedSession};
  WorkoutLibrary: {date: string};
  BlockBuilder: undefined;
  BlockPreview: {request: BlockRequest; block: BlockPreview};
  Fitness: undefined;
  Import: undefined;
  ImportResults: {importId: string};
  Devices: NavigatorScreenParams<DevicesParamList> | undefined;
  MealLog: MealLogParams;
  Lights: NavigatorScreenParams<LightsParamList> | undefined;
  RideMode: undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
