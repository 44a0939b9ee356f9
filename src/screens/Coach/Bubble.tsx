import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {Text} from '../../components';
import {createStyles, radii, spacing} from '../../theme';

const TAIL_RADIUS = 6;

export function UserBubble({text}: {text: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.user]}>
      <Text selectable aria-label={`You: ${text}`} color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

interface CoachBubbleProps extends ViewProps {
  isWide?: boolean;
  children: ReactNode;
}

export function CoachBubble({
  isWide = false,
  ...props
}: CoachBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.bubble, styles.coach, isWide && styles.wide]}
      {...props}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  bubble: {
    maxWidth: '88%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md - 2,
    borderRadius: radii.tile + 2,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  coach: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surfaceMuted,
  },
  wide: {alignSelf: 'stretch', maxWidth: '100%'},
}));
