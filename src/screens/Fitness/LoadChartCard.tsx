import {parseISO} from 'date-fns';
import {type ReactElement, useMemo, useState} from 'react';
import {Card, Column} from '../../components';
import {type Domain, Legend, LineChart} from '../../components/charts';
import type {TrainingLoad} from '../../services/training.api';
import {dataColors} from '../../theme';
import {formatDay, formatNumber, formatSigned} from '../../utils/format';
import {createDateFormatter, createLoadSeries, LOAD_COLORS} from './loadSeries';
import {LoadStats} from './LoadStats';

const HOLE_TSB = -30;
const BUILDING_BAND = {
  range: [HOLE_TSB, -10] as Domain,
  color: dataColors.green,
};
const TICK_FRACTIONS = [0.05, 0.35, 0.65, 0.95];

function createChartData(days: TrainingLoad['items']) {
  return {
    axis: {
      xValues: days.map((_, index) => index),
      xTicks: [
        ...new Set(
          TICK_FRACTIONS.map(fraction =>
            Math.round(fraction * (days.length - 1)),
          ),
        ),
      ],
      formatX: createDateFormatter(days.map(day => day.date)),
    },
    loadDomain: [
      0,
      Math.max(10, ...days.map(day => Math.max(day.atl, day.ctl))),
    ] as Domain,
    loadSeries: createLoadSeries(days),
    formSeries: [
      {
        values: days.map(day => day.tsb),
        color: LOAD_COLORS.tsb,
        strokeWidth: 1.5,
      },
    ],
  };
}

export function LoadChartCard({
  days,
}: {
  days: TrainingLoad['items'];
}): ReactElement | null {
  const [cursorDate, setCursorDate] = useState<string | null>(null);
  const {axis, loadDomain, loadSeries, formSeries} = useMemo(
    () => createChartData(days),
    [days],
  );
  const day = days.find(({date}) => date === cursorDate) ?? days.at(-1);
  if (!day) {
    return null;
  }
  const cursor = {
    cursorIndex: days.indexOf(day),
    onCursorChange: (index: number) => setCursorDate(days[index]?.date ?? null),
  };
  return (
    <Card
      title={formatDay(parseISO(day.date))}
      accessory={day.tss > 0 ? `${formatNumber(day.tss)} TSS` : 'No ride'}>
      <LoadStats day={day} />
      <Column gap="xs">
        <Legend
          items={[
            {label: 'Fitness', color: LOAD_COLORS.ctl},
            {label: 'Fatigue', color: LOAD_COLORS.atl},
          ]}
        />
        <LineChart
          {...axis}
          {...cursor}
          accessibilityLabel="Fitness and fatigue by day"
          height={170}
          series={loadSeries}
          yDomain={loadDomain}
          formatY={formatNumber}
        />
      </Column>
      <Column gap="xs">
        <Legend
          items={[
            {label: 'Form', color: LOAD_COLORS.tsb},
            {label: 'Building range, −10 to −30', color: BUILDING_BAND.color},
          ]}
        />
        <LineChart
          {...axis}
          {...cursor}
          accessibilityLabel="Form by day"
          height={124}
          series={formSeries}
          band={BUILDING_BAND}
          formatY={formatSigned}
        />
      </Column>
    </Card>
  );
}
