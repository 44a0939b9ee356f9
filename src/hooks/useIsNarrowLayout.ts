import {useWindowDimensions} from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** True on a small phone with large text, where decoration has to give way to words. */
export function useIsNarrowLayout(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
