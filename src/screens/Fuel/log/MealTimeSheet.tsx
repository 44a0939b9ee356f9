import {type ReactElement, useState} from 'react';
import {Button, Sheet, TextField} from '../../../components';
import {DatePicker} from '../../../components/DatePicker';
import {formatTime} from '../../../utils/format';
import {useDateLimits} from '../dates';
import {getTimeFields, parseTime} from './draft';
import {useMealLog} from './MealLogContext';

export function MealTimeSheet({onClose}: {onClose: () => void}): ReactElement {
  const {draft, changeDraft} = useMealLog();
  const {lastDate} = useDateLimits();
  const [date, setDate] = useState(draft.localDate);
  const [timeText, setTimeText] = useState(formatTime(new Date(draft.ts)));
  const [error, setError] = useState<string>();

  function applyTime(): void {
    const time = parseTime(timeText);
    if (time === null) {
      setError('Enter a 24-hour time, like 0730 or 19:45.');
      return;
    }
    changeDraft(getTimeFields(date, time.hours, time.minutes));
    onClose();
  }

  return (
    <Sheet isVisible title="When did you eat?" onClose={onClose}>
      <TextField
        label="Time"
        icon="clock-outline"
        keyboardType="number-pad"
        maxLength={5}
        selectTextOnFocus
        value={timeText}
        error={error}
        onChangeText={setTimeText}
      />
      <DatePicker value={date} maxDate={lastDate} onChange={setDate} />
      <Button label="Done" onPress={applyTime} />
    </Sheet>
  );
}
