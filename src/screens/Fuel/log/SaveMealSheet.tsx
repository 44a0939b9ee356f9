import {type ReactElement, useState} from 'react';
import uuid from 'react-native-uuid';
import {NameForm, Sheet, showToast, Text} from '../../../components';
import {getErrorText} from '../../../services/apiError';
import {useStoreSavedMeal} from '../../../services/meals.api';
import {getItemsError} from './draft';
import {createMealItem, type DraftItem} from './draftItem';

const MAX_NAME_LENGTH = 80;

/** Names `items` and adds them to the saved meals. */
export function SaveMealSheet({
  items,
  onClose,
}: {
  items: DraftItem[];
  onClose: () => void;
}): ReactElement {
  const storeSavedMeal = useStoreSavedMeal();
  const [id] = useState(() => uuid.v4());
  const itemsError = getItemsError(items);
  const error =
    itemsError ??
    (storeSavedMeal.error ? getErrorText(storeSavedMeal.error) : undefined);

  function saveMeal(name: string): void {
    if (itemsError) {
      return;
    }
    storeSavedMeal.mutate(
      {id, name, items: items.map(createMealItem)},
      {
        onSuccess() {
          showToast('Added to your saved meals');
          onClose();
        },
      },
    );
  }

  return (
    <Sheet isVisible title="Add to saved meals" onClose={onClose}>
      <Text color="textMuted">
        You’ll find it under Search, ready to log in one go.
      </Text>
      <NameForm
        subject="Meal"
        initialName=""
        placeholder="Race-day porridge"
        maxLength={MAX_NAME_LENGTH}
        isSaving={storeSavedMeal.isPending}
        error={error}
        onSubmit={saveMeal}
      />
    </Sheet>
  );
}
