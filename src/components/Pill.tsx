import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles, radii, sizes, spacing, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {type Tone, TONE_COLORS} from './tones';
import {Touchable} from './Touchable';

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A status label. */
export function Pill({label, icon, tone = 'neutral'}: PillProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Leave undefined for a chip that is an action and has no state. */
  isSelected?: boolean;
}

/** A filter, a choice among many, or a quick action. */
export function Chip({
  label,
  onPress,
  icon,
  isSelected,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.chipTarget}>
      <View
        style={[styles.pill, styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="bodyStrong" color={color} style={styles.chipLabel}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Wraps `Chip`s into rows. Their touch targets provide the gap between the rows. */
export function ChipGroup({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyles(({colors}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  chipTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
  chipLabel: {flexShrink: 1},
}));
