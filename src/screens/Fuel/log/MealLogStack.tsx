import {usePreventRemove} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {type ReactElement, useEffect, useState} from 'react';
import {ConfirmSheet, showToast} from '../../../components';
import {useDraftStorage} from '../../../hooks/useDraftStorage';
import {usePreferences} from '../../../hooks/usePreferences';
import {STACK_OPTIONS} from '../../../navigation/stackOptions';
import type {MealLogParams} from '../types';
import {DescribeScreen} from './DescribeScreen';
import {createDraft, createMeal, type Draft} from './draft';
import {FoodFormScreen} from './FoodFormScreen';
import {type MealLog, MealLogContext} from './MealLogContext';
import {PhotoScreen} from './PhotoScreen';
import {ReviewScreen} from './ReviewScreen';
import {ScanScreen} from './ScanScreen';
import {SearchScreen} from './SearchScreen';
import type {MealLogStackParams} from './types';

const Stack = createNativeStackNavigator<MealLogStackParams>();

function hasUnsavedChanges(draft: Draft, initialDraft: Draft): boolean {
  return (
    draft.description.trim() !== '' ||
    JSON.stringify(createMeal(draft)) !==
      JSON.stringify(createMeal(initialDraft))
  );
}

function getResumeRoute({description}: Draft): keyof MealLogStackParams {
  return description.trim() === '' ? 'Review' : 'Describe';
}

/** Holds one draft for all the ways of adding food, and asks before it is lost. */
export function MealLogStack({
  navigation,
  route: {params},
}: NativeStackScreenProps<{MealLog: MealLogParams}, 'MealLog'>): ReactElement {
  const {foodUnit} = usePreferences();
  const [initialDraft] = useState(() =>
    createDraft(params, foodUnit, new Date()),
  );
  const draftStorage = useDraftStorage<Draft>('meal');
  const method = 'method' in params ? params.method : undefined;
  const [restoredDraft] = useState(() => method && draftStorage.load());
  const [draft, setDraft] = useState(restoredDraft ?? initialDraft);
  const [isClosing, setIsClosing] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const isUnsaved = !isClosing && hasUnsavedChanges(draft, initialDraft);

  usePreventRemove(isUnsaved, () => setIsConfirming(true));
  useEffect(() => {
    if (method && isUnsaved) {
      // The system can delete the photo's cache file while the app is closed.
      draftStorage.save({...draft, photo: null});
    } else if (method) {
      draftStorage.remove();
    }
  }, [draft, draftStorage, isUnsaved, method]);
  useEffect(() => {
    if (restoredDraft) {
      showToast('Here’s the meal you hadn’t saved');
    }
  }, [restoredDraft]);
  useEffect(() => {
    if (isClosing) {
      navigation.pop();
    }
  }, [isClosing, navigation]);

  const mealLog: MealLog = {
    draft,
    changeDraft: changes => setDraft(current => ({...current, ...changes})),
    addItems: (items, source) =>
      setDraft(current => ({
        ...current,
        source: current.items.length === 0 ? source : current.source,
        items: [...current.items, ...items],
      })),
    close: () => setIsClosing(true),
  };

  return (
    <MealLogContext value={mealLog}>
      <Stack.Navigator
        initialRouteName={
          restoredDraft ? getResumeRoute(restoredDraft) : (method ?? 'Review')
        }
        screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Describe" component={DescribeScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="FoodForm" component={FoodFormScreen} />
      </Stack.Navigator>
      <ConfirmSheet
        isVisible={isConfirming}
        title={draft.isNew ? 'Discard this meal?' : 'Discard your changes?'}
        message="What you’ve entered hasn’t been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setIsConfirming(false);
          mealLog.close();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </MealLogContext>
  );
}
