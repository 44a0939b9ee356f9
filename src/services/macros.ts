import type {Schemas} from './apiClient';

export type Macros = Schemas['Macros'];

export function sumMacros(values: readonly Macros[]): Macros {
  const sum = (name: keyof Macros): number =>
    values.reduce((total, value) => total + value[name], 0);
  return {
    kcal: sum('kcal'),
    carbG: sum('carbG'),
    proteinG: sum('proteinG'),
    fatG: sum('fatG'),
  };
}

export function scaleMacros(macros: Macros, factor: number): Macros {
  return {
    kcal: macros.kcal * factor,
    carbG: macros.carbG * factor,
    proteinG: macros.proteinG * factor,
    fatG: macros.fatG * factor,
  };
}
