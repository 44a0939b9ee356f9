import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components';
import type {LatLon} from '../../../platform/map';
import {darkTheme, spacing, ThemeContext} from '../../../theme';
import {Backdrop} from '../Backdrop';
import {PreviewFrame, STORY_SIZE, usePreviewSize} from '../PreviewFrame';
import {RouteDrawing} from '../RouteDrawing';

interface PosterProps {
  lines: LatLon[][];
  title: string;
  message: string;
  /** Shown above the title. */
  children?: ReactNode;
}

/** Stands in for the clip until it can play. */
export function Poster({
  lines,
  title,
  message,
  children,
}: PosterProps): ReactElement {
  const size = usePreviewSize(STORY_SIZE);
  return (
    <PreviewFrame size={size}>
      <ThemeContext value={darkTheme}>
        <Backdrop {...size} />
        <View style={[styles.content, size]}>
          <RouteDrawing lines={lines} />
          {children}
          <View aria-live="polite">
            <Text variant="heading" align="center">
              {title}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {message}
            </Text>
          </View>
        </View>
      </ThemeContext>
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xl},
});
