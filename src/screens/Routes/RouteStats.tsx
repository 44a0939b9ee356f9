import type {ReactElement} from 'react';
import {Stat, StatGrid} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {RouteDraft} from '../../services/routes.api';
import {formatDuration, formatNumber, getQuantity} from '../../utils/format';

/** Without the departure and the arrival. */
export function countTurns({turns}: RouteDraft): number {
  return turns.filter(
    ({maneuver}) => maneuver !== 'depart' && maneuver !== 'arrive',
  ).length;
}

export function RouteStats({route}: {route: RouteDraft}): ReactElement {
  const units = useUnits();
  return (
    <StatGrid>
      <Stat
        label="Distance"
        {...getQuantity(route.distanceM, 'distance', units)}
      />
      <Stat label="At your pace" value={formatDuration(route.durationS)} />
      {route.elevation ? (
        <Stat
          label="Climbing"
          {...getQuantity(route.elevation.gainM, 'elevation', units)}
        />
      ) : (
        <Stat label="Turns" value={formatNumber(countTurns(route))} />
      )}
    </StatGrid>
  );
}
