import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {type ColorName, type TextVariant, typography, useTheme} from '../theme';

const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const {colors} = useTheme();
  const isAlreadyLarge = variant === 'display' || variant === 'hero';
  return (
    <NativeText
      maxFontSizeMultiplier={isAlreadyLarge ? 1 : MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}
