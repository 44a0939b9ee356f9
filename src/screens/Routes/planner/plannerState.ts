import type {LatLon} from '../../../platform/map';
import {MAX_WAYPOINT_COUNT} from '../../../services/routes.api';

export interface Plan {
  waypoints: LatLon[];
  /** The route returns from the last waypoint to the first. */
  isLoop: boolean;
}

export interface PlannerState {
  plan: Plan;
  /** Oldest first. */
  previousPlans: Plan[];
  /** The waypoint that the next tap on the map moves. */
  selectedIndex: number | null;
}

export type PlannerAction =
  | {type: 'place'; position: LatLon}
  | {type: 'select'; index: number | null}
  | {type: 'replace'; waypoints: LatLon[]}
  | {type: 'removeSelected' | 'reverse' | 'toggleLoop' | 'undo'};

export function createPlannerState(routeWaypoints: LatLon[]): PlannerState {
  return {
    plan: createPlan(routeWaypoints),
    previousPlans: [],
    selectedIndex: null,
  };
}

export function getRouteWaypoints({waypoints, isLoop}: Plan): LatLon[] {
  return isLoop ? [...waypoints, ...waypoints.slice(0, 1)] : waypoints;
}

/** One waypoint stays free for closing the loop. */
export function isPlanFull({waypoints}: Plan): boolean {
  return waypoints.length >= MAX_WAYPOINT_COUNT - 1;
}

export function reducePlanner(
  state: PlannerState,
  action: PlannerAction,
): PlannerState {
  const {plan, previousPlans, selectedIndex} = state;
  const {waypoints, isLoop} = plan;
  const change = (changes: Partial<Plan>): PlannerState => ({
    plan: {...plan, ...changes},
    previousPlans: [...previousPlans, plan],
    selectedIndex: null,
  });

  switch (action.type) {
    case 'place':
      if (selectedIndex !== null) {
        return change({
          waypoints: waypoints.map((waypoint, index) =>
            index === selectedIndex ? action.position : waypoint,
          ),
        });
      }
      return isPlanFull(plan)
        ? state
        : change({waypoints: [...waypoints, action.position]});
    case 'select':
      return {...state, selectedIndex: action.index};
    case 'replace':
      return change(createPlan(action.waypoints));
    case 'removeSelected':
      return change({
        waypoints: waypoints.filter((_, index) => index !== selectedIndex),
        isLoop: isLoop && waypoints.length > 2,
      });
    case 'reverse':
      // A loop keeps its start.
      return change(createPlan([...getRouteWaypoints(plan)].reverse()));
    case 'toggleLoop':
      return change({isLoop: !isLoop});
    case 'undo':
      return {
        plan: previousPlans.at(-1) ?? plan,
        previousPlans: previousPlans.slice(0, -1),
        selectedIndex: null,
      };
  }
}

export function isSamePosition(first?: LatLon, second?: LatLon): boolean {
  return first?.lat === second?.lat && first?.lon === second?.lon;
}

function createPlan(routeWaypoints: LatLon[]): Plan {
  const isLoop =
    routeWaypoints.length > 2 &&
    isSamePosition(routeWaypoints[0], routeWaypoints.at(-1));
  return {
    waypoints: isLoop ? routeWaypoints.slice(0, -1) : routeWaypoints,
    isLoop,
  };
}
