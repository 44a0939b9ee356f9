import {useNavigation} from '@react-navigation/native';
import {parseISO} from 'date-fns';
import {type ReactElement, useMemo, useState} from 'react';
import {
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  Row,
  Text,
} from '../../components';
import {type Domain, Legend, LineChart} from '../../components/charts';
import type {PowerCurve} from '../../services/training.api';
import {dataColors} from '../../theme';
import {formatDay, formatDuration, formatNumber} from '../../utils/format';

type CurvePoint = PowerCurve['items'][number];

const INITIAL_DURATION_S = 300;
const TICK_DURATIONS_S = [5, 60, 600, 3600];
const RECENT = {label: '90 days', color: dataColors.purple};
const ALL_TIME = {label: 'All time', color: dataColors.grey};

function EffortRow({
  title,
  effort,
}: {
  title: string;
  effort: CurvePoint['recent'];
}): ReactElement {
  const navigation = useNavigation();
  if (!effort) {
    return <ListRow title={title} subtitle="No effort this long" />;
  }
  return (
    <ListRow
      title={`${title} · ${effort.source}`}
      subtitle={`${formatDay(parseISO(effort.date))} · ${effort.rideTitle}`}
      onPress={() =>
        navigation.navigate('RideSummary', {rideId: effort.rideId})
      }
      accessory={
        <Row gap="none">
          <Text variant="heading">{formatNumber(effort.powerW)} W</Text>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
      }
    />
  );
}

/** The x values are logarithms of the durations. */
function createChartData(points: CurvePoint[]) {
  const longestS = points.at(-1)?.durationS ?? 0;
  return {
    xValues: points.map(point => Math.log(point.durationS)),
    xTicks: TICK_DURATIONS_S.filter(durationS => durationS <= longestS).map(
      Math.log,
    ),
    yDomain: [
      0,
      Math.max(
        1,
        ...points.flatMap(point => [
          point.allTime.powerW,
          point.recent?.powerW ?? 0,
        ]),
      ),
    ] as Domain,
    series: [
      {
        values: points.map(point => point.allTime.powerW),
        color: ALL_TIME.color,
        isDashed: true,
      },
      {
        values: points.map(point => point.recent?.powerW ?? null),
        color: RECENT.color,
        isFilled: true,
      },
    ],
  };
}

export function PowerCurveCard({
  points,
}: {
  points: CurvePoint[];
}): ReactElement | null {
  const [cursorDurationS, setCursorDurationS] = useState<number | undefined>(
    INITIAL_DURATION_S,
  );
  const chartData = useMemo(() => createChartData(points), [points]);
  const point =
    points.find(({durationS}) => durationS === cursorDurationS) ??
    points.at(-1);
  if (!point) {
    return null;
  }
  return (
    <Card
      title="Power curve"
      accessory={`Best ${formatDuration(point.durationS)}`}>
      <Column gap="xs">
        <Legend items={[RECENT, ALL_TIME]} />
        <LineChart
          {...chartData}
          accessibilityLabel="Best power by duration"
          height={180}
          formatX={x => formatDuration(Math.round(Math.exp(x)))}
          formatY={powerW => `${formatNumber(powerW)} W`}
          cursorIndex={points.indexOf(point)}
          onCursorChange={index => setCursorDurationS(points[index]?.durationS)}
        />
      </Column>
      {point.recent?.rideId !== point.allTime.rideId && (
        <>
          <EffortRow title={RECENT.label} effort={point.recent} />
          <Divider />
        </>
      )}
      <EffortRow title={ALL_TIME.label} effort={point.allTime} />
    </Card>
  );
}
