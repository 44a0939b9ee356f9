import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Card, Icon, SkeletonLines, Text} from '../../components';
import {Sparkline} from '../../components/charts';
import {type Ride, useRideStreams} from '../../services/rides.api';
import {
  STREAM_DESCRIPTIONS,
  selectMeasuredStreams,
} from '../RideAnalysis/streams';

/** Previews the ride's first stream and opens the charts. */
export function AnalysisCard({ride}: {ride: Ride}): ReactElement | null {
  const navigation = useNavigation();
  const {data: streams, isFetching} = useRideStreams(ride);
  if (!streams) {
    return isFetching ? (
      <Card title="Analysis">
        <SkeletonLines />
      </Card>
    ) : null;
  }
  const names = selectMeasuredStreams(streams);
  return (
    <Card
      title="Analysis"
      accessibilityLabel="Analysis"
      accessory={<Icon name="chevron-right" color="textMuted" />}
      onPress={() => navigation.navigate('RideAnalysis', {rideId: ride.id})}>
      {names.slice(0, 1).map(name => (
        <Sparkline
          key={name}
          height={56}
          series={[
            {
              values: streams[name],
              color: STREAM_DESCRIPTIONS[name].color,
              isFilled: true,
            },
          ]}
        />
      ))}
      <Text variant="caption" color="textMuted">
        {names.map(name => STREAM_DESCRIPTIONS[name].title).join(' · ')}
      </Text>
    </Card>
  );
}
