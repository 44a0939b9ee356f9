import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import {type ColorName, sizes, spacing} from '../theme';
import {Explainable} from './Explainable';
import type {GlossaryTerm} from './glossary';
import {Row} from './Layout';
import {Text} from './Text';

export interface StatProps {
  label: string;
  value: string;
  unit?: string;
  term?: GlossaryTerm;
  color?: ColorName;
  /** Centred and white, for the gradient. */
  isOnGradient?: boolean;
}

/** A figure above its label. Its accessible name is "label: value unit". */
export function Stat({
  label,
  value,
  unit,
  term,
  color = 'text',
  isOnGradient = false,
}: StatProps): ReactElement {
  const align = isOnGradient ? 'center' : 'left';
  const captionColor = isOnGradient ? 'onHeader' : 'textMuted';
  // Beside the ring, or in a narrow column, there is little room to grow.
  const maxFontScale = useIsNarrowLayout() || isOnGradient ? 1.1 : 1.3;
  const unitSuffix = unit ? ` ${unit}` : '';
  const isLong = value.length > (isOnGradient ? 6 : 7);
  return (
    <Explainable
      term={term}
      label={`${label}: ${value}${unitSuffix}`}
      style={styles.stat}>
      <Row
        gap="none"
        align="baseline"
        justify={isOnGradient ? 'center' : 'flex-start'}>
        <Text
          variant={isLong ? 'title' : 'figure'}
          color={isOnGradient ? 'onHeader' : color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          adjustsFontSizeToFit
          style={styles.value}>
          {value}
        </Text>
        {unit ? (
          <Text
            variant="caption"
            color={captionColor}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </Row>
      <Text
        variant="caption"
        color={captionColor}
        align={align}
        maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </Explainable>
  );
}

/** Columns of equal width, so that changing figures do not move their neighbours. */
export function StatGrid({
  columnCount = 3,
  children,
}: {
  columnCount?: number;
  children: ReactNode;
}): ReactElement {
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.cell, {width}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: {minHeight: sizes.touchTarget},
  // One line height for every size keeps the labels of a row on one baseline.
  value: {flexShrink: 1, lineHeight: 30},
  unit: {marginLeft: 3},
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md},
  cell: {paddingRight: spacing.sm},
});
