import type {UnitSystem} from '../utils/units';
import {usePreferences} from './usePreferences';

export function useUnits(): UnitSystem {
  return usePreferences().units;
}
