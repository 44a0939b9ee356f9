import {useState} from 'react';
import {useTheme} from '../../../theme';
import type {CardFormat} from './RideCard';

export interface CardOptions {
  format: CardFormat;
  appearance: 'light' | 'dark';
  /** Null until the rider chooses. */
  figureLabels: string[] | null;
  hasRecords: boolean;
}

export function useCardOptions(): [
  CardOptions,
  (changes: Partial<CardOptions>) => void,
] {
  const {isDark} = useTheme();
  const [options, setOptions] = useState<CardOptions>({
    format: 'square',
    appearance: isDark ? 'dark' : 'light',
    figureLabels: null,
    hasRecords: true,
  });
  return [
    options,
    changes => setOptions(current => ({...current, ...changes})),
  ];
}
