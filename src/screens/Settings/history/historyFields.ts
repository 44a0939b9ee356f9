import type {NumberSchema} from 'yup';
import type {TextFieldProps} from '../../../components';
import {useUnits} from '../../../hooks/useUnits';
import type {HistoryKind} from '../../../services/users.api';
import {
  type DisplayUnit,
  getDisplayUnit,
  type UnitSystem,
} from '../../../utils/units';
import {createBodyWeightSchema, createFtpSchema} from '../userForm/schema';

/** How the entries of one `HistoryKind` are named, shown and typed. */
export interface HistoryField {
  label: string;
  /** `label` inside a sentence. */
  noun: string;
  unit: DisplayUnit;
  fractionDigits: number;
  inputMode: TextFieldProps['inputMode'];
  hint: string;
  schema: NumberSchema;
  /** Whether a higher value is shown as a success. */
  isHigherBetter: boolean;
}

function createHistoryField(
  kind: HistoryKind,
  units: UnitSystem,
): HistoryField {
  return kind === 'ftp'
    ? {
        label: 'FTP',
        noun: 'FTP',
        unit: {symbol: 'W', size: 1},
        fractionDigits: 0,
        inputMode: 'numeric',
        hint: 'After a 20-minute test, use 95% of your average power.',
        schema: createFtpSchema({isOptional: false}),
        isHigherBetter: true,
      }
    : {
        label: 'Weight',
        noun: 'weight',
        unit: getDisplayUnit('weight', units),
        fractionDigits: 1,
        inputMode: 'decimal',
        hint: 'Without your bike and kit.',
        schema: createBodyWeightSchema(units),
        isHigherBetter: false,
      };
}

export function useHistoryField(kind: HistoryKind): HistoryField {
  return createHistoryField(kind, useUnits());
}
