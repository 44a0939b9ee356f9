import {addDays, parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, IconButton, Row, Sheet} from '../../components';
import {DatePicker} from '../../components/DatePicker';
import {spacing} from '../../theme';
import {formatDay, formatIsoDate} from '../../utils/format';

/** Dates are wake dates, written as in the API. */
interface NightSwitcherProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function NightSwitcher({
  date,
  today,
  onChange,
}: NightSwitcherProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const label = formatDay(parseISO(date));
  const moveByDays = (dayCount: number) =>
    onChange(formatIsoDate(addDays(parseISO(date), dayCount)));
  return (
    <Row gap="none" justify="space-between" style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous night"
        variant="header"
        size="small"
        onPress={() => moveByDays(-1)}
      />
      <Button
        icon="calendar-blank-outline"
        label={label}
        accessibilityLabel={`Choose a night, showing ${label}`}
        variant="header"
        size="small"
        onPress={() => setIsPicking(true)}
      />
      <IconButton
        icon="chevron-right"
        label="Next night"
        variant="header"
        size="small"
        isDisabled={date >= today}
        onPress={() => moveByDays(1)}
      />
      <Sheet
        isVisible={isPicking}
        title="Choose a morning"
        onClose={() => setIsPicking(false)}>
        <DatePicker
          value={date}
          maxDate={today}
          onChange={pickedDate => {
            setIsPicking(false);
            onChange(pickedDate);
          }}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({row: {marginVertical: -spacing.sm}});
