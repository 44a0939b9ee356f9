import type {User, UserUpdate} from '../../../services/users.api';
import {formatDecimalInput, parseDecimal} from '../../../utils/numberInput';
import {
  CENTIMETERS_PER_INCH,
  convertToDisplay,
  convertToStored,
  type UnitSystem,
} from '../../../utils/units';

const INCHES_PER_FOOT = 12;

/** The text of each field. Weights and heights are in `units`. */
export interface UserFormValues {
  units: UnitSystem;
  displayName: string;
  birthYear: string;
  sex: User['sex'];
  weight: string;
  /** Centimetres, or feet where `units` is imperial. */
  height: string;
  heightInches: string;
  ftpW: string;
  maxHr: string;
  usualWeeklyHours: string;
  bikeWeight: string;
  cda: string;
  crr: string;
}

export type UserFieldName = keyof UserFormValues;

function formatWeight(weightKg: number | null, units: UnitSystem): string {
  return formatDecimalInput(
    weightKg === null ? null : convertToDisplay(weightKg, 'weight', units),
  );
}

function formatHeight(heightCm: number | null, units: UnitSystem) {
  if (heightCm === null || units === 'metric') {
    return {height: formatDecimalInput(heightCm), heightInches: ''};
  }
  // Rounding first prevents "5 ft 12 in".
  const totalInches = Number((heightCm / CENTIMETERS_PER_INCH).toFixed(1));
  return {
    height: formatDecimalInput(Math.floor(totalInches / INCHES_PER_FOOT)),
    heightInches: formatDecimalInput(totalInches % INCHES_PER_FOOT),
  };
}

export function parseWeightKg(text: string, units: UnitSystem): number {
  return convertToStored(parseDecimal(text), 'weight', units);
}

export function parseHeightCm({
  height = '',
  heightInches,
  units,
}: Partial<UserFormValues>): number {
  if (units === 'metric') {
    return parseDecimal(height);
  }
  const inches = heightInches ? parseDecimal(heightInches) : 0;
  const totalInches = parseDecimal(height) * INCHES_PER_FOOT + inches;
  return totalInches * CENTIMETERS_PER_INCH;
}

function parseOptionalDecimal(text: string): number | null {
  return text === '' ? null : parseDecimal(text);
}

export function createFormValues(
  user: User,
  units: UnitSystem,
): UserFormValues {
  return {
    units,
    displayName: user.displayName ?? '',
    birthYear: formatDecimalInput(user.birthYear),
    sex: user.sex,
    weight: formatWeight(user.weightKg, units),
    ...formatHeight(user.heightCm, units),
    ftpW: formatDecimalInput(user.ftpW),
    maxHr: formatDecimalInput(user.maxHr),
    usualWeeklyHours: formatDecimalInput(user.usualWeeklyHours),
    bikeWeight: formatWeight(user.bikeKg, units),
    cda: formatDecimalInput(user.cda, 3),
    crr: formatDecimalInput(user.crr, 5),
  };
}

/** Returns `values` with the typed weights and height expressed in `units`. */
export function convertFormValues(
  values: UserFormValues,
  units: UnitSystem,
): UserFormValues {
  return {
    ...values,
    units,
    weight: formatWeight(parseWeightKg(values.weight, values.units), units),
    ...formatHeight(parseHeightCm(values), units),
    bikeWeight: formatWeight(
      parseWeightKg(values.bikeWeight, values.units),
      units,
    ),
  };
}

/** `values` must be valid. The server estimates a null `ftpW` or `maxHr`. */
function parseFormValues(values: UserFormValues): UserUpdate {
  return {
    units: values.units,
    displayName: values.displayName.trim(),
    birthYear: parseDecimal(values.birthYear),
    sex: values.sex ?? undefined,
    weightKg: parseWeightKg(values.weight, values.units),
    heightCm: parseHeightCm(values),
    ftpW: parseOptionalDecimal(values.ftpW),
    maxHr: parseOptionalDecimal(values.maxHr),
    usualWeeklyHours: parseOptionalDecimal(values.usualWeeklyHours),
    bikeKg: parseWeightKg(values.bikeWeight, values.units),
    cda: parseDecimal(values.cda),
    crr: parseDecimal(values.crr),
  };
}

/** Omits unedited fields, so that their rounded text never replaces the stored value. */
export function getUserChanges(
  initialValues: UserFormValues,
  values: UserFormValues,
): UserUpdate {
  const initialFields: Record<string, unknown> = parseFormValues(initialValues);
  return Object.fromEntries(
    Object.entries(parseFormValues(values)).filter(
      ([name, value]) => value !== initialFields[name],
    ),
  );
}
