import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {type ColorName, createStyles, radii, useTheme} from '../theme';
import {type Tone, TONE_COLORS} from './tones';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its label. */
export function Icon({
  name,
  size = 24,
  color = 'text',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}

interface IconDiscProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconDisc({
  name,
  size = 44,
  tone = 'primary',
}: IconDiscProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      <Icon name={name} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
