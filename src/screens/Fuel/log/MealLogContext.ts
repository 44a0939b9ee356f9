import {createContext, useContext} from 'react';
import type {Draft} from './draft';
import type {DraftItem} from './draftItem';

export interface MealLog {
  draft: Draft;
  changeDraft(changes: Partial<Draft>): void;
  /** A meal's source is that of its first items. */
  addItems(items: DraftItem[], source: Draft['source']): void;
  /** Leaves the stack without a confirmation, once the draft is saved or deleted. */
  close(): void;
}

export const MealLogContext = createContext<MealLog | null>(null);

export function useMealLog(): MealLog {
  const mealLog = useContext(MealLogContext);
  if (mealLog === null) {
    throw new Error('useMealLog must be called inside MealLogStack');
  }
  return mealLog;
}
