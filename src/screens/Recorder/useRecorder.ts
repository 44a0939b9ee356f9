import {useSyncExternalStore} from 'react';
import {useAppServices} from '../../core/AppServicesContext';
import type {RecorderSnapshot} from '../../recording/recorder';

/** Renders again when the selected value changes. `select` must not create an object. */
export function useRecorder<Value>(
  select: (snapshot: RecorderSnapshot) => Value,
): Value {
  const {recorder} = useAppServices();
  return useSyncExternalStore(recorder.subscribe, () =>
    select(recorder.getSnapshot()),
  );
}

/** True from Start until the ride is saved or discarded. */
export function useIsRideActive(): boolean {
  return useRecorder(({ride}) => ride !== null);
}
