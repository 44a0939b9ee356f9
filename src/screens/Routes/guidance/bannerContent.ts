import type {IconName} from '../../../components';
import type {LatLon} from '../../../platform/map';
import type {Turn} from '../../../recording/guidance/course';
import type {GuidanceSnapshot} from '../../../recording/guidance/guidanceTypes';
import {getPointAt} from '../../../recording/guidance/routeLine';
import {formatTurnDistance} from '../../../recording/guidance/turnDistance';
import {calculateDistanceM} from '../../../utils/geo';
import type {UnitSystem} from '../../../utils/units';
import {MANEUVER_ICONS} from '../routeText';

/** A turn this soon after the next one is shown with it. */
const MAX_FOLLOWING_TURN_GAP_M = 100;

export interface BannerContent {
  icon: IconName;
  title: string;
  message: string;
  followingTurn?: Turn;
}

export function getBannerContent(
  {course, progress, isRerouting}: GuidanceSnapshot,
  position: LatLon | null,
  units: UnitSystem,
): BannerContent {
  const {status, distanceM} = progress;
  if (status === 'onRoute') {
    const index = course.turns.findIndex(turn => turn.distanceM > distanceM);
    const [turn, followingTurn] =
      index === -1 ? [] : course.turns.slice(index, index + 2);
    const turnDistanceM = turn?.distanceM ?? course.line.lengthM;
    const isFollowedSoon =
      followingTurn &&
      followingTurn.distanceM - turnDistanceM <= MAX_FOLLOWING_TURN_GAP_M;
    return {
      icon: MANEUVER_ICONS[turn?.maneuver ?? 'arrive'],
      title: formatTurnDistance(turnDistanceM - distanceM, units),
      message: turn?.instruction ?? 'Follow the route',
      followingTurn: isFollowedSoon ? followingTurn : undefined,
    };
  }
  if (status === 'arrived') {
    return {
      icon: MANEUVER_ICONS.arrive,
      title: 'You’ve arrived',
      message: course.route.name,
    };
  }
  const gap =
    position &&
    formatTurnDistance(
      calculateDistanceM(position, getPointAt(course.line, distanceM)),
      units,
    );
  if (status === 'approaching') {
    return {
      icon: 'map-marker-distance',
      title: 'Ride to the start',
      message: gap ? `It’s ${gap} away` : 'Waiting for GPS',
    };
  }
  return {
    icon: 'alert',
    title: 'Off route',
    message:
      isRerouting || !gap
        ? 'Finding a way back…'
        : `You left it ${gap} back. Follow the map to rejoin.`,
  };
}
