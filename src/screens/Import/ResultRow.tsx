import {useNavigation} from '@react-navigation/native';
import {format, parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {ListRow} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {ImportResult} from '../../services/imports.api';
import {formatQuantity} from '../../utils/format';

/** What became of one file. It opens the ride, if there is one. */
export function ResultRow({result}: {result: ImportResult}): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const {filename, status, ride, rideId, error} = result;

  if (status === 'refused') {
    return (
      <ListRow
        icon="file-alert-outline"
        tone="warning"
        title={filename}
        subtitle={error}
      />
    );
  }
  if (ride === undefined || rideId === undefined) {
    return (
      <ListRow
        icon="delete-outline"
        tone="neutral"
        title={filename}
        subtitle="This ride has since been deleted."
      />
    );
  }
  const isDuplicate = status === 'duplicate';
  const day = format(parseISO(ride.localDate), 'd MMM yyyy');
  const distance = formatQuantity(ride.distanceM, 'distance', units);
  return (
    <ListRow
      icon={isDuplicate ? 'content-copy' : 'check'}
      tone={isDuplicate ? 'neutral' : 'success'}
      title={ride.title}
      subtitle={`${day} · ${distance}\n${isDuplicate ? 'Already here' : 'Added'} · ${filename}`}
      onPress={() => navigation.navigate('RideSummary', {rideId})}
    />
  );
}
