import type {ReactElement} from 'react';
import {Card, Icon} from '../../components';
import {sumMacros} from '../../services/macros';
import type {MealItem} from '../../services/mealCache';
import {useRecents} from '../../services/meals.api';
import {formatNumber} from '../../utils/format';
import {MealRow} from './MealRow';
import {sortByMealtime} from './usualMeals';

const VISIBLE_MEAL_COUNT = 3;

export function UsualMealsCard({
  onSelect,
}: {
  onSelect: (items: MealItem[]) => void;
}): ReactElement | null {
  const {data: recents} = useRecents();
  if (!recents?.meals.length) {
    return null;
  }
  return (
    <Card title="Log again">
      {sortByMealtime(recents.meals, new Date())
        .slice(0, VISIBLE_MEAL_COUNT)
        .map(meal => {
          const {kcal, carbG} = sumMacros(meal.items);
          return (
            <MealRow
              key={meal.id}
              meal={meal}
              subtitle={`${formatNumber(kcal)} kcal · ${formatNumber(carbG)} g carbs`}
              accessory={<Icon name="plus-circle-outline" color="primary" />}
              onPress={() => onSelect(meal.items)}
            />
          );
        })}
    </Card>
  );
}
