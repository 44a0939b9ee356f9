import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Column, IconButton, Row, Text, Touchable} from '../../../components';
import {usePreferences} from '../../../hooks/usePreferences';
import {sumMacros} from '../../../services/macros';
import {sizes} from '../../../theme';
import {formatCount, formatNumber} from '../../../utils/format';
import {createMealItem, describeAmount, type DraftItem} from './draftItem';
import {useMealLog} from './MealLogContext';

/** `isFinal` is true when the rider goes on to Meal review. */
export type AddItems = (items: DraftItem[], isFinal: boolean) => void;

interface FoodRowProps {
  title: string;
  items: DraftItem[];
  onAdd: AddItems;
  /** A further `IconButton`. */
  action?: ReactNode;
}

/** A food or a meal. The row adds it and opens Meal review; its plus button only adds it. */
export function FoodRow({
  title,
  items,
  onAdd,
  action,
}: FoodRowProps): ReactElement {
  const {foodUnit} = usePreferences();
  const {draft, changeDraft} = useMealLog();
  const {kcal, carbG} = sumMacros(items.map(createMealItem));
  const [firstItem] = items;
  const amount =
    firstItem && items.length === 1
      ? describeAmount(firstItem, foodUnit)
      : formatCount(items.length, 'food');
  const draftItems = items.flatMap(({name}) =>
    draft.items.filter(item => item.name === name).slice(-1),
  );
  const isAdded = draftItems.length === items.length;
  return (
    <Row gap="xs">
      <Touchable
        onPress={() => onAdd(isAdded ? [] : items, true)}
        style={styles.text}>
        <Column gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${amount} · ${formatNumber(kcal)} kcal · ${formatNumber(carbG)} g carbs`}
          </Text>
        </Column>
      </Touchable>
      {action}
      {isAdded ? (
        <IconButton
          icon="check"
          label={`Take ${title} out of the meal`}
          variant="primary"
          onPress={() =>
            changeDraft({
              items: draft.items.filter(item => !draftItems.includes(item)),
            })
          }
        />
      ) : (
        <IconButton
          icon="plus"
          label={`Add ${title}`}
          onPress={() => onAdd(items, false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
});
