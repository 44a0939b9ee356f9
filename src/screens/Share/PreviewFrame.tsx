import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import type {Size} from './routePath';

/** Leaves room for the first options below the preview. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.54;

export const STORY_SIZE: Size = {width: 360, height: 640};

/** The largest size of the same proportions that suits the window. */
export function usePreviewSize({width, height}: Size): Size {
  const window = useWindowDimensions();
  const scale = Math.min(
    (window.width - 2 * spacing.md) / width,
    (window.height * MAX_WINDOW_HEIGHT_FRACTION) / height,
  );
  return {width: width * scale, height: height * scale};
}

export function PreviewFrame({
  size,
  children,
}: {
  size: Size;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, size]}>
      {children}
      <View style={styles.rim} />
    </View>
  );
}

const useStyles = createStyles(({colors, isDark}) => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  rim: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radii.card,
    borderWidth: isDark ? 1 : 3,
    borderColor: isDark ? colors.headerRim : colors.surface,
  },
}));
