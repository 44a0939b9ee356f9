import {focusManager} from '@tanstack/react-query';
import {parseISO} from 'date-fns';
import {useMemo, useSyncExternalStore} from 'react';
import {formatIsoDate} from '../utils/format';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToDate(listener: () => void): () => void {
  const interval = setInterval(listener, CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** The start of the current local day. It changes at midnight, also while the app stays open. */
export function useToday(): Date {
  const isoDate = useSyncExternalStore(subscribeToDate, () =>
    formatIsoDate(new Date()),
  );
  return useMemo(() => parseISO(isoDate), [isoDate]);
}
