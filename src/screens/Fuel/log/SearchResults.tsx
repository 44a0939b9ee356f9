import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {
  Button,
  Card,
  EmptyState,
  QueryView,
  Skeleton,
} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePreferences} from '../../../hooks/usePreferences';
import {useFoodSearch, useOwnFoods} from '../../../services/food.api';
import {useRecents} from '../../../services/meals.api';
import {convertFood, convertMealItem, formatFoodName} from './draftItem';
import {type AddItems, FoodRow} from './FoodRow';
import {showNewFoodForm} from './navigation';
import {TableFoodRow} from './TableFoodRow';
import type {MealLogNavigation} from './types';

const DEBOUNCE_MS = 200;
const MAX_CACHED_MATCH_COUNT = 25;
const MAX_RECENT_MATCH_COUNT = 3;

interface SearchResultsProps {
  text: string;
  onAdd: AddItems;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** The rider's recent foods that match and, while offline, their own foods too. */
function CachedResults({text, onAdd}: SearchResultsProps): ReactElement | null {
  const {foodUnit} = usePreferences();
  const isOnline = useIsOnline();
  const recentFoods = useRecents().data?.foods ?? [];
  const ownFoods = useOwnFoods().data ?? [];
  const words = text.toLowerCase().split(/\s+/);
  const isMatch = (name: string): boolean =>
    words.every(word => name.toLowerCase().includes(word));
  const items = [
    ...recentFoods
      .filter(food => isMatch(food.name))
      .map(food => convertMealItem(food, foodUnit)),
    ...ownFoods
      .filter(food => !isOnline && isMatch(formatFoodName(food)))
      .map(food => convertFood(food, foodUnit)),
  ]
    .filter(
      (item, index, all) =>
        all.findIndex(({name}) => name === item.name) === index,
    )
    .slice(0, isOnline ? MAX_RECENT_MATCH_COUNT : MAX_CACHED_MATCH_COUNT);
  return items.length === 0 ? null : (
    <Card title="Your foods">
      {items.map(item => (
        <FoodRow
          key={item.name}
          title={item.name}
          items={[item]}
          onAdd={onAdd}
        />
      ))}
    </Card>
  );
}

function ServerResults({text, onAdd}: SearchResultsProps): ReactElement {
  const navigation = useNavigation<MealLogNavigation>();
  const query = useFoodSearch(useDebouncedText(text));
  const createAction = {
    label: 'Create a food',
    icon: 'plus',
    onPress: () => showNewFoodForm(navigation, {values: {name: text}}),
  } as const;
  return (
    <QueryView query={query} skeleton={<Skeleton cardCount={2} />}>
      {foods =>
        foods.length === 0 ? (
          <EmptyState
            icon="magnify"
            title="No foods found"
            message={`Nothing matches “${text}”. Try a simpler word, or add it yourself.`}
            action={createAction}
          />
        ) : (
          <Card>
            {foods.map(food => (
              <TableFoodRow key={food.id} food={food} onAdd={onAdd} />
            ))}
            <Button {...createAction} variant="plain" size="small" />
          </Card>
        )
      }
    </QueryView>
  );
}

export function SearchResults(props: SearchResultsProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <CachedResults {...props} />
      {isOnline ? (
        <ServerResults {...props} />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title="The full list needs a connection"
          message="Your recent foods, saved meals and own foods work offline."
        />
      )}
    </>
  );
}
