import {
  addDays,
  addMonths,
  addWeeks,
  format,
  isSameISOWeek,
  isSameMonth,
  parseISO,
  startOfISOWeek,
} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Icon,
  IconButton,
  RingHero,
  Row,
  Text,
  Touchable,
} from '../../../components';
import {useIsSmallPhone} from '../../../hooks/useIsSmallPhone';
import type {PlanCalendar} from '../../../services/plan.api';
import {sizes, spacing} from '../../../theme';
import {
  formatDuration,
  formatIsoDate,
  formatNumber,
  MISSING_VALUE,
} from '../../../utils/format';
import {formatWeek} from '../../../utils/formatWeek';
import {CalendarGrid, type CalendarGridProps} from './CalendarGrid';
import {WeekTotals} from './WeekTotals';

function getWeekFigures(calendar: PlanCalendar | undefined, day: Date) {
  const monday = formatIsoDate(startOfISOWeek(day));
  const week = calendar?.weeks.find(({startDate}) => startDate === monday);
  const sessions = (calendar?.sessions ?? []).filter(
    ({date, state}) => state !== 'skipped' && isSameISOWeek(date, day),
  );
  const doneCount = sessions.filter(({state}) => state === 'done').length;
  const actualTss = formatNumber(week?.actualTss);
  const plannedTss = formatNumber(week?.plannedTss);
  return {
    ring: {
      value: actualTss,
      label: week?.plannedTss ? `of ${plannedTss} TSS` : 'TSS',
      fraction: week?.plannedTss ? week.actualTss / week.plannedTss : 0,
      accessibilityLabel: `Week’s TSS: ${actualTss} ridden, ${plannedTss} planned`,
      term: 'tss' as const,
    },
    leftStat: {
      value: week ? formatDuration(week.actualDurationS) : MISSING_VALUE,
      label: week?.plannedDurationS
        ? `of ${formatDuration(week.plannedDurationS)}`
        : 'Time',
    },
    rightStat: {
      value: sessions.length
        ? `${doneCount} / ${sessions.length}`
        : MISSING_VALUE,
      label: 'Sessions',
    },
  };
}

/** The selected week's totals, above a grid of that week or of its month. */
export function CalendarHero(
  props: Omit<CalendarGridProps, 'isMonth'>,
): ReactElement {
  const {calendar, day, onSelectDay} = props;
  const [isMonth, setIsMonth] = useState(false);
  const isSmallPhone = useIsSmallPhone();
  const period = isMonth ? 'month' : 'week';
  const addPeriods = isMonth ? addMonths : addWeeks;
  const title = isMonth ? format(day, 'MMMM yyyy') : formatWeek(day);
  const monthWeeks = calendar?.weeks.filter(
    ({startDate}) =>
      isSameMonth(parseISO(startDate), day) ||
      isSameMonth(addDays(parseISO(startDate), 6), day),
  );
  return (
    <RingHero
      {...getWeekFigures(calendar, day)}
      cardStyle={isSmallPhone && styles.fullWidthCard}>
      <Row justify="space-between" gap="none" style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={`Previous ${period}`}
          variant="plain"
          onPress={() => onSelectDay(addPeriods(day, -1))}
        />
        <Touchable
          aria-label={`${title}, show ${isMonth ? 'week' : 'month'}`}
          aria-expanded={isMonth}
          onPress={() => setIsMonth(!isMonth)}
          style={styles.title}>
          <Text variant="heading">{title}</Text>
          <Icon name={isMonth ? 'menu-up' : 'menu-down'} color="primary" />
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={`Next ${period}`}
          variant="plain"
          onPress={() => onSelectDay(addPeriods(day, 1))}
        />
      </Row>
      <CalendarGrid {...props} isMonth={isMonth} />
      {isMonth && monthWeeks && <WeekTotals weeks={monthWeeks} />}
    </RingHero>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need the page's margins too.
  fullWidthCard: {marginHorizontal: -spacing.md},
  header: {marginHorizontal: -spacing.sm, marginVertical: -spacing.sm},
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
  },
});
