import type {Macros} from '../../services/macros';
import {dataColors} from '../../theme';
import {formatNumber} from '../../utils/format';

export interface Nutrient {
  key: keyof Macros;
  label: string;
  unit: string;
  color: string;
}

export const ENERGY: Nutrient = {
  key: 'kcal',
  label: 'Energy',
  unit: 'kcal',
  color: dataColors.blue,
};

export const MACRONUTRIENTS: Nutrient[] = [
  {key: 'carbG', label: 'Carbs', unit: 'g', color: dataColors.orange},
  {key: 'proteinG', label: 'Protein', unit: 'g', color: dataColors.purple},
  {key: 'fatG', label: 'Fat', unit: 'g', color: dataColors.green},
];

export const NUTRIENTS = [ENERGY, ...MACRONUTRIENTS];

/** "68 g carbs · 13 g protein · 7 g fat" */
export function formatMacronutrients(macros: Macros): string {
  return MACRONUTRIENTS.map(
    ({key, label}) => `${formatNumber(macros[key])} g ${label.toLowerCase()}`,
  ).join(' · ');
}
