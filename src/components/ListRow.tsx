import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import {createStyles, radii, sizes, spacing} from '../theme';
import {Icon, IconDisc, type IconName} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';
import type {Tone} from './tones';
import {Touchable} from './Touchable';

interface RowTextProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowText({title, subtitle, icon, tone}: RowTextProps): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <>
      {icon && !isNarrowLayout && <IconDisc name={icon} tone={tone} />}
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

interface ListRowProps extends RowTextProps {
  /** Replaces the chevron of a pressable row. Put a control here only without `onPress`. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  accessory,
  onPress,
  ...textProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowText {...textProps} />
        {accessory}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <RowText {...textProps} />
      {accessory === undefined ? (
        <Icon name="chevron-right" color="textMuted" />
      ) : (
        accessory
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...textProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={textProps.title}
      aria-checked={value}
      accessibilityHint={textProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <RowText {...textProps} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  checkedThumb: {backgroundColor: colors.onPrimary},
}));
