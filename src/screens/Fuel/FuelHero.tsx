import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Column,
  Icon,
  RingHero,
  SkeletonLines,
  Text,
  Touchable,
} from '../../components';
import type {FuelTarget} from '../../services/fuel.api';
import type {Macros} from '../../services/macros';
import {dataColors, sizes, spacing} from '../../theme';
import {formatNumber, MISSING_VALUE} from '../../utils/format';
import {useDateLimits} from './dates';
import {NutrientBars} from './NutrientBars';
import {MACRONUTRIENTS} from './nutrients';
import {TargetSheet} from './TargetSheet';

function summarizeTarget({kcal, completedKj, plannedKj}: FuelTarget): string {
  const workKcal = completedKj + plannedKj;
  return workKcal === 0
    ? `Rest-day target: ${formatNumber(kcal)} kcal`
    : `Target: ${formatNumber(kcal)} kcal, with ${formatNumber(workKcal)} for riding`;
}

/** Has the shape of `FuelHero`, so that the page does not jump once the day has loaded. */
export function FuelHeroSkeleton(): ReactElement {
  return (
    <RingHero
      ring={{value: MISSING_VALUE, label: 'kcal', fraction: 0}}
      leftStat={{label: 'Eaten', value: MISSING_VALUE}}
      rightStat={{label: 'Ride work', value: MISSING_VALUE}}>
      <Column accessible role="progressbar" aria-label="Loading">
        <SkeletonLines />
        <SkeletonLines />
      </Column>
    </RingHero>
  );
}

/** Energy is a target to reach, never a budget that can be overspent. */
export function FuelHero({
  eaten,
  target,
}: {
  eaten: Macros;
  target: FuelTarget;
}): ReactElement {
  const [isExplaining, setIsExplaining] = useState(false);
  const isPast = target.date < useDateLimits().today;
  const remainingKcal = Math.round(target.kcal - eaten.kcal);
  const isOnlyPlanned = target.completedKj === 0 && target.plannedKj > 0;
  const ringContent =
    remainingKcal > 0
      ? {
          value: formatNumber(remainingKcal),
          label: isPast ? 'kcal short' : 'kcal to go',
        }
      : {
          value: formatNumber(target.kcal),
          label: 'kcal reached',
          color: dataColors.green,
        };
  return (
    <RingHero
      ring={{
        ...ringContent,
        fraction: eaten.kcal / target.kcal,
        onPress: () => setIsExplaining(true),
      }}
      leftStat={{label: 'Eaten', value: formatNumber(eaten.kcal)}}
      rightStat={{
        label: isOnlyPlanned ? 'Planned' : 'Ride work',
        value: formatNumber(
          isOnlyPlanned ? target.plannedKj : target.completedKj,
        ),
        unit: 'kJ',
      }}>
      <NutrientBars nutrients={MACRONUTRIENTS} eaten={eaten} target={target} />
      <Touchable
        aria-label="Why this target?"
        onPress={() => setIsExplaining(true)}
        style={styles.summary}>
        <Text variant="caption" color="textMuted" style={styles.summaryText}>
          {summarizeTarget(target)}
        </Text>
        <Text variant="captionStrong" color="primary">
          Why?
        </Text>
        <Icon name="information-outline" size={18} color="primary" />
      </Touchable>
      <TargetSheet
        isVisible={isExplaining}
        target={target}
        onClose={() => setIsExplaining(false)}
      />
    </RingHero>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  summaryText: {flex: 1},
});
