import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {
  Card,
  Chip,
  ChipGroup,
  Column,
  IconButton,
  Row,
  Text,
  TextField,
} from '../../../components';
import {
  useChangePreferences,
  usePreferences,
} from '../../../hooks/usePreferences';
import type {Portion} from '../../../services/food.api';
import {spacing} from '../../../theme';
import {formatNumber} from '../../../utils/format';
import {formatMacronutrients} from '../nutrients';
import {
  changeAmount,
  changeUnit,
  createMealItem,
  type DraftItem,
  formatFoodName,
  formatWeight,
  getAmountError,
  isFoodUnit,
  replaceFood,
  WEIGHT_UNITS,
} from './draftItem';

const MAX_ALTERNATIVE_COUNT = 3;

interface ItemCardProps {
  item: DraftItem;
  onChange: (item: DraftItem) => void;
  onRemove: () => void;
}

function DoubtNotice({
  item,
  onChange,
}: Omit<ItemCardProps, 'onRemove'>): ReactElement | null {
  const {foodUnit} = usePreferences();
  if (!item.doubt) {
    return null;
  }
  const {text, alternatives} = item.doubt;
  const source = text ? `Our best match for “${text}”.` : 'Our best match.';
  return (
    <Column gap="none">
      <Text variant="captionStrong" color="warning">
        {`${source} ${alternatives.length > 0 ? 'Or did you mean:' : 'Check the food and amount.'}`}
      </Text>
      <ChipGroup>
        {alternatives.slice(0, MAX_ALTERNATIVE_COUNT).map(food => (
          <Chip
            key={food.id}
            label={formatFoodName(food)}
            onPress={() => onChange(replaceFood(item, food, foodUnit))}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

export function ItemCard({
  item,
  onChange,
  onRemove,
}: ItemCardProps): ReactElement {
  const {foodUnit} = usePreferences();
  const changePreferences = useChangePreferences();
  const mealItem = createMealItem(item);
  const error = getAmountError(item);
  const weight = isFoodUnit(item.unit.label)
    ? ''
    : ` · ${formatWeight(mealItem.grams, foodUnit)}`;

  function selectUnit(unit: Portion): void {
    onChange(changeUnit(item, unit));
    if (isFoodUnit(unit.label) && unit.label !== foodUnit) {
      changePreferences({foodUnit: unit.label});
    }
  }

  return (
    <Card style={styles.card}>
      <Row align="flex-start" gap="xs">
        <Column gap="none" isFlexible>
          <Text variant="heading">{item.name}</Text>
          <Text variant="captionStrong">{`${formatNumber(mealItem.kcal)} kcal${weight}`}</Text>
          <Text variant="caption" color="textMuted">
            {formatMacronutrients(mealItem)}
          </Text>
        </Column>
        <IconButton
          icon="close"
          label={`Remove ${item.name}`}
          variant="floating"
          onPress={onRemove}
          style={styles.remove}
        />
      </Row>
      <Row gap="sm">
        <TextField
          label={`Amount of ${item.name}`}
          isLabelHidden
          keyboardType="decimal-pad"
          maxLength={8}
          selectTextOnFocus
          value={item.amountText}
          // An empty error marks the field, which is too narrow for the text below.
          error={error === undefined ? undefined : ''}
          onChangeText={text => onChange(changeAmount(item, text))}
          style={styles.amount}
        />
        <ScrollView
          horizontal
          aria-label={`Unit of ${item.name}`}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.units}
          contentContainerStyle={styles.unitsContent}>
          {[WEIGHT_UNITS.g, WEIGHT_UNITS.oz, ...item.portions].map(unit => (
            <Chip
              key={unit.label}
              label={unit.label}
              isSelected={unit.label === item.unit.label}
              onPress={() => selectUnit(unit)}
            />
          ))}
        </ScrollView>
      </Row>
      {error ? (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      <DoubtNotice item={item} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  remove: {marginTop: -spacing.sm, marginRight: -spacing.sm},
  amount: {width: 88},
  units: {marginRight: -spacing.lg},
  unitsContent: {gap: spacing.xs, paddingRight: spacing.lg},
});
