import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column} from '../../components';
import {DateField} from '../../components/DateField';
import {useToday} from '../../hooks/useToday';
import {spacing} from '../../theme';
import {formatIsoDate} from '../../utils/format';
import {createDateRangeOption, type FilterOption} from './historyFilter';

/** The limits of the chosen date option, which the rider can move to any day. */
export function DateRangeFields({
  option: {filter},
  onChange,
}: {
  option: FilterOption;
  onChange: (option: FilterOption) => void;
}): ReactElement {
  const today = formatIsoDate(useToday());
  const from = filter.from ?? today;
  const to = filter.to ?? today;
  return (
    <Column gap="sm" style={styles.fields}>
      <DateField
        label="From"
        value={from}
        maxDate={to}
        onChange={date => onChange(createDateRangeOption(date, to))}
      />
      <DateField
        label="To"
        value={to}
        minDate={from}
        onChange={date => onChange(createDateRangeOption(from, date))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({fields: {marginTop: spacing.sm}});
