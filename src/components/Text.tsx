import type {ReactElement, ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {type ColorName, type TextVariant, typography, useTheme} from '../theme';

const MAX_FONT_SCALE = 1.6;

const UNIT_SPACE_PATTERN =
  /(\d) (?=(?:bpm|exercises?|ft|g|kcal|kJ|km|m|mi|min|ml|ms|TSS|W)\b)/g;
const NUTRIENT_SPACE_PATTERN = /\b(g) (?=(?:carbs|fat|protein)\b)/g;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Prevents a line break between a figure and its unit. */
export function joinUnits(text: string): string {
  return text
    .replace(UNIT_SPACE_PATTERN, '$1\u00A0')
    .replace(NUTRIENT_SPACE_PATTERN, '$1\u00A0');
}

/** Applies `joinUnits` to a list such as "52 min · 275 W". */
function joinListUnits(children: ReactNode): ReactNode {
  return typeof children === 'string' && children.includes(' · ')
    ? joinUnits(children)
    : children;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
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
      {...props}>
      {joinListUnits(children)}
    </NativeText>
  );
}
