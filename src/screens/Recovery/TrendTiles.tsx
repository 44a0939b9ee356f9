import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  Column,
  Divider,
  Row,
  SegmentedControl,
  Text,
} from '../../components';
import {Sparkline} from '../../components/charts';
import {useUnits} from '../../hooks/useUnits';
import type {Recovery} from '../../services/recovery.api';
import {spacing} from '../../theme';
import {useUserDevices} from '../Devices/useDevices';
import {createTrends, type Trend} from './trends';
import {TrendSheet} from './TrendSheet';

const CHART_HEIGHT = 40;
const PERIODS = [
  {value: 7, label: '7 days'},
  {value: 42, label: '42 days'},
];

function TrendTile({
  trend,
  onPress,
}: {
  trend: Trend;
  onPress: () => void;
}): ReactElement {
  const {label, color, values, normalRange, status} = trend;
  const value = values.at(-1) ?? null;
  const firstIndex = values.findIndex(each => each !== null);
  const unit = value !== null && trend.unit ? ` ${trend.unit}` : '';
  return (
    <Card
      accessibilityLabel={`${label}: ${trend.formatValue(value)}${unit}, ${status.text}`}
      onPress={onPress}
      style={styles.tile}>
      <Column gap="none">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="figure">
          {trend.formatValue(value)}
          <Text variant="caption" color="textMuted">
            {unit}
          </Text>
        </Text>
      </Column>
      {firstIndex === -1 || firstIndex === values.length - 1 ? (
        <Column justify="center" style={styles.chart}>
          <Divider />
        </Column>
      ) : (
        <Sparkline
          height={CHART_HEIGHT}
          series={[{values: values.slice(firstIndex), color}]}
          band={normalRange ? {range: normalRange, color} : undefined}
        />
      )}
      <Text
        variant={status.isConcern ? 'captionStrong' : 'caption'}
        color={status.isConcern ? 'warning' : 'textMuted'}>
        {status.text}
      </Text>
    </Card>
  );
}

interface TrendTilesProps {
  recovery: Recovery;
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

export function TrendTiles({
  recovery,
  dayCount,
  onDayCountChange,
}: TrendTilesProps): ReactElement {
  const units = useUnits();
  const capabilities = useUserDevices().ring?.capabilities;
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const trends = createTrends(recovery, {dayCount, units, capabilities});
  const openTrend = trends.find(({label}) => label === openLabel);
  return (
    <>
      <SegmentedControl
        label="Trend period"
        options={PERIODS}
        value={dayCount}
        onChange={onDayCountChange}
        isOnPage
      />
      <Row align="stretch" style={styles.grid}>
        {trends.map(trend => (
          <TrendTile
            key={trend.label}
            trend={trend}
            onPress={() => setOpenLabel(trend.label)}
          />
        ))}
      </Row>
      {openTrend && (
        <TrendSheet trend={openTrend} onClose={() => setOpenLabel(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT},
  grid: {flexWrap: 'wrap'},
  tile: {flexGrow: 1, flexBasis: '40%', gap: spacing.sm},
});
