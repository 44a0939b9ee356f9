import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 660;

/** True on a phone so short that the map needs the space more than the figures do. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
