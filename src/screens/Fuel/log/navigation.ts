import type {MealLogNavigation, MealLogStackParams} from './types';

type Navigation = Pick<MealLogNavigation, 'getState' | 'popTo' | 'reset'>;

/** Makes Meal review the only screen of the stack. */
export function showReview(navigation: Navigation): void {
  if (navigation.getState().routes[0]?.name === 'Review') {
    navigation.popTo('Review');
  } else {
    navigation.reset({index: 0, routes: [{name: 'Review'}]});
  }
}

/** Opens the form over Meal review, which shows the food once the form has closed. */
export function showNewFoodForm(
  navigation: Navigation,
  params: MealLogStackParams['FoodForm'],
): void {
  navigation.reset({
    index: 1,
    routes: [{name: 'Review'}, {name: 'FoodForm', params}],
  });
}
