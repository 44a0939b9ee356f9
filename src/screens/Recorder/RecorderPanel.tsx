import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useBottomInset} from '../../components';
import {createStyles, radii, spacing} from '../../theme';

/** How far the panel's rounded corners reach over the map. */
export const PANEL_OVERLAP = radii.card;

interface RecorderPanelProps {
  /** Stays visible when `children` scroll, as they do with large text on a small phone. */
  controls: ReactNode;
  children: ReactNode;
}

export function RecorderPanel({
  controls,
  children,
}: RecorderPanelProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return (
    <View style={[styles.panel, {paddingBottom}]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  panel: {
    flexShrink: 1,
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    // The dark map and the dark surface are nearly the same colour.
    boxShadow: `0 -2px 0 ${colors.border}, 0 -6px 20px rgba(0, 0, 0, 0.2)`,
  },
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  controls: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
}));
