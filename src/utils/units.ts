export type UnitSystem = 'metric' | 'imperial';

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
export const CENTIMETERS_PER_INCH = 2.54;
export const GRAMS_PER_OUNCE = 28.3495;
export const KILOGRAMS_PER_POUND = 0.45359237;

export interface DisplayUnit {
  symbol: string;
  /** The size of one display unit in the stored unit: m, m/s or kg. */
  size: number;
}

const DISPLAY_UNITS = {
  distance: {
    metric: {symbol: 'km', size: 1000},
    imperial: {symbol: 'mi', size: METERS_PER_MILE},
  },
  elevation: {
    metric: {symbol: 'm', size: 1},
    imperial: {symbol: 'ft', size: METERS_PER_FOOT},
  },
  speed: {
    metric: {symbol: 'km/h', size: 1000 / 3600},
    imperial: {symbol: 'mph', size: METERS_PER_MILE / 3600},
  },
  weight: {
    metric: {symbol: 'kg', size: 1},
    imperial: {symbol: 'lb', size: KILOGRAMS_PER_POUND},
  },
} satisfies Record<string, Record<UnitSystem, DisplayUnit>>;

export type Dimension = keyof typeof DISPLAY_UNITS;

export function getDisplayUnit(
  dimension: Dimension,
  units: UnitSystem,
): DisplayUnit {
  return DISPLAY_UNITS[dimension][units];
}

export function convertToDisplay(
  storedValue: number,
  dimension: Dimension,
  units: UnitSystem,
): number {
  return storedValue / getDisplayUnit(dimension, units).size;
}

export function convertToStored(
  displayValue: number,
  dimension: Dimension,
  units: UnitSystem,
): number {
  return displayValue * getDisplayUnit(dimension, units).size;
}
