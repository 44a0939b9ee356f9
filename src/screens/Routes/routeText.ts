import type {IconName} from '../../components';
import type {Turn} from '../../recording/guidance/course';
import {ApiError, getErrorText} from '../../services/apiError';
import type {RoutePreference} from '../../services/routes.api';
import {formatQuantity} from '../../utils/format';
import type {UnitSystem} from '../../utils/units';

const MAX_ROUTE_DISTANCE_M = 500_000;

export const PREFERENCE_OPTIONS: {value: RoutePreference; label: string}[] = [
  {value: 'road', label: 'Road'},
  {value: 'gravel', label: 'Gravel'},
  {value: 'quiet', label: 'Quiet'},
];

export const MANEUVER_ICONS: Record<Turn['maneuver'], IconName> = {
  depart: 'navigation-variant',
  arrive: 'flag-checkered',
  straight: 'arrow-up',
  slightRight: 'arrow-top-right',
  right: 'arrow-right-top',
  sharpRight: 'arrow-bottom-right',
  uturn: 'arrow-u-down-left',
  sharpLeft: 'arrow-bottom-left',
  left: 'arrow-left-top',
  slightLeft: 'arrow-top-left',
  keepRight: 'arrow-top-right',
  keepLeft: 'arrow-top-left',
  roundabout: 'rotate-left',
  ferry: 'ferry',
};

export function getRouteErrorText(error: unknown, units: UnitSystem): string {
  const textByCode: Record<string, string> = {
    invalid_gpx:
      'That isn’t a GPX route or track. Export it as GPX and try again.',
    no_loop:
      'No loop of that length fits the roads here. Try another length or start.',
    no_route: 'There’s no way to ride between these points. Try moving one.',
    route_too_long: `A route can be up to ${formatQuantity(MAX_ROUTE_DISTANCE_M, 'distance', units, 0)} long.`,
    route_too_short:
      'These points are in the same place. Set them further apart.',
    waypoint_off_map: 'That point is off the map. Pick one closer to a road.',
  };
  return (
    (error instanceof ApiError && textByCode[error.code]) || getErrorText(error)
  );
}
