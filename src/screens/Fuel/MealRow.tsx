import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Column,
  IconDisc,
  type IconName,
  Text,
  Touchable,
} from '../../components';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import type {Meal} from '../../services/mealCache';
import {formatMealTitle} from '../../services/uploads/mealItems';
import {sizes, spacing} from '../../theme';
import {MealPhoto} from './MealPhoto';

function getMealtimeIcon(meal: Meal): IconName {
  const hour = new Date(meal.ts).getHours();
  if (hour < 11) {
    return 'coffee-outline';
  }
  return hour < 17 ? 'bowl-mix-outline' : 'silverware-fork-knife';
}

interface MealRowProps {
  meal: Meal;
  subtitle: string;
  accessory: ReactNode;
  onPress: () => void;
}

export function MealRow({
  meal,
  subtitle,
  accessory,
  onPress,
}: MealRowProps): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {meal.photoRef ? (
        <MealPhoto mediaId={meal.photoRef} size={sizes.touchTarget} />
      ) : (
        !isNarrowLayout && <IconDisc name={getMealtimeIcon(meal)} />
      )}
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {formatMealTitle(meal)}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Column>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
