import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import {radii, sizes, spacing, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {type Tone, TONE_COLORS} from './tones';
import {Touchable} from './Touchable';

/** The light tints are close to the page colour, so a banner has a faint outline. */
const BORDER_ALPHA_HEX = '29';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

/** An inline notice or error, with at most one action. */
export function Banner({
  message,
  tone = 'neutral',
  icon,
  action,
}: BannerProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONE_COLORS[tone];
  const isProblem = tone === 'error' || tone === 'warning';
  const hasIcon = !(useIsNarrowLayout() && action);
  return (
    <Row
      gap="sm"
      style={[
        styles.banner,
        {
          backgroundColor: colors[background],
          borderColor: colors[foreground] + BORDER_ALPHA_HEX,
        },
      ]}>
      {hasIcon && (
        <Icon
          name={
            icon ?? (isProblem ? 'alert-circle-outline' : 'information-outline')
          }
          size={20}
          color={foreground}
        />
      )}
      <Text
        role={isProblem ? 'alert' : undefined}
        variant="captionStrong"
        color={foreground}
        style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="bodyStrong"
            color={foreground}
            style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderWidth: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  message: {flex: 1, paddingVertical: spacing.md},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: {textDecorationLine: 'underline'},
});
