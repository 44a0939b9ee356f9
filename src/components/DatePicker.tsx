import {format, parseISO} from 'date-fns';
import {createContext, type ReactElement, use} from 'react';
import {Calendar, type DateData} from 'react-native-calendars';
import {createStyles, radii, sizes} from '../theme';
import {IconButton} from './Button';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

/** Dates are written as in the API: "2027-01-12". */
interface DatePickerProps {
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

// A header or day component that closed over the props would remount on each render, losing a press.
const PickerContext = createContext<DatePickerProps | null>(null);

interface MonthHeaderProps {
  month: {toString(pattern: string): string};
  addMonth: (monthCount: number) => void;
}

function MonthHeader({month, addMonth}: MonthHeaderProps): ReactElement {
  const styles = useStyles();
  const {minDate, maxDate} = use(PickerContext)!;
  const isoMonth = month.toString('yyyy-MM');
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          variant="plain"
          isDisabled={minDate !== undefined && isoMonth <= minDate.slice(0, 7)}
          onPress={() => addMonth(-1)}
        />
        <Text variant="bodyStrong">{month.toString('MMMM yyyy')}</Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          variant="plain"
          isDisabled={maxDate !== undefined && isoMonth >= maxDate.slice(0, 7)}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {WEEKDAY_NAMES.map(name => (
          <Text
            key={name}
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.weekday}>
            {name}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function Day({date}: {date?: DateData}): ReactElement | undefined {
  const styles = useStyles();
  const {value, minDate, maxDate, onChange} = use(PickerContext)!;
  return (
    date && (
      <Touchable
        role="radio"
        aria-label={format(parseISO(date.dateString), 'd MMMM yyyy')}
        aria-checked={date.dateString === value}
        disabled={
          (minDate !== undefined && date.dateString < minDate) ||
          (maxDate !== undefined && date.dateString > maxDate)
        }
        onPress={() => onChange(date.dateString)}
        style={[styles.day, date.dateString === value && styles.selectedDay]}>
        <Text color={date.dateString === value ? 'onPrimary' : 'text'}>
          {date.day}
        </Text>
      </Touchable>
    )
  );
}

/** Belongs in a `Sheet`, because a `Card` on a 320-point phone is narrower than a week. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <PickerContext value={props}>
      <Calendar
        initialDate={props.value}
        firstDay={1}
        hideExtraDays
        theme={CALENDAR_THEME}
        style={styles.calendar}
        customHeader={MonthHeader}
        dayComponent={Day}
      />
    </PickerContext>
  );
}

const useStyles = createStyles(({colors}) => ({
  // On a narrow phone, the seven columns extend into the padding of the sheet.
  calendar: {
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAY_NAMES.length * sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: 0,
  },
  weekday: {flex: 1},
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedDay: {backgroundColor: colors.primary},
}));
