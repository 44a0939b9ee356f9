import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {getPowerZoneIndex} from '../../recording/metrics';
import {sumDurationS} from '../../recording/workout/intervals';
import type {Interval} from '../../recording/workout/types';
import {getZoneColor} from '../../theme';
import {formatCount} from '../../utils/format';

const MAX_GAP = 2;
const MIN_BAR_WIDTH = 1.5;
const CORNER_RADIUS = 4;
/** Bars start here instead of at 0%, which makes their differences easier to see. */
const BASELINE_PCT_FTP = 15;
const MIN_SCALE_PCT_FTP = 100;

export function getIntervalColor({targetPctFtp}: Interval): string {
  return getZoneColor(getPowerZoneIndex(targetPctFtp, 100));
}

/** A bar for each interval: width is time, and height and colour are intensity. */
export function WorkoutProfile({
  intervals,
  height = 40,
}: {
  intervals: readonly Interval[];
  height?: number;
}): ReactElement | null {
  const [width, setWidth] = useState(0);
  if (intervals.length === 0) {
    return null;
  }
  const maxPctFtp = Math.max(...intervals.map(step => step.targetPctFtp));
  const scalePctFtp = Math.max(maxPctFtp, MIN_SCALE_PCT_FTP) - BASELINE_PCT_FTP;
  const gap = Math.min(MAX_GAP, width / intervals.length / 8);
  const widthPerS = (width + gap) / sumDurationS(intervals);
  return (
    <View
      accessible
      role="img"
      aria-label={`Profile: ${formatCount(intervals.length, 'interval')}, up to ${maxPctFtp}% of FTP`}
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={height} pointerEvents="none">
        {intervals.map((interval, index) => {
          const barWidth = Math.max(
            interval.durationS * widthPerS - gap,
            MIN_BAR_WIDTH,
          );
          const barHeight =
            (height * (interval.targetPctFtp - BASELINE_PCT_FTP)) / scalePctFtp;
          return (
            <Rect
              key={index}
              x={sumDurationS(intervals.slice(0, index)) * widthPerS}
              y={height - barHeight}
              width={barWidth}
              height={barHeight}
              rx={Math.min(CORNER_RADIUS, barWidth / 3)}
              fill={getIntervalColor(interval)}
            />
          );
        })}
      </Svg>
    </View>
  );
}
