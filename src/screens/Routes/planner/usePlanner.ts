import {type Dispatch, useMemo, useReducer, useState} from 'react';
import type {LatLon} from '../../../platform/map';
import {ApiError} from '../../../services/apiError';
import {
  type Route,
  type RouteDraft,
  type RoutePreference,
  useRouteDraft,
} from '../../../services/routes.api';
import {
  createPlannerState,
  getRouteWaypoints,
  isSamePosition,
  type PlannerAction,
  type PlannerState,
  reducePlanner,
} from './plannerState';

export interface Planner extends PlannerState {
  dispatch: Dispatch<PlannerAction>;
  preference: RoutePreference;
  setPreference(preference: RoutePreference): void;
  /** While `isRouting`, the draft of the previous plan. */
  draft: RouteDraft | undefined;
  isRouting: boolean;
  error: Error | null;
  retry(): void;
  /** The waypoints, on their roads once they have been routed. */
  markers: LatLon[];
  offMapIndex: number | null;
  hasChanges: boolean;
}

export function usePlanner(savedRoute?: Route): Planner {
  const initialPreference = savedRoute?.preference ?? 'road';
  const [state, dispatch] = useReducer(
    reducePlanner,
    savedRoute?.waypoints ?? [],
    createPlannerState,
  );
  const [preference, setPreference] = useState(initialPreference);
  const {plan} = state;
  const {data, error, isFetching, isPlaceholderData, refetch} = useRouteDraft({
    waypoints: getRouteWaypoints(plan),
    preference,
  });
  const markers = useMemo(
    () =>
      plan.waypoints.map(waypoint => {
        const index = data?.request.waypoints.findIndex(other =>
          isSamePosition(other, waypoint),
        );
        return data?.draft.waypoints[index ?? -1] ?? waypoint;
      }),
    [plan, data],
  );
  const offMapIndex = plan.waypoints.findIndex(
    (_, index) =>
      error instanceof ApiError && `waypoints.${index}` in error.fields,
  );
  return {
    ...state,
    dispatch,
    preference,
    setPreference,
    draft: data?.draft,
    isRouting: isPlaceholderData || (isFetching && !data),
    error: data ? null : error,
    retry: () => void refetch(),
    markers,
    offMapIndex: offMapIndex === -1 ? null : offMapIndex,
    hasChanges:
      plan.waypoints.length > 1 &&
      (state.previousPlans.length > 0 || preference !== initialPreference),
  };
}
