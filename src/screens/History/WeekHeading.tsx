import {parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Divider, Row, Text} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {RideListItem} from '../../services/rides.api';
import {
  formatCount,
  formatDuration,
  formatNumber,
  formatQuantity,
} from '../../utils/format';
import {formatWeek} from '../../utils/formatWeek';

interface WeekHeadingProps {
  weekStart: string;
  rides: RideListItem[];
  /** False while the next page may hold more of this week's rides. */
  isComplete: boolean;
}

/** The totals add up the listed rides, so they follow the filter and include unsynced rides. */
export function WeekHeading({
  weekStart,
  rides,
  isComplete,
}: WeekHeadingProps): ReactElement {
  const units = useUnits();
  const sumField = (
    name: 'distanceM' | 'durationS' | 'elevGainM' | 'tss',
  ): number => rides.reduce((sum, ride) => sum + (ride[name] ?? 0), 0);
  const totals = [
    formatQuantity(sumField('distanceM'), 'distance', units, 0),
    formatDuration(sumField('durationS')),
    `${formatQuantity(sumField('elevGainM'), 'elevation', units)} up`,
    `${formatNumber(sumField('tss'))} TSS`,
  ];
  return (
    <Column>
      <Column gap="none">
        <Row justify="space-between" gap="none" style={styles.title}>
          <Text role="heading" variant="heading">
            {formatWeek(parseISO(weekStart))}
          </Text>
          {isComplete && (
            <Text variant="caption" color="textMuted">
              {formatCount(rides.length, 'ride')}
            </Text>
          )}
        </Row>
        {isComplete && (
          <Text variant="captionStrong" color="primary">
            {totals.join(' · ')}
          </Text>
        )}
      </Column>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({title: {flexWrap: 'wrap'}});
