import {parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {formatDay} from '../utils/format';
import {DatePicker} from './DatePicker';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

interface DateFieldProps {
  label: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

/** A row that shows a date and opens a picker for it. */
export function DateField({
  label,
  onChange,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-blank-outline"
        title={label}
        subtitle={formatDay(parseISO(pickerProps.value))}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <DatePicker
          {...pickerProps}
          onChange={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      </Sheet>
    </>
  );
}
