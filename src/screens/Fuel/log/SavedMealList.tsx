import {type ReactElement, useState} from 'react';
import {
  Card,
  ConfirmSheet,
  EmptyState,
  IconButton,
  QueryView,
} from '../../../components';
import {usePreferences} from '../../../hooks/usePreferences';
import {getErrorText} from '../../../services/apiError';
import {
  type SavedMeal,
  useDeleteSavedMeal,
  useSavedMeals,
} from '../../../services/meals.api';
import {convertMealItem} from './draftItem';
import {type AddItems, FoodRow} from './FoodRow';

function DeleteSheet({
  meal,
  onClose,
}: {
  meal: SavedMeal;
  onClose: () => void;
}): ReactElement {
  const {mutate, isPending, error} = useDeleteSavedMeal();
  return (
    <ConfirmSheet
      isVisible
      title={`Delete “${meal.name}”?`}
      message="Meals you’ve already logged stay as they are."
      confirmLabel="Delete"
      isLoading={isPending}
      error={error ? getErrorText(error) : undefined}
      onConfirm={() => mutate(meal.id, {onSuccess: onClose})}
      onCancel={onClose}
    />
  );
}

export function SavedMealList({onAdd}: {onAdd: AddItems}): ReactElement {
  const {foodUnit} = usePreferences();
  const [mealToDelete, setMealToDelete] = useState<SavedMeal | null>(null);
  return (
    <>
      <QueryView query={useSavedMeals()}>
        {meals =>
          meals.length === 0 ? (
            <EmptyState
              icon="bookmark-outline"
              title="No saved meals"
              message="Tap the bookmark while reviewing a meal to keep it here."
            />
          ) : (
            <Card>
              {meals.map(meal => (
                <FoodRow
                  key={meal.id}
                  title={meal.name}
                  items={meal.items.map(item =>
                    convertMealItem(item, foodUnit),
                  )}
                  onAdd={onAdd}
                  action={
                    <IconButton
                      icon="trash-can-outline"
                      label={`Delete ${meal.name}`}
                      variant="floating"
                      onPress={() => setMealToDelete(meal)}
                    />
                  }
                />
              ))}
            </Card>
          )
        }
      </QueryView>
      {mealToDelete && (
        <DeleteSheet
          meal={mealToDelete}
          onClose={() => setMealToDelete(null)}
        />
      )}
    </>
  );
}
