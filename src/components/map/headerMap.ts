import type {ViewStyle} from 'react-native';
import {spacing} from '../../theme';
import {HEADER_OVERLAP} from '../Header';
import {resolveInsets} from './camera';

const CARD_OVERLAP = 40;

export const HEADER_MAP_INSETS = resolveInsets({
  top: HEADER_OVERLAP,
  bottom: CARD_OVERLAP,
});

/** For a page's first child: reaches the screen's edges and lies under the header and the first card. */
export function createHeaderMapStyle(height: number): ViewStyle {
  return {
    height,
    marginTop: -HEADER_OVERLAP - spacing.md,
    marginHorizontal: -spacing.md,
    marginBottom: -CARD_OVERLAP - spacing.md,
  };
}
