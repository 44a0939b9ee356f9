import {validateYupSchema} from 'formik';
import {createTestUser} from '../../../../dev/testing/testUser';
import {createUserFormSchema} from './schema';
import {
  convertFormValues,
  createFormValues,
  getUserChanges,
  type UserFieldName,
} from './values';

const metricValues = createFormValues(createTestUser(), 'metric');
const imperialValues = createFormValues(createTestUser(), 'imperial');

it('shows 233 lb again after storing it in kilograms', () => {
  const changes = getUserChanges(imperialValues, {
    ...imperialValues,
    weight: '233',
  });
  const user = createTestUser({weightKg: changes.weightKg});
  expect(createFormValues(user, 'imperial').weight).toBe('233');
});

it('stores 5 ft 11 in as 180.34 cm', () => {
  const values = {...imperialValues, height: '5', heightInches: '11'};
  expect(getUserChanges(imperialValues, values).heightCm).toBeCloseTo(180.34);
});

it('shows 182.8 cm as 6 ft 0 in', () => {
  const values = createFormValues(
    createTestUser({heightCm: 182.8}),
    'imperial',
  );
  expect(values).toMatchObject({height: '6', heightInches: '0'});
});

it('omits fields that were not edited', () => {
  const values = {...imperialValues, displayName: 'Sam'};
  expect(getUserChanges(imperialValues, values)).toEqual({displayName: 'Sam'});
});

it('converts typed values when the units change', () => {
  const values = convertFormValues(
    {...metricValues, weight: '100'},
    'imperial',
  );
  expect(values.weight).toBe('220.5');
});

it.each<[UserFieldName, string, boolean]>([
  ['weight', '29,9', false],
  ['weight', '30', true],
  ['weight', '250', true],
  ['weight', '251', false],
  ['weight', '', false],
  ['ftpW', '49', false],
  ['ftpW', '600', true],
  ['ftpW', '601', false],
  ['ftpW', '250,5', false],
  ['ftpW', '', true],
  ['height', '1,80', false],
  ['height', '', false],
  ['displayName', '  ', false],
])('validates %s = %j as %s', async (name, text, expected) => {
  const isValid = await validateYupSchema(
    {...metricValues, [name]: text},
    createUserFormSchema([name]),
  ).then(
    () => true,
    () => false,
  );
  expect(isValid).toBe(expected);
});
