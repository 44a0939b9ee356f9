import {type ReactElement, useMemo} from 'react';
import {Column, Row, Text} from '../../components';
import {LineChart} from '../../components/charts';
import {useUnits} from '../../hooks/useUnits';
import type {Ride, RideStreams} from '../../services/rides.api';
import {formatNumber} from '../../utils/format';
import type {StreamAxis} from './streamAxis';
import {getStreamUnit, STREAM_DESCRIPTIONS, type StreamName} from './streams';

/** A heading that wraps until the first touch would move the chart under the finger. */
const MAX_FONT_SCALE = 1.1;

interface StreamChartProps {
  name: StreamName;
  ride: Ride;
  streams: RideStreams;
  axis: StreamAxis;
  cursorIndex: number | null;
  onCursorChange: (index: number) => void;
}

export function StreamChart({
  name,
  ride,
  streams,
  axis,
  cursorIndex,
  onCursorChange,
}: StreamChartProps): ReactElement {
  const {title, color, fractionDigits, figures} = STREAM_DESCRIPTIONS[name];
  const {symbol, size} = getStreamUnit(name, useUnits());
  const values = streams[name];
  const series = useMemo(
    () => [
      {
        values: values.map(value => value && value / size),
        color,
        isFilled: true,
        strokeWidth: 1.5,
      },
    ],
    [values, size, color],
  );
  const formatValue = (value: number | null | undefined): string =>
    formatNumber(value && value / size, fractionDigits);
  const heading = name === 'powerW' ? `${title} · ${ride.powerSource}` : title;
  const summary = Object.entries(figures)
    .map(([label, field]) => `${label} ${formatValue(ride[field])}`)
    .join(' · ');
  return (
    <Column gap="xs">
      <Row justify="space-between" gap="sm">
        <Text
          role="heading"
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {heading}
        </Text>
        <Column isFlexible>
          {cursorIndex === null ? (
            <Text
              variant="caption"
              color="textMuted"
              align="right"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {summary} {symbol}
            </Text>
          ) : (
            <Text
              variant="bodyStrong"
              align="right"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatValue(values[cursorIndex])} {symbol}
            </Text>
          )}
        </Column>
      </Row>
      <LineChart
        {...axis}
        accessibilityLabel={`${title} chart: ${summary} ${symbol}`}
        height={108}
        series={series}
        formatY={formatNumber}
        cursorIndex={cursorIndex}
        onCursorChange={onCursorChange}
      />
    </Column>
  );
}
