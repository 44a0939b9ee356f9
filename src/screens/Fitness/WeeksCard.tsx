import {parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Card, SegmentedControl, Stat, StatGrid} from '../../components';
import {BarChart} from '../../components/charts';
import type {TrainingWeek} from '../../services/training.api';
import {dataColors} from '../../theme';
import {formatCount, formatDuration, formatNumber} from '../../utils/format';
import {formatWeek} from '../../utils/formatWeek';
import {createDateFormatter} from './loadSeries';

const MEASURES = {
  tss: {title: 'Training stress', color: dataColors.indigo, fractionDigits: 0},
  z2Min: {
    title: 'Minutes in zone 2',
    color: dataColors.blue,
    fractionDigits: 0,
  },
  wattsPerKg: {
    title: 'FTP per kilogram',
    color: dataColors.green,
    fractionDigits: 1,
  },
};
const MEASURE_OPTIONS = [
  {value: 'tss', label: 'TSS'},
  {value: 'z2Min', label: 'Zone 2'},
  {value: 'wattsPerKg', label: 'W/kg'},
] as const;

export function WeeksCard({
  weeks,
}: {
  weeks: TrainingWeek[];
}): ReactElement | null {
  const [measure, setMeasure] = useState<keyof typeof MEASURES>('tss');
  const [cursorWeekStart, setCursorWeekStart] = useState<string | null>(null);
  const cursorWeek = weeks.find(({weekStart}) => weekStart === cursorWeekStart);
  const week = cursorWeek ?? weeks.at(-1);
  if (!week) {
    return null;
  }
  const {title, color, fractionDigits} = MEASURES[measure];
  return (
    <Card
      title={formatWeek(parseISO(week.weekStart))}
      accessory={`${formatCount(week.rideCount, 'ride')} · ${formatDuration(week.durationS)}`}>
      <StatGrid>
        <Stat label="Stress · TSS" term="tss" value={formatNumber(week.tss)} />
        <Stat
          label="Zone 2"
          term="zone2"
          value={formatNumber(week.z2Min)}
          unit="min"
        />
        <Stat
          label="FTP per kilo"
          term="wattsPerKg"
          value={formatNumber(week.wattsPerKg, 1)}
          unit="W/kg"
        />
      </StatGrid>
      <BarChart
        accessibilityLabel={`${title} by week`}
        height={140}
        bars={weeks.map(item => ({value: item[measure] ?? 0, color}))}
        formatX={createDateFormatter(weeks.map(item => item.weekStart))}
        formatY={value => formatNumber(value, fractionDigits)}
        cursorIndex={cursorWeek ? weeks.indexOf(cursorWeek) : null}
        onCursorChange={index =>
          setCursorWeekStart(weeks[index]?.weekStart ?? null)
        }
      />
      <SegmentedControl
        label="Weekly figure"
        options={MEASURE_OPTIONS}
        value={measure}
        onChange={setMeasure}
      />
    </Card>
  );
}
