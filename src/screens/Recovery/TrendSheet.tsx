import {format, parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Sheet, Stat, StatGrid, Text} from '../../components';
import {LineChart} from '../../components/charts';
import {GLOSSARY} from '../../components/glossary';
import {formatDay, formatNumber} from '../../utils/format';
import type {Trend} from './trends';

const WEEK_DAY_COUNT = 7;
const LONG_TICK_INTERVAL = 14;

interface TrendSheetProps {
  trend: Trend;
  onClose: () => void;
}

export function TrendSheet({trend, onClose}: TrendSheetProps): ReactElement {
  const {label, unit, color, dates, values, normalRange, formatValue} = trend;
  const [cursorIndex, setCursorIndex] = useState(values.length - 1);
  const isWeek = values.length <= WEEK_DAY_COUNT;
  const indexes = values.map((_, index) => index);
  const knownValues = values.filter(value => value !== null);
  const mean =
    knownValues.reduce((sum, value) => sum + value, 0) / knownValues.length;
  const getDate = (index: number) => parseISO(dates[index] ?? '');

  return (
    <Sheet
      isVisible
      title={unit ? `${label} (${unit})` : label}
      onClose={onClose}>
      {knownValues.length > 0 && (
        <>
          <StatGrid>
            <Stat
              label={formatDay(getDate(cursorIndex))}
              value={formatValue(values[cursorIndex])}
            />
            <Stat
              label={`${values.length}-day avg`}
              value={formatValue(mean)}
            />
            {normalRange && (
              <Stat
                label="Your normal"
                value={formatRange(trend, normalRange)}
              />
            )}
          </StatGrid>
          <LineChart
            accessibilityLabel={`${label} over ${values.length} days`}
            height={190}
            xValues={indexes}
            series={[{values, color, strokeWidth: 2.5}]}
            band={normalRange ? {range: normalRange, color} : undefined}
            xTicks={indexes.filter(
              index =>
                isWeek ||
                (values.length - 1 - index) % LONG_TICK_INTERVAL === 0,
            )}
            formatX={index => format(getDate(index), isWeek ? 'EEE' : 'd MMM')}
            formatY={value =>
              formatNumber(value, Number.isInteger(value) ? 0 : 1)
            }
            cursorIndex={cursorIndex}
            onCursorChange={setCursorIndex}
          />
        </>
      )}
      <Text color="textMuted">{GLOSSARY[trend.term].text}</Text>
    </Sheet>
  );
}

/** "41–52", or "±0.3" for a range around 0. */
function formatRange(
  {formatValue}: Trend,
  [low, high]: [number, number],
): string {
  return low < 0
    ? formatValue(high).replace('+', '±')
    : `${formatValue(low)}–${formatValue(high)}`;
}
