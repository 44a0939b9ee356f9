import {usePreventRemove} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {type ReactElement, useEffect, useState} from 'react';
import {ConfirmSheet} from '../../../components';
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

/** Holds one draft for all the ways of adding food, and asks before it is lost. */
export function MealLogStack({
  navigation,
  route: {params},
}: NativeStackScreenProps<{MealLog: MealLogParams}, 'MealLog'>): ReactElement {
  const {foodUnit} = usePreferences();
  const [initialDraft] = useState(() =>
    createDraft(params, foodUnit, new Date()),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isClosing, setIsClosing] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(!isClosing && hasUnsavedChanges(draft, initialDraft), () =>
    setIsConfirming(true),
  );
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
        initialRouteName={'method' in params ? params.method : 'Review'}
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
