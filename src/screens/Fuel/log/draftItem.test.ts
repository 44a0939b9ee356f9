import {OATS} from '../__tests__/fuelFixtures';
import {
  changeAmount,
  changeUnit,
  convertFood,
  convertMealItem,
  createMealItem,
  getAmountError,
  replaceFood,
  WEIGHT_UNITS,
} from './draftItem';

const ONE_CUP = convertFood(OATS, 'g');
const HUNDRED_GRAMS = changeAmount(changeUnit(ONE_CUP, WEIGHT_UNITS.g), '100');

it('starts a food at one usual portion', () => {
  expect(createMealItem(ONE_CUP)).toMatchObject({
    grams: 80,
    kcal: 304,
    portionLabel: 'cup',
  });
});

it('shows 100 g as 3.5 oz without changing the stored item', () => {
  const item = changeUnit(HUNDRED_GRAMS, WEIGHT_UNITS.oz);

  expect(item.amountText).toBe('3.5');
  expect(createMealItem(item)).toEqual(createMealItem(HUNDRED_GRAMS));
});

it('stores typed ounces as grams', () => {
  expect(changeAmount(changeUnit(ONE_CUP, WEIGHT_UNITS.oz), '2').grams).toBe(
    56.699,
  );
});

it('reads a decimal comma', () => {
  expect(changeAmount(HUNDRED_GRAMS, '1,51').grams).toBe(1.51);
});

it.each(['0', '5000'])('accepts %s g', text => {
  expect(getAmountError(changeAmount(HUNDRED_GRAMS, text))).toBeUndefined();
});

it.each(['', '-1', '5000.1', '1,2,3'])('refuses "%s" g', text => {
  expect(getAmountError(changeAmount(HUNDRED_GRAMS, text))).toBe(
    'Enter an amount from 0 to 5,000 g.',
  );
});

it('states the limit in the selected portion', () => {
  expect(getAmountError(changeAmount(ONE_CUP, '63'))).toBe(
    'Enter an amount from 0 to 62.',
  );
});

it('keeps the values per 100 g of an item that was saved at 0 g', () => {
  const savedItem = createMealItem(changeAmount(HUNDRED_GRAMS, '0'));

  const item = changeAmount(convertMealItem(savedItem, 'g'), '50');

  expect(createMealItem(item).kcal).toBe(190);
});

it('keeps the portion count when the food is replaced', () => {
  const muesli = {...OATS, portions: [{label: 'cup', grams: 100}]};

  expect(replaceFood(changeAmount(ONE_CUP, '2'), muesli, 'g').grams).toBe(200);
});
