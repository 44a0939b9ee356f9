import {type AnyObjectSchema, object, string} from 'yup';
import type {Schemas} from '../../../services/apiClient';
import type {Food, OwnFoodUpload} from '../../../services/food.api';
import {type Macros, scaleMacros, sumMacros} from '../../../services/macros';
import {formatMealTitle} from '../../../services/uploads/mealItems';
import {
  createNumberSchema,
  formatDecimalInput,
  parseDecimal,
} from '../../../utils/numberInput';
import {
  createMealItem,
  type DraftItem,
  type FoodUnit,
  formatWeight,
  MAX_ITEM_GRAMS,
  WEIGHT_UNITS,
} from './draftItem';

export const MAX_FOOD_NAME_LENGTH = 200;
const MIN_SERVING_GRAMS = 0.1;
const MAX_KCAL_PER_GRAM = 10;

export interface FoodFormValues extends Record<keyof Macros, string> {
  name: string;
  brand: string;
  barcode: string;
  /** What the four nutrient fields refer to. */
  basis: Schemas['LabelReading']['basis'];
  /** In the rider's food unit. */
  servingSize: string;
}

export const EMPTY_FOOD_FORM: FoodFormValues = {
  name: '',
  brand: '',
  barcode: '',
  basis: '100g',
  servingSize: '',
  kcal: '',
  carbG: '',
  proteinG: '',
  fatG: '',
};

type PartialValues = Partial<FoodFormValues>;

function formatFigures(
  macros: Record<keyof Macros, number | null>,
  servingGrams: number | null,
  foodUnit: FoodUnit,
): PartialValues {
  return {
    kcal: formatDecimalInput(macros.kcal),
    carbG: formatDecimalInput(macros.carbG),
    proteinG: formatDecimalInput(macros.proteinG),
    fatG: formatDecimalInput(macros.fatG),
    servingSize: formatDecimalInput(
      servingGrams && servingGrams / WEIGHT_UNITS[foodUnit].grams,
      foodUnit === 'g' ? 1 : 3,
    ),
  };
}

export function readLabel(
  label: Schemas['LabelReading'],
  foodUnit: FoodUnit,
): PartialValues {
  return {
    basis: label.basis,
    ...formatFigures(label, label.servingGrams, foodUnit),
  };
}

export function readOwnFood(
  {name, brand, barcode, per100g, portions}: Food,
  foodUnit: FoodUnit,
): PartialValues {
  return {
    name,
    brand: brand ?? '',
    barcode: barcode ?? '',
    ...formatFigures(per100g, portions[0]?.grams ?? null, foodUnit),
  };
}

/** Everything that was described becomes one serving. */
export function readDescribedFood(
  draftItems: DraftItem[],
  foodUnit: FoodUnit,
): PartialValues {
  const items = draftItems.map(createMealItem);
  const grams = items.reduce((total, item) => total + item.grams, 0);
  return {
    name: formatMealTitle({items}).slice(0, MAX_FOOD_NAME_LENGTH),
    basis: 'serving',
    ...formatFigures(sumMacros(items), grams, foodUnit),
  };
}

/** During validation, Formik passes an empty field as undefined. */
function getServingGrams(
  {servingSize = ''}: PartialValues,
  foodUnit: FoodUnit,
): number {
  return parseDecimal(servingSize) * WEIGHT_UNITS[foodUnit].grams;
}

function getBasisGrams(values: PartialValues, foodUnit: FoodUnit): number {
  return values.basis === '100g' ? 100 : getServingGrams(values, foodUnit);
}

/** The limits of the nutrient fields depend on the weight that they refer to. */
export function createFoodSchema(
  values: PartialValues,
  foodUnit: FoodUnit,
): AnyObjectSchema {
  const basisGrams = getBasisGrams(values, foodUnit) || MAX_ITEM_GRAMS;
  const maxKcal = MAX_KCAL_PER_GRAM * basisGrams;
  const unitGrams = WEIGHT_UNITS[foodUnit].grams;
  const gramsSchema = createNumberSchema({
    min: 0,
    max: basisGrams,
    message: `Enter 0 to ${formatDecimalInput(basisGrams)} g.`,
  });
  return object({
    name: string().trim().required('Enter a name.'),
    servingSize: createNumberSchema({
      min: MIN_SERVING_GRAMS / unitGrams,
      max: MAX_ITEM_GRAMS / unitGrams,
      isOptional: values.basis === '100g',
      message: `Enter a serving’s weight, up to ${formatWeight(MAX_ITEM_GRAMS, foodUnit)}.`,
    }),
    kcal: createNumberSchema({
      min: 0,
      max: maxKcal,
      message: `Enter 0 to ${formatDecimalInput(maxKcal, 0)} kcal.`,
    }),
    carbG: gramsSchema,
    proteinG: gramsSchema,
    fatG: gramsSchema,
  });
}

export function createFoodUpload(
  values: FoodFormValues,
  foodUnit: FoodUnit,
): Omit<OwnFoodUpload, 'id'> {
  const basisGrams = getBasisGrams(values, foodUnit);
  const servingGrams = getServingGrams(values, foodUnit);
  // Dividing first gives exactly 100 g for a pure nutrient, which is the server's limit.
  const getPerGram = (text: string): number => parseDecimal(text) / basisGrams;
  return {
    name: values.name,
    brand: values.brand,
    barcode: values.barcode || null,
    per100g: scaleMacros(
      {
        kcal: getPerGram(values.kcal),
        carbG: getPerGram(values.carbG),
        proteinG: getPerGram(values.proteinG),
        fatG: getPerGram(values.fatG),
      },
      100,
    ),
    portions: servingGrams > 0 ? [{label: 'serving', grams: servingGrams}] : [],
  };
}
