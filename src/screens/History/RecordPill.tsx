import type {ReactElement} from 'react';
import {Pill} from '../../components';
import {useRideRecords} from '../../services/training.api';
import {formatCount} from '../../utils/format';

export function RecordPill({rideId}: {rideId: string}): ReactElement | null {
  const recordCount = useRideRecords(rideId).length;
  return recordCount === 0 ? null : (
    <Pill
      label={formatCount(recordCount, 'record')}
      icon="trophy"
      tone="warning"
    />
  );
}
