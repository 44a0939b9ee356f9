import type {ReactElement} from 'react';
import {Card, ListRow, Text} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import {useRideRecords} from '../../services/training.api';
import {formatRecordValue, RECORD_DESCRIPTIONS} from '../History/recordText';

export function RecordsCard({rideId}: {rideId: string}): ReactElement | null {
  const units = useUnits();
  const records = useRideRecords(rideId);
  if (records.length === 0) {
    return null;
  }
  return (
    <Card title="Personal records">
      {records.map(({kind, value, source, runnersUp: [nextBest]}) => (
        <ListRow
          key={kind}
          {...RECORD_DESCRIPTIONS[kind]}
          tone="warning"
          subtitle={[
            source === 'estimated' && 'Estimated',
            nextBest &&
              `Next best ${formatRecordValue(kind, nextBest.value, units)}`,
          ]
            .filter(Boolean)
            .join(' · ')}
          accessory={
            <Text variant="title">{formatRecordValue(kind, value, units)}</Text>
          }
        />
      ))}
    </Card>
  );
}
