import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type RoutesStackParams = {
  RouteList: undefined;
  RouteDetail: {routeId: string};
  /** With `routeId`, the planner edits that route. */
  RoutePlanner: {routeId: string} | undefined;
};

export type RoutesScreenProps<Name extends keyof RoutesStackParams> =
  NativeStackScreenProps<RoutesStackParams, Name>;
