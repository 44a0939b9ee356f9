import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row, Text} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import {spacing} from '../../theme';
import {getQuantity, MISSING_VALUE} from '../../utils/format';
import {useIsCompact} from './useIsCompact';

interface PrimaryFiguresProps {
  powerW: number | null;
  powerLabel: string;
  speedMs: number | null;
  isDimmed: boolean;
}

/** Power and speed, large enough to read from the handlebar. */
export function PrimaryFigures({
  powerW,
  powerLabel,
  speedMs,
  isDimmed,
}: PrimaryFiguresProps): ReactElement {
  const isCompact = useIsCompact();
  const speed = getQuantity(speedMs, 'speed', useUnits());
  const power = powerW === null ? MISSING_VALUE : String(Math.round(powerW));
  const color = isDimmed ? 'textMuted' : 'text';
  return (
    <Row align="flex-end" justify="space-between">
      <View
        accessible
        role="group"
        aria-label={`${powerLabel}: ${power} W`}
        style={styles.power}>
        <Row gap="xs" align="baseline">
          <Text variant={isCompact ? 'display' : 'hero'} color={color}>
            {power}
          </Text>
          <Text variant="title" color="textMuted">
            W
          </Text>
        </Row>
        <Text
          variant="caption"
          color="textMuted"
          style={!isCompact && styles.heroLabel}>
          {powerLabel}
        </Text>
      </View>
      <View
        accessible
        role="group"
        aria-label={`Speed: ${speed.value} ${speed.unit}`}>
        <Text variant="display" color={color} align="right">
          {speed.value}
        </Text>
        <Text variant="caption" color="textMuted" align="right">
          {speed.unit}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  power: {flexShrink: 1},
  // Puts the power and the speed on one baseline.
  heroLabel: {marginTop: -spacing.sm},
});
