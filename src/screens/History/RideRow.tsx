import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row, Text, Touchable} from '../../components';
import {RouteThumbnail} from '../../components/map';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useUnits} from '../../hooks/useUnits';
import type {RideListItem, SyncState} from '../../services/rides.api';
import {spacing} from '../../theme';
import {
  formatDayAndTime,
  formatDuration,
  formatNumber,
  formatQuantity,
} from '../../utils/format';
import {RideStatusPill} from './RideStatusPill';
import {SyncFailureBanner} from './SyncFailureBanner';

export function RideRow({
  ride,
}: {
  ride: RideListItem & SyncState;
}): ReactElement {
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const units = useUnits();
  const figures =
    ride.durationS === null
      ? []
      : [
          formatQuantity(ride.distanceM, 'distance', units),
          formatDuration(ride.durationS),
          `${formatNumber(ride.tss)} TSS`,
        ];
  return (
    <Column gap="sm">
      <Touchable
        onPress={() => navigation.navigate('RideSummary', {rideId: ride.id})}>
        <Row>
          {!isNarrowLayout && (
            <RouteThumbnail polylines={ride.thumbnailPolylines} />
          )}
          <Column gap="none" align="flex-start" isFlexible>
            <Text variant="heading" numberOfLines={2} style={styles.title}>
              {ride.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatDayAndTime(new Date(ride.start))}
              {ride.workoutId !== null && ' · workout'}
            </Text>
            <Row gap="none" style={styles.figures}>
              {figures.map(figure => (
                <Text key={figure} variant="bodyStrong">
                  {figure}
                </Text>
              ))}
              <RideStatusPill ride={ride} />
            </Row>
          </Column>
        </Row>
      </Touchable>
      <SyncFailureBanner ride={ride} />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: {maxWidth: '100%'},
  figures: {
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    maxWidth: '100%',
  },
});
