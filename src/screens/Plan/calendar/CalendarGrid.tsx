import {addDays, format, parseISO, startOfISOWeek} from 'date-fns';
import {createContext, type ReactElement, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {Column, Row, Text} from '../../../components';
import {useIsSmallPhone} from '../../../hooks/useIsSmallPhone';
import type {PlanCalendar} from '../../../services/plan.api';
import {spacing} from '../../../theme';
import {formatIsoDate} from '../../../utils/format';
import {DayCell} from './DayCell';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 4,
};

export interface CalendarGridProps {
  calendar: PlanCalendar | undefined;
  day: Date;
  isMonth: boolean;
  onSelectDay: (day: Date) => void;
}

/** `Calendar` passes a day component only its date, and remounts one that is defined inline. */
const GridContext = createContext<CalendarGridProps | null>(null);

function GridDay({date}: {date?: Pick<DateData, 'dateString'>}) {
  const grid = useContext(GridContext);
  if (!grid || !date) {
    return null;
  }
  return (
    <DayCell
      calendar={grid.calendar}
      day={parseISO(date.dateString)}
      isSelected={date.dateString === formatIsoDate(grid.day)}
      isCompact={grid.isMonth}
      onPress={grid.onSelectDay}
    />
  );
}

function NoHeader() {
  return null;
}

export function CalendarGrid(props: CalendarGridProps): ReactElement {
  const isSmallPhone = useIsSmallPhone();
  const monday = startOfISOWeek(props.day);
  const weekDays = Array.from({length: 7}, (_, index) =>
    addDays(monday, index),
  );
  return (
    <GridContext value={props}>
      <Column gap="xs" style={isSmallPhone ? styles.wideGrid : styles.grid}>
        <Row aria-hidden gap="none">
          {weekDays.map(day => (
            <Text
              key={day.getDay()}
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.column}>
              {format(day, 'EEE')}
            </Text>
          ))}
        </Row>
        {props.isMonth ? (
          <Calendar
            initialDate={formatIsoDate(props.day)}
            firstDay={1}
            hideExtraDays
            theme={CALENDAR_THEME}
            style={styles.month}
            customHeader={NoHeader}
            dayComponent={GridDay}
          />
        ) : (
          <Row gap="none" align="stretch">
            {weekDays.map(day => (
              <View key={day.getDay()} style={styles.column}>
                <GridDay date={{dateString: formatIsoDate(day)}} />
              </View>
            ))}
          </Row>
        )}
      </Column>
    </GridContext>
  );
}

const styles = StyleSheet.create({
  grid: {marginHorizontal: -spacing.xs},
  wideGrid: {marginHorizontal: -spacing.md},
  column: {flex: 1},
  month: {paddingLeft: 0, paddingRight: 0},
});
