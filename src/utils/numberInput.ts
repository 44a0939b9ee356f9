import {number, type NumberSchema} from 'yup';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses typed text with a decimal comma or point. Returns NaN for anything else. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : NaN;
}

/** Returns the initial text of a number field: no grouping and no trailing zeros. */
export function formatDecimalInput(
  value: number | null,
  maxFractionDigits = 1,
): string {
  return value === null || Number.isNaN(value)
    ? ''
    : String(Number(value.toFixed(maxFractionDigits)));
}

interface NumberRule {
  min: number;
  max: number;
  /** Shown for every violation. */
  message: string;
  isInteger?: boolean;
  isOptional?: boolean;
}

/** Validates the text of a number field. Formik passes an empty field as undefined. */
export function createNumberSchema({
  min,
  max,
  message,
  isInteger = false,
  isOptional = false,
}: NumberRule): NumberSchema {
  const rangeSchema = number()
    .transform((_value, text) => parseDecimal(text))
    .typeError(message)
    .min(min, message)
    .max(max, message);
  const schema = isInteger ? rangeSchema.integer(message) : rangeSchema;
  return isOptional ? schema : schema.required(message);
}
