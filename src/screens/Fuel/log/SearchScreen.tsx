import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  IconButton,
  ScreenLayout,
  SegmentedControl,
  TextField,
} from '../../../components';
import {spacing} from '../../../theme';
import {formatCount} from '../../../utils/format';
import {LogMethodsCard} from '../LogMethodsCard';
import type {AddItems} from './FoodRow';
import {useMealLog} from './MealLogContext';
import {showReview} from './navigation';
import {OwnFoodList} from './OwnFoodList';
import {RecentList} from './RecentList';
import {SavedMealList} from './SavedMealList';
import {SearchResults} from './SearchResults';
import type {MealLogScreenProps} from './types';

const MAX_QUERY_LENGTH = 100;
const LISTS = {recent: RecentList, saved: SavedMealList, own: OwnFoodList};
const LIST_OPTIONS = [
  {value: 'recent', label: 'Recent'},
  {value: 'saved', label: 'Saved meals'},
  {value: 'own', label: 'My foods'},
] as const;

export function SearchScreen({
  navigation,
  route,
}: MealLogScreenProps<'Search'>): ReactElement {
  const {draft, addItems, changeDraft} = useMealLog();
  const unmatchedText = route.params?.text;
  const [text, setText] = useState(
    unmatchedText?.slice(0, MAX_QUERY_LENGTH) ?? '',
  );
  const [listName, setListName] = useState<keyof typeof LISTS>('recent');
  const List = LISTS[listName];

  const addToMeal: AddItems = (items, isFinal) => {
    addItems(items, 'search');
    changeDraft({
      unmatched: draft.unmatched.filter(other => other !== unmatchedText),
    });
    if (isFinal) {
      showReview(navigation);
    }
  };

  return (
    <ScreenLayout
      title="Add food"
      footer={
        draft.items.length > 0 && (
          <Button
            label={`Review ${formatCount(draft.items.length, 'food')}`}
            onPress={() => showReview(navigation)}
          />
        )
      }>
      <TextField
        label="Search foods"
        placeholder="Search foods"
        icon="magnify"
        isLabelHidden
        isOnPage
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        accessory={
          text !== '' && (
            <IconButton
              icon="close"
              label="Clear search"
              variant="floating"
              onPress={() => setText('')}
              style={styles.clear}
            />
          )
        }
      />
      {text.trim() === '' ? (
        <>
          <LogMethodsCard
            excludedMethod="Search"
            onSelect={method => navigation.navigate(method)}
          />
          <SegmentedControl
            label="Your foods"
            isOnPage
            options={LIST_OPTIONS}
            value={listName}
            onChange={setListName}
          />
          <List onAdd={addToMeal} />
        </>
      ) : (
        <SearchResults text={text.trim()} onAdd={addToMeal} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({clear: {marginRight: -spacing.md}});
