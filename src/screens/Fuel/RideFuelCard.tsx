import type {ReactElement} from 'react';
import {Card, ListRow} from '../../components';
import type {FuelTarget} from '../../services/fuel.api';
import {formatDuration} from '../../utils/format';

/** What to eat during the riding that is still planned. */
export function RideFuelCard({
  rideFuel,
}: {
  rideFuel: NonNullable<FuelTarget['rideFuel']>;
}): ReactElement {
  const {durationS, carbGPerHour, carbG, needsFructose} = rideFuel;
  const duration = formatDuration(durationS);
  const advice = needsFructose ? ', from glucose and fructose together' : '';
  return (
    <Card>
      <ListRow
        icon="bottle-soda-outline"
        title={
          carbG === 0
            ? 'Water is enough on the bike'
            : `Up to ${carbGPerHour} g carbs an hour`
        }
        subtitle={
          carbG === 0
            ? `Your own stores cover ${duration}`
            : `Pack ${carbG} g for ${duration} on the bike${advice}`
        }
      />
    </Card>
  );
}
