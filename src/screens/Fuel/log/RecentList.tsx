import type {ReactElement} from 'react';
import {Card, EmptyState, QueryView} from '../../../components';
import {usePreferences} from '../../../hooks/usePreferences';
import {useRecents} from '../../../services/meals.api';
import {formatMealTitle} from '../../../services/uploads/mealItems';
import {sortByMealtime} from '../usualMeals';
import {convertMealItem} from './draftItem';
import {type AddItems, FoodRow} from './FoodRow';

const VISIBLE_MEAL_COUNT = 5;

export function RecentList({onAdd}: {onAdd: AddItems}): ReactElement {
  const {foodUnit} = usePreferences();
  return (
    <QueryView query={useRecents()}>
      {({meals, foods}) => {
        if (foods.length === 0) {
          return (
            <EmptyState
              icon="history"
              title="Your usuals will be here"
              message="Search for a food above. Next time, it’s one tap away."
            />
          );
        }
        const usualMeals = sortByMealtime(meals, new Date())
          .filter(meal => meal.items.length > 1)
          .slice(0, VISIBLE_MEAL_COUNT);
        return (
          <>
            {usualMeals.length > 0 && (
              <Card title="Usual meals">
                {usualMeals.map(meal => (
                  <FoodRow
                    key={meal.id}
                    title={formatMealTitle(meal)}
                    items={meal.items.map(item =>
                      convertMealItem(item, foodUnit),
                    )}
                    onAdd={onAdd}
                  />
                ))}
              </Card>
            )}
            <Card title="Recent foods">
              {foods.map(food => (
                <FoodRow
                  key={food.name}
                  title={food.name}
                  items={[convertMealItem(food, foodUnit)]}
                  onAdd={onAdd}
                />
              ))}
            </Card>
          </>
        );
      }}
    </QueryView>
  );
}
