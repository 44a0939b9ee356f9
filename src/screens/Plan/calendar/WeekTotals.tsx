import {format, parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Divider, ProgressBar, Row, Text} from '../../../components';
import type {PlanCalendar} from '../../../services/plan.api';
import {formatNumber} from '../../../utils/format';

export function WeekTotals({
  weeks,
}: {
  weeks: PlanCalendar['weeks'];
}): ReactElement {
  return (
    <Column gap="sm">
      <Divider />
      <Row justify="space-between">
        <Text variant="captionStrong" color="textMuted">
          Week
        </Text>
        <Text variant="captionStrong" color="textMuted">
          Ridden / planned TSS
        </Text>
      </Row>
      {weeks.map(({startDate, actualTss, plannedTss}) => {
        const label = format(parseISO(startDate), 'd MMM');
        return (
          <Row key={startDate}>
            <Text variant="caption" style={styles.date}>
              {label}
            </Text>
            <Column isFlexible>
              <ProgressBar
                label={`Week of ${label}`}
                fraction={actualTss / Math.max(plannedTss, 1)}
              />
            </Column>
            <Text variant="captionStrong" align="right" style={styles.figures}>
              {formatNumber(actualTss)} / {formatNumber(plannedTss || null)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  date: {minWidth: 48},
  figures: {minWidth: 68},
});
