import {type ReactElement, useMemo, useState} from 'react';
import {Card} from '../../components';
import {LineChart} from '../../components/charts';
import type {Recovery} from '../../services/recovery.api';
import {dataColors} from '../../theme';
import {formatNumber} from '../../utils/format';
import {formatClockTime, getClockTicks} from './sleepTime';

interface HeartRateCardProps {
  samples: Recovery['heartRate'];
  timezone: string;
}

/** The cursor starts on the lowest sample. */
export function HeartRateCard({
  samples,
  timezone,
}: HeartRateCardProps): ReactElement {
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const {timesMs, values, series} = useMemo(() => {
    const bpmValues = samples.map(({value}) => value);
    return {
      timesMs: samples.map(({ts}) => Date.parse(ts)),
      values: bpmValues,
      series: [{values: bpmValues, color: dataColors.red, isFilled: true}],
    };
  }, [samples]);
  const index = touchedIndex ?? values.indexOf(Math.min(...values));
  const prefix = touchedIndex === null ? 'Lowest ' : '';
  const formatX = (timeMs: number) => formatClockTime(timeMs, timezone);
  return (
    <Card
      title="Heart rate"
      accessory={`${prefix}${formatNumber(values[index])} bpm at ${formatX(timesMs[index] ?? 0)}`}>
      <LineChart
        accessibilityLabel="Heart rate through the night"
        height={140}
        xValues={timesMs}
        series={series}
        xTicks={getClockTicks(timesMs[0] ?? 0, timesMs.at(-1) ?? 0)}
        formatX={formatX}
        formatY={formatNumber}
        cursorIndex={index}
        onCursorChange={setTouchedIndex}
      />
    </Card>
  );
}
