import type {ReactElement, ReactNode} from 'react';
import {Column, RingHero, Text} from '../../components';
import {MISSING_VALUE} from '../../utils/format';

export function ReadinessHero({children}: {children: ReactNode}): ReactElement {
  return (
    <RingHero
      ring={{
        value: 'Pair',
        label: 'ring',
        fraction: 0,
        accessibilityLabel: 'Readiness: Pair ring',
        term: 'readiness',
      }}
      leftStat={{
        label: 'Sleep score',
        value: MISSING_VALUE,
        term: 'sleepScore',
      }}
      rightStat={{label: 'HRV', value: MISSING_VALUE, term: 'hrv'}}>
      <Column gap="none">
        <Text variant="heading" align="center">
          See how recovered you are
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          Wear a ring overnight for readiness, sleep and HRV. Everything else
          works without one.
        </Text>
      </Column>
      {children}
    </RingHero>
  );
}
