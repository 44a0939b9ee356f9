import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../theme';
import {Row} from '../Layout';
import {Text} from '../Text';

export function Legend({
  items,
}: {
  items: readonly {label: string; color: string}[];
}): ReactElement {
  return (
    <Row gap="none" style={styles.legend}>
      {items.map(({label, color}) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, {backgroundColor: color}]} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {flexWrap: 'wrap', columnGap: spacing.md},
  swatch: {width: 10, height: 10, borderRadius: radii.pill},
});
