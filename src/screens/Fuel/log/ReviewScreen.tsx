import {type ReactElement, useState} from 'react';
import uuid from 'react-native-uuid';
import {
  Banner,
  Button,
  ConfirmSheet,
  IconButton,
  ScreenLayout,
  showToast,
} from '../../../components';
import {formatIsoDate} from '../../../utils/format';
import {LogMethodsCard} from '../LogMethodsCard';
import {getItemsError, getTimeFields} from './draft';
import {ItemCard} from './ItemCard';
import {useMealLog} from './MealLogContext';
import {SaveMealSheet} from './SaveMealSheet';
import {SummaryCard} from './SummaryCard';
import type {MealLogScreenProps} from './types';
import {UnmatchedCard} from './UnmatchedCard';
import {QUEUE_ERROR_TEXT, useDeleteDraft, useSaveDraft} from './useSaveDraft';

export function ReviewScreen({
  navigation,
}: MealLogScreenProps<'Review'>): ReactElement {
  const {draft, changeDraft} = useMealLog();
  const saveDraft = useSaveDraft();
  const deleteDraft = useDeleteDraft();
  const [openSheet, setOpenSheet] = useState<'saveMeal' | 'delete' | null>(
    null,
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const {items} = draft;
  const itemsError = getItemsError(items);
  const errorText =
    (hasSubmitted && itemsError) || (saveDraft.isError && QUEUE_ERROR_TEXT);

  function submit(): void {
    setHasSubmitted(true);
    if (itemsError === undefined) {
      saveDraft.mutate();
    }
  }

  function copyToNow(): void {
    const now = new Date();
    changeDraft({
      ...getTimeFields(formatIsoDate(now), now.getHours(), now.getMinutes()),
      id: uuid.v4(),
      isNew: true,
      photo: null,
    });
    showToast('This is now a new meal for today', 'primary');
  }

  return (
    <ScreenLayout
      title={draft.isNew ? 'Meal review' : 'Edit meal'}
      actions={
        <>
          <IconButton
            icon="bookmark-plus-outline"
            label="Add to saved meals"
            variant="header"
            isDisabled={items.length === 0}
            onPress={() => setOpenSheet('saveMeal')}
          />
          {!draft.isNew && (
            <>
              <IconButton
                icon="repeat"
                label="Log again"
                variant="header"
                onPress={copyToNow}
              />
              <IconButton
                icon="trash-can-outline"
                label="Delete meal"
                variant="header"
                onPress={() => setOpenSheet('delete')}
              />
            </>
          )}
        </>
      }
      footer={
        <>
          {errorText ? <Banner tone="error" message={errorText} /> : null}
          <Button
            label="Save meal"
            isDisabled={items.length === 0}
            isLoading={saveDraft.isPending}
            onPress={submit}
          />
        </>
      }>
      <SummaryCard />
      <UnmatchedCard onSearch={text => navigation.navigate('Search', {text})} />
      {items.map(item => (
        <ItemCard
          key={item.key}
          item={item}
          onChange={changedItem =>
            changeDraft({
              items: items.map(other => (other === item ? changedItem : other)),
            })
          }
          onRemove={() =>
            changeDraft({items: items.filter(other => other !== item)})
          }
        />
      ))}
      <LogMethodsCard
        title={items.length === 0 ? 'Add a food' : 'Add more'}
        onSelect={method => navigation.navigate(method)}
      />
      {openSheet === 'saveMeal' && (
        <SaveMealSheet items={items} onClose={() => setOpenSheet(null)} />
      )}
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title="Delete this meal?"
        message="It will be taken off the day’s totals. This can’t be undone."
        confirmLabel="Delete"
        isLoading={deleteDraft.isPending}
        error={deleteDraft.isError ? QUEUE_ERROR_TEXT : undefined}
        onConfirm={deleteDraft.mutate}
        onCancel={() => setOpenSheet(null)}
      />
    </ScreenLayout>
  );
}
