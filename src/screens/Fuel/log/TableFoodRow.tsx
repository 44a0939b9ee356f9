import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconButton} from '../../../components';
import {usePreferences} from '../../../hooks/usePreferences';
import type {Food} from '../../../services/food.api';
import {convertFood, formatFoodName} from './draftItem';
import {readOwnFood} from './foodForm';
import {type AddItems, FoodRow} from './FoodRow';
import type {MealLogNavigation} from './types';

/** A row of the food table in its usual portion. The rider's own foods can be edited. */
export function TableFoodRow({
  food,
  onAdd,
}: {
  food: Food;
  onAdd: AddItems;
}): ReactElement {
  const navigation = useNavigation<MealLogNavigation>();
  const {foodUnit} = usePreferences();
  return (
    <FoodRow
      title={formatFoodName(food)}
      items={[convertFood(food, foodUnit)]}
      onAdd={onAdd}
      action={
        food.source === 'user' && (
          <IconButton
            icon="pencil-outline"
            label={`Edit ${food.name}`}
            variant="floating"
            onPress={() =>
              navigation.navigate('FoodForm', {
                foodId: food.id,
                values: readOwnFood(food, foodUnit),
              })
            }
          />
        )
      }
    />
  );
}
