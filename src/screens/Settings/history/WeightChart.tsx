import {differenceInCalendarDays, format, parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Card} from '../../../components';
import {LineChart} from '../../../components/charts';
import {useUnits} from '../../../hooks/useUnits';
import {useHistory} from '../../../services/users.api';
import {dataColors} from '../../../theme';
import {formatDay, formatNumber, formatQuantity} from '../../../utils/format';
import {convertToDisplay, getDisplayUnit} from '../../../utils/units';

/** Over a longer period, the axis shows months instead of days. */
const MAX_DAY_AXIS_DAY_COUNT = 180;

/** The weight over time. It is absent until there are two entries. */
export function WeightChart(): ReactElement | null {
  const units = useUnits();
  const entries = [...(useHistory('weight').data ?? [])].reverse();
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  if (entries.length < 2) {
    return null;
  }
  const timesMs = entries.map(({date}) => parseISO(date).getTime());
  const startMs = Math.min(...timesMs);
  const endMs = Math.max(...timesMs);
  const axisPattern =
    differenceInCalendarDays(endMs, startMs) > MAX_DAY_AXIS_DAY_COUNT
      ? 'MMM yyyy'
      : 'd MMM';
  const selected = entries[cursorIndex ?? -1];
  return (
    <Card
      title={`Trend (${getDisplayUnit('weight', units).symbol})`}
      accessory={
        selected &&
        `${formatQuantity(selected.value, 'weight', units)} · ${formatDay(parseISO(selected.date))}`
      }>
      <LineChart
        accessibilityLabel="Weight over time"
        height={140}
        xValues={timesMs}
        series={[
          {
            values: entries.map(({value}) =>
              convertToDisplay(value, 'weight', units),
            ),
            color: dataColors.blue,
            strokeWidth: 2.5,
          },
        ]}
        xTicks={[startMs, endMs]}
        formatX={timeMs => format(timeMs, axisPattern)}
        formatY={value => formatNumber(value, Number.isInteger(value) ? 0 : 1)}
        cursorIndex={cursorIndex}
        onCursorChange={setCursorIndex}
      />
    </Card>
  );
}
