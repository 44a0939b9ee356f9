import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, Card, EmptyState, QueryView, Text} from '../../../components';
import {useOwnFoods} from '../../../services/food.api';
import type {AddItems} from './FoodRow';
import {showNewFoodForm} from './navigation';
import {TableFoodRow} from './TableFoodRow';
import type {MealLogNavigation} from './types';

const MAX_ROW_COUNT = 100;

export function OwnFoodList({onAdd}: {onAdd: AddItems}): ReactElement {
  const navigation = useNavigation<MealLogNavigation>();
  const createAction = {
    label: 'Create a food',
    icon: 'plus',
    onPress: () => showNewFoodForm(navigation, {values: {}}),
  } as const;
  return (
    <QueryView query={useOwnFoods()}>
      {foods =>
        foods.length === 0 ? (
          <EmptyState
            icon="chef-hat"
            title="No foods of your own"
            message="Add your own recipes, bars and drink mixes once, then log them like any other food."
            action={createAction}
          />
        ) : (
          <Card>
            <Button {...createAction} variant="secondary" size="small" />
            {foods.slice(0, MAX_ROW_COUNT).map(food => (
              <TableFoodRow key={food.id} food={food} onAdd={onAdd} />
            ))}
            {foods.length > MAX_ROW_COUNT && (
              <Text variant="caption" color="textMuted" align="center">
                Search by name to find the rest.
              </Text>
            )}
          </Card>
        )
      }
    </QueryView>
  );
}
