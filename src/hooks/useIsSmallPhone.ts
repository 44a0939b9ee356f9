import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on the narrowest phones, whatever the text size. */
export function useIsSmallPhone(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
