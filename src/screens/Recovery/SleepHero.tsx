import type {ReactElement, ReactNode} from 'react';
import {Column, RingHero, Text} from '../../components';
import type {SleepSession} from '../../services/recovery.api';
import {formatNumber, MISSING_VALUE} from '../../utils/format';
import type {Summary} from './readinessText';
import {formatClockRange, formatMinutes} from './sleepTime';
import {StagesChart} from './StagesChart';

interface SleepHeroProps {
  sleep: SleepSession | null;
  /** Shown without `sleep`. */
  emptySummary: Summary;
  children: ReactNode;
}

/** "6:05–6:35" fits beside the ring. */
function removeLeadingZeros(clockRange: string): string {
  return clockRange.replace(/0(\d:)/g, '$1');
}

export function SleepHero({
  sleep,
  emptySummary,
  children,
}: SleepHeroProps): ReactElement {
  const {wakeWindowStart, wakeWindowEnd, timezone = ''} = sleep ?? {};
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
      rightStat={{
        label: 'Wake window',
        value:
          wakeWindowStart && wakeWindowEnd
            ? removeLeadingZeros(
                formatClockRange(wakeWindowStart, wakeWindowEnd, timezone),
              )
            : MISSING_VALUE,
        term: 'wakeWindow',
      }}>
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
