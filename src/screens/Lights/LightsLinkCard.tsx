import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Card, ListRow} from '../../components';
import {formatCount} from '../../utils/format';
import {useLightPairings} from './useLightStatuses';

/** Leads from the other devices to the lights. */
export function LightsLinkCard(): ReactElement {
  const navigation = useNavigation();
  const pairedCount = useLightPairings().length;
  return (
    <Card>
      <ListRow
        icon="car-light-high"
        title="Lights"
        subtitle={
          pairedCount > 0
            ? `${formatCount(pairedCount, 'light')} paired`
            : 'Pair one to unlock Ride Mode'
        }
        onPress={() => navigation.navigate('Lights')}
      />
    </Card>
  );
}
