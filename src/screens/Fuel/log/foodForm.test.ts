import {
  createFoodSchema,
  createFoodUpload,
  EMPTY_FOOD_FORM,
  type FoodFormValues,
} from './foodForm';

const BAR: FoodFormValues = {
  ...EMPTY_FOOD_FORM,
  name: 'Bar',
  basis: 'serving',
  servingSize: '50',
  kcal: '200',
  carbG: '25',
  proteinG: '6,25',
  fatG: '0',
};

it('converts figures per serving to figures per 100 g', () => {
  expect(createFoodUpload(BAR, 'g').per100g).toEqual({
    kcal: 400,
    carbG: 50,
    proteinG: 12.5,
    fatG: 0,
  });
});

it('stores a serving in ounces as grams', () => {
  expect(createFoodUpload({...BAR, servingSize: '2'}, 'oz').portions).toEqual([
    {label: 'serving', grams: 56.699},
  ]);
});

it('refuses more carbohydrate than the serving weighs', async () => {
  const values = {...BAR, carbG: '51'};

  await expect(createFoodSchema(values, 'g').validate(values)).rejects.toThrow(
    'Enter 0 to 50 g.',
  );
});

it.each([
  ['serving', false],
  ['100g', true],
] as const)(
  'without a serving size, basis %s is valid: %s',
  (basis, expected) => {
    const values = {...BAR, basis, servingSize: undefined};

    expect(createFoodSchema(values, 'g').isValidSync(values)).toBe(expected);
  },
);
