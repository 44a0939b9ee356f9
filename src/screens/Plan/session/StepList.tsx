import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column, Row, Text} from '../../../components';
import {
  getIntervalName,
  getTargetW,
  groupIntervals,
  type IntervalGroup,
} from '../../../recording/workout/intervals';
import type {Interval} from '../../../recording/workout/types';
import {useUser} from '../../../services/users.api';
import {radii} from '../../../theme';
import {formatDuration, formatTimer} from '../../../utils/format';
import {getIntervalColor} from '../WorkoutProfile';

/** Unlike `formatDuration`, it keeps the seconds of 1:30. */
function formatStepDuration(durationS: number): string {
  return durationS > 60 && durationS % 60 !== 0
    ? `${formatTimer(durationS)} min`
    : formatDuration(durationS);
}

export function StepRow({group}: {group: IntervalGroup}): ReactElement {
  const {interval, count, rest} = group;
  const ftpW = useUser().data?.ftpW;
  const duration = formatStepDuration(interval.durationS);
  return (
    <Row style={styles.row}>
      <View
        style={[styles.swatch, {backgroundColor: getIntervalColor(interval)}]}
      />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">
          {count > 1 ? `${count} × ${duration}` : duration}
        </Text>
        <Text variant="caption" color="textMuted">
          {rest
            ? `${formatStepDuration(rest.durationS)} at ${rest.targetPctFtp}% between`
            : getIntervalName(interval)}
        </Text>
      </Column>
      <Column gap="none" align="flex-end">
        {ftpW ? (
          <Text variant="bodyStrong">{getTargetW(interval, ftpW)} W</Text>
        ) : null}
        <Text variant="caption" color="textMuted">
          {interval.targetPctFtp}% FTP
        </Text>
      </Column>
    </Row>
  );
}

export function StepList({intervals}: {intervals: Interval[]}): ReactElement[] {
  return groupIntervals(intervals).map((group, index) => (
    <StepRow key={index} group={group} />
  ));
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, flexShrink: 1},
  swatch: {width: 6, height: 36, borderRadius: radii.pill},
});
