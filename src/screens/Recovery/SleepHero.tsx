import type {ReactElement, ReactNode} from 'react';
import {Column, RingHero, type StatProps, Text} from '../../components';
import {useIsSmallPhone} from '../../hooks/useIsSmallPhone';
import type {SleepSession} from '../../services/recovery.api';
import {formatNumber, MISSING_VALUE} from '../../utils/format';
import type {Summary} from './readinessText';
import {formatClockRange, formatClockTime, formatMinutes} from './sleepTime';
import {StagesChart} from './StagesChart';

interface SleepHeroProps {
  sleep: SleepSession | null;
  /** Shown without `sleep`. */
  emptySummary: Summary;
  children: ReactNode;
}

function describeWakeWindow(
  sleep: SleepSession | null,
  isNarrow: boolean,
): StatProps {
  const label = isNarrow ? 'Wake by' : 'Wake window';
  if (!sleep?.wakeWindowStart || !sleep.wakeWindowEnd) {
    return {label, value: MISSING_VALUE};
  }
  const {wakeWindowStart, wakeWindowEnd, timezone} = sleep;
  const text = isNarrow
    ? formatClockTime(wakeWindowEnd, timezone)
    : formatClockRange(wakeWindowStart, wakeWindowEnd, timezone);
  // Without leading zeros, "6:05–6:35" fits beside the ring.
  return {label, value: text.replace(/0(\d:)/g, '$1')};
}

export function SleepHero({
  sleep,
  emptySummary,
  children,
}: SleepHeroProps): ReactElement {
  const isNarrow = useIsSmallPhone();
  return (
    <RingHero
      ring={{
        value: formatNumber(sleep?.score),
        label: 'Sleep score',
        fraction: (sleep?.score ?? 0) / 100,
        term: 'sleepScore',
      }}
      leftStat={{
        label: 'Asleep',
        value: sleep ? formatMinutes(sleep.asleepMinutes) : MISSING_VALUE,
      }}
      rightStat={{...describeWakeWindow(sleep, isNarrow), term: 'wakeWindow'}}>
      {sleep ? (
        <StagesChart sleep={sleep} />
      ) : (
        <Column gap="none">
          <Text variant="heading" align="center">
            {emptySummary.title}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {emptySummary.message}
          </Text>
        </Column>
      )}
      {children}
    </RingHero>
  );
}
