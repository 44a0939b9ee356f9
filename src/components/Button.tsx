import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import {type ColorName, radii, sizes, spacing, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TONE_COLORS} from './tones';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: TONE_COLORS.primary,
  destructive: TONE_COLORS.error,
  plain: {foreground: 'primary', background: null},
  header: {foreground: 'onHeader', background: null},
  floating: {foreground: 'text', background: 'surface'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName | null}
>;

const HEIGHTS = {
  small: sizes.touchTarget,
  regular: sizes.button,
  large: sizes.largeButton,
};

interface CommonProps {
  label: string;
  onPress: () => void;
  /** `header` sits on the dark header or the gradient; `floating` sits on a map or the page. */
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof HEIGHTS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends CommonProps {
  icon?: IconName;
  isLoading?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const {foreground, background} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles.labelled,
        isNarrowLayout && styles.narrow,
        {minHeight: HEIGHTS[size]},
        variant === 'floating' && [
          styles.outlined,
          {borderColor: colors.border},
        ],
        background && {backgroundColor: colors[background]},
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon &&
        !isNarrowLayout && (
          <Icon
            name={icon}
            size={size === 'small' ? 18 : 22}
            color={foreground}
          />
        )
      )}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'heading'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'secondary',
  size = 'small',
  isDisabled = false,
  style,
}: CommonProps & {icon: IconName}): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.base,
        {width: HEIGHTS[size], height: HEIGHTS[size]},
        background && {backgroundColor: colors[background]},
        style,
      ]}>
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  labelled: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  // The dark map is the colour of the dark surface.
  outlined: {borderWidth: 1},
  narrow: {paddingHorizontal: spacing.md},
  label: {flexShrink: 1},
});
