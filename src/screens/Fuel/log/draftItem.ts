import uuid from 'react-native-uuid';
import type {Preferences} from '../../../core/preferencesSlice';
import type {Schemas} from '../../../services/apiClient';
import type {Food, Portion} from '../../../services/food.api';
import {type Macros, scaleMacros} from '../../../services/macros';
import type {MealItem} from '../../../services/mealCache';
import {formatNumber} from '../../../utils/format';
import {formatDecimalInput, parseDecimal} from '../../../utils/numberInput';
import {GRAMS_PER_OUNCE} from '../../../utils/units';

export type FoodUnit = Preferences['foodUnit'];

export const MAX_ITEM_GRAMS = 5000;
const MAX_NAME_LENGTH = 200;
const MAX_PORTION_COUNT = 10;

export const WEIGHT_UNITS: Record<FoodUnit, Portion> = {
  g: {label: 'g', grams: 1},
  oz: {label: 'oz', grams: GRAMS_PER_OUNCE},
};

/** An item that is being edited. */
export interface DraftItem {
  key: string;
  name: string;
  per100g: Macros;
  portions: Portion[];
  /** One of `WEIGHT_UNITS` or `portions`. */
  unit: Portion;
  /** As typed, or `grams` rounded for `unit`. */
  amountText: string;
  /** Unrounded, so that a change of unit changes no total. NaN while `amountText` is invalid. */
  grams: number;
  /** Set while the rider has not confirmed an uncertain match. */
  doubt?: {text: string | null; alternatives: Food[]};
}

export function isFoodUnit(label: string): label is FoodUnit {
  return label === 'g' || label === 'oz';
}

/** "100 g" or "3.5 oz" */
export function formatWeight(grams: number, foodUnit: FoodUnit): string {
  return `${formatNumber(grams / WEIGHT_UNITS[foodUnit].grams, foodUnit === 'g' ? 0 : 1)} ${foodUnit}`;
}

/** Returns "Banana" or, for a product, its brand and name. */
export function formatFoodName({name, brand}: Food): string {
  const hasBrand = !brand || name.toLowerCase().includes(brand.toLowerCase());
  return (hasBrand ? name : `${brand} ${name}`).slice(0, MAX_NAME_LENGTH);
}

function formatAmount(grams: number, unit: Portion): string {
  return formatDecimalInput(grams / unit.grams, isFoodUnit(unit.label) ? 1 : 2);
}

function createItem(
  fields: Pick<DraftItem, 'name' | 'per100g' | 'portions' | 'grams'>,
  portionLabel: string | null | undefined,
  foodUnit: FoodUnit,
): DraftItem {
  const portions = fields.portions
    .filter(
      ({label}, index, all) =>
        !isFoodUnit(label) &&
        all.findIndex(other => other.label === label) === index,
    )
    .slice(0, MAX_PORTION_COUNT);
  const portion = portions.find(({label}) => label === portionLabel);
  const unit = portion ?? WEIGHT_UNITS[foodUnit];
  return {
    ...fields,
    key: uuid.v4(),
    // The selected portion is first, so that it is visible without scrolling.
    portions: portion
      ? [portion, ...portions.filter(other => other !== portion)]
      : portions,
    unit,
    amountText: formatAmount(fields.grams, unit),
  };
}

/** One usual portion of `food`. */
export function convertFood(food: Food, foodUnit: FoodUnit): DraftItem {
  const {per100g, portions} = food;
  return createItem(
    {
      name: formatFoodName(food),
      per100g,
      portions,
      grams: portions[0]?.grams ?? 100,
    },
    portions[0]?.label,
    foodUnit,
  );
}

export function convertAnalyzedItem(
  {
    food,
    grams,
    portion,
    confidence,
    text,
    alternatives,
  }: Schemas['AnalyzedItem'],
  foodUnit: FoodUnit,
): DraftItem {
  const portions = portion ? [portion, ...food.portions] : food.portions;
  const item = createItem(
    {name: formatFoodName(food), per100g: food.per100g, portions, grams},
    portion?.label,
    foodUnit,
  );
  return confidence === 'high' ? item : {...item, doubt: {text, alternatives}};
}

export function convertMealItem(item: MealItem, foodUnit: FoodUnit): DraftItem {
  const {name, grams, portions = [], portionLabel} = item;
  const per100g =
    item.per100g ?? scaleMacros(item, grams > 0 ? 100 / grams : 0);
  return createItem({name, per100g, portions, grams}, portionLabel, foodUnit);
}

export function changeAmount(item: DraftItem, amountText: string): DraftItem {
  return {
    ...item,
    amountText,
    grams: parseDecimal(amountText) * item.unit.grams,
  };
}

/** Grams and ounces keep the weight; a household portion starts at one. */
export function changeUnit(item: DraftItem, unit: Portion): DraftItem {
  if (unit.label === item.unit.label) {
    return item;
  }
  const grams = isFoodUnit(unit.label) ? item.grams : unit.grams;
  return {...item, unit, grams, amountText: formatAmount(grams, unit)};
}

/** Keeps the amount, in the same unit if `food` has it. */
export function replaceFood(
  item: DraftItem,
  food: Food,
  foodUnit: FoodUnit,
): DraftItem {
  const replacement = {...convertFood(food, foodUnit), key: item.key};
  const portion = replacement.portions.find(
    ({label}) => label === item.unit.label,
  );
  if (portion) {
    return changeAmount({...replacement, unit: portion}, item.amountText);
  }
  const unit = WEIGHT_UNITS[foodUnit];
  return {
    ...replacement,
    unit,
    grams: item.grams,
    amountText: formatAmount(item.grams, unit),
  };
}

export function getAmountError({grams, unit}: DraftItem): string | undefined {
  if (grams >= 0 && grams <= MAX_ITEM_GRAMS) {
    return undefined;
  }
  const maxAmount = Math.floor(MAX_ITEM_GRAMS / unit.grams);
  return `Enter an amount from 0 to ${formatNumber(maxAmount)}${isFoodUnit(unit.label) ? ` ${unit.label}` : ''}.`;
}

/** An invalid amount counts as 0 g. */
export function createMealItem(item: DraftItem): MealItem {
  const {name, per100g, portions, unit} = item;
  const grams = getAmountError(item) === undefined ? item.grams : 0;
  return {
    name,
    grams,
    ...scaleMacros(per100g, grams / 100),
    per100g,
    portions,
    portionLabel: isFoodUnit(unit.label) ? null : unit.label,
  };
}

/** "2 × slice (60 g)" or "100 g" */
export function describeAmount(
  {unit, amountText, grams}: DraftItem,
  foodUnit: FoodUnit,
): string {
  const weight = formatWeight(grams, foodUnit);
  return isFoodUnit(unit.label)
    ? weight
    : `${amountText}${amountText === '1' ? '' : ' ×'} ${unit.label} (${weight})`;
}
