import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {G, Line, Rect} from 'react-native-svg';
import {Column, Row, Text} from '../../components';
import {ChartFrame} from '../../components/charts';
import type {SleepSession} from '../../services/recovery.api';
import {dataColors, radii, spacing, useTheme} from '../../theme';
import {
  formatClockRange,
  formatClockTime,
  formatMinutes,
  getClockTicks,
} from './sleepTime';

const BAR_HEIGHT = 22;
const MIN_BAR_WIDTH = 2.5;
const DIMMED_OPACITY = 0.35;

/** From the top row to the bottom row; `y` is the middle of the row. */
const STAGES = [
  {stage: 'awake', label: 'Awake', color: dataColors.orange, y: 3.5},
  {stage: 'rem', label: 'REM', color: dataColors.cyan, y: 2.5},
  {stage: 'light', label: 'Light', color: dataColors.blue, y: 1.5},
  {stage: 'deep', label: 'Deep', color: dataColors.indigo, y: 0.5},
] as const;

/** The frame sizes its margin by character count, for digits, which are narrower than letters. */
function formatStageLabel(y: number): string {
  return ` ${STAGES.find(stage => stage.y === y)?.label}`;
}

/** Joins neighbours of one stage. A segment of unknown stage leaves a gap. */
function layOutBars({start, segments}: SleepSession) {
  const bars: ((typeof STAGES)[number] & {startMs: number; endMs: number})[] =
    [];
  let endMs = Date.parse(start);
  for (const {stage, minutes} of segments) {
    const startMs = endMs;
    endMs += minutes * 60_000;
    const row = STAGES.find(each => each.stage === stage);
    const previous = bars.at(-1);
    if (previous?.stage === stage && previous.endMs === startMs) {
      previous.endMs = endMs;
    } else if (row) {
      bars.push({...row, startMs, endMs});
    }
  }
  return bars;
}

function StageTotals({stages}: SleepSession): ReactElement {
  return (
    <Row gap="xs" justify="space-between">
      {STAGES.map(({stage, label, color}) => (
        <Column
          key={stage}
          accessible
          role="group"
          aria-label={`${label}: ${formatMinutes(stages[stage])}`}
          gap="none"
          style={styles.total}>
          <Row gap="xs">
            <View style={[styles.swatch, {backgroundColor: color}]} />
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Row>
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}>
            {formatMinutes(stages[stage])}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function StagesChart({sleep}: {sleep: SleepSession}): ReactElement {
  const {colors} = useTheme();
  const [cursorMs, setCursorMs] = useState<number | null>(null);
  const bars = layOutBars(sleep);
  const [startMs, endMs] = [Date.parse(sleep.start), Date.parse(sleep.end)];
  const selectedBar = bars.find(
    bar =>
      cursorMs !== null && cursorMs >= bar.startMs && cursorMs <= bar.endMs,
  );
  const period = selectedBar ?? {startMs, endMs};
  const range = formatClockRange(period.startMs, period.endMs, sleep.timezone);

  return (
    <>
      <Row gap="none" justify="space-between" style={styles.caption}>
        <Text variant="bodyStrong">
          {selectedBar?.label ?? 'In bed'}{' '}
          {formatMinutes((period.endMs - period.startMs) / 60_000)}
        </Text>
        <Text variant="caption" color="textMuted">
          {selectedBar
            ? range
            : `${Math.round(sleep.efficiency * 100)}% of it asleep`}
        </Text>
      </Row>
      <ChartFrame
        accessibilityLabel={`Sleep stages, ${formatClockRange(startMs, endMs, sleep.timezone)}`}
        height={164}
        xDomain={[startMs, endMs]}
        yDomain={[0, STAGES.length]}
        xTicks={getClockTicks(startMs, endMs)}
        yTicks={STAGES.map(({y}) => y)}
        formatX={timeMs => formatClockTime(timeMs, sleep.timezone)}
        formatY={formatStageLabel}
        cursorStops={bars.map(bar => (bar.startMs + bar.endMs) / 2)}
        cursorIndex={selectedBar ? bars.indexOf(selectedBar) : null}
        describeCursor={index => `${bars[index]!.label}, ${range}`}
        onTouchX={setCursorMs}>
        {({xScale, yScale}) => (
          <G>
            {bars.map((bar, index) => {
              const next = bars[index + 1];
              return (
                next?.startMs === bar.endMs && (
                  <Line
                    key={bar.startMs}
                    x1={xScale(bar.endMs)}
                    x2={xScale(bar.endMs)}
                    y1={yScale(bar.y)}
                    y2={yScale(next.y)}
                    stroke={colors.textMuted}
                    opacity={DIMMED_OPACITY}
                  />
                )
              );
            })}
            {bars.map(bar => {
              const width = Math.max(
                MIN_BAR_WIDTH,
                xScale(bar.endMs) - xScale(bar.startMs) + 1,
              );
              return (
                <Rect
                  key={bar.startMs}
                  x={xScale(bar.startMs) - 0.5}
                  y={yScale(bar.y) - BAR_HEIGHT / 2}
                  width={width}
                  height={BAR_HEIGHT}
                  rx={Math.min(5, width / 2)}
                  fill={bar.color}
                  opacity={
                    selectedBar && selectedBar !== bar ? DIMMED_OPACITY : 1
                  }
                />
              );
            })}
          </G>
        )}
      </ChartFrame>
      <StageTotals {...sleep} />
    </>
  );
}

const styles = StyleSheet.create({
  caption: {flexWrap: 'wrap', columnGap: spacing.md},
  total: {flexShrink: 1},
  swatch: {width: 8, height: 8, borderRadius: radii.pill},
});
