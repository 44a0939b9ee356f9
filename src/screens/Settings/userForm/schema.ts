import {lazy, type Lazy, type NumberSchema, object, string} from 'yup';
import {createNumberSchema} from '../../../utils/numberInput';
import {getDisplayUnit, type UnitSystem} from '../../../utils/units';
import {parseHeightCm, type UserFieldName} from './values';

export const MAX_NAME_LENGTH = 80;
const MIN_AGE_YEARS = 13;
const MAX_AGE_YEARS = 100;
const MIN_HEIGHT_CM = 100;
const MAX_HEIGHT_CM = 250;

const HEIGHT_MESSAGES: Record<UnitSystem, string> = {
  metric: 'Enter a height between 100 and 250 cm.',
  imperial: 'Enter a height between 3 ft 4 in and 8 ft 2 in.',
};

export function createFtpSchema(options: {isOptional: boolean}): NumberSchema {
  return createNumberSchema({
    min: 50,
    max: 600,
    isInteger: true,
    message: 'Enter an FTP between 50 and 600 W, in whole watts.',
    ...options,
  });
}

function createWeightSchema(minKg: number, maxKg: number, units: UnitSystem) {
  const {size, symbol} = getDisplayUnit('weight', units);
  const min = minKg / size;
  const max = maxKg / size;
  return createNumberSchema({
    min,
    max,
    message: `Enter a weight between ${Math.ceil(min)} and ${Math.floor(max)} ${symbol}.`,
  });
}

export function createBodyWeightSchema(units: UnitSystem): NumberSchema {
  return createWeightSchema(30, 250, units);
}

function createBirthYearSchema() {
  const min = new Date().getFullYear() - MAX_AGE_YEARS;
  const max = new Date().getFullYear() - MIN_AGE_YEARS;
  return createNumberSchema({
    min,
    max,
    isInteger: true,
    message: `Enter a year between ${min} and ${max}.`,
  });
}

function createFieldSchemas(units: UnitSystem) {
  return {
    units: string(),
    displayName: string().trim().required('Enter your name.'),
    birthYear: createBirthYearSchema(),
    sex: string().required('Choose one.'),
    weight: createBodyWeightSchema(units),
    height: string().test('range', HEIGHT_MESSAGES[units], (_text, context) => {
      const heightCm = parseHeightCm({...context.parent, units});
      return heightCm >= MIN_HEIGHT_CM && heightCm <= MAX_HEIGHT_CM;
    }),
    heightInches: string(),
    ftpW: createFtpSchema({isOptional: true}),
    maxHr: createNumberSchema({
      min: 100,
      max: 230,
      isInteger: true,
      isOptional: true,
      message: 'Enter a heart rate between 100 and 230 bpm.',
    }),
    usualWeeklyHours: createNumberSchema({
      min: 0,
      max: 40,
      isOptional: true,
      message: 'Enter up to 40 hours.',
    }),
    bikeWeight: createWeightSchema(3, 50, units),
    cda: createNumberSchema({
      min: 0.1,
      max: 1,
      message: 'Enter a CdA between 0.1 and 1 m².',
    }),
    crr: createNumberSchema({
      min: 0.001,
      max: 0.05,
      message: 'Enter a Crr between 0.001 and 0.05.',
    }),
  };
}

/** The rules of `fieldNames`, in the units that the form currently has. */
export function createUserFormSchema(
  fieldNames: readonly UserFieldName[],
): Lazy<object> {
  return lazy(({units}) => object(createFieldSchemas(units)).pick(fieldNames));
}
