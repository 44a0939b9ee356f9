import {type ReactElement, useState} from 'react';
import uuid from 'react-native-uuid';
import {Button, Sheet, showToast, Text, TextField} from '../../../components';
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
  const [name, setName] = useState('');
  const error =
    getItemsError(items) ??
    (storeSavedMeal.error ? getErrorText(storeSavedMeal.error) : undefined);

  function save(): void {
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
      <TextField
        label="Meal name"
        placeholder="Race-day porridge"
        autoFocus
        maxLength={MAX_NAME_LENGTH}
        value={name}
        error={error}
        onChangeText={setName}
      />
      <Button
        label="Add"
        isDisabled={name.trim() === '' || getItemsError(items) !== undefined}
        isLoading={storeSavedMeal.isPending}
        onPress={save}
      />
    </Sheet>
  );
}
