import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column, Row, Text} from '../../components';
import {getZoneColor, ON_DATA_COLOR, radii} from '../../theme';

interface ZoneListProps {
  zones: {name: string; min: number; max: number | null}[];
  unit: string;
}

export function ZoneList({zones, unit}: ZoneListProps): ReactElement {
  return (
    <Column gap="sm">
      {zones.map(({name, min, max}, zoneIndex) => (
        <Row key={name} accessible>
          <View
            style={[styles.badge, {backgroundColor: getZoneColor(zoneIndex)}]}>
            <Text variant="captionStrong" style={styles.badgeLabel}>
              Z{zoneIndex + 1}
            </Text>
          </View>
          <Text style={styles.name}>{name}</Text>
          <Text variant="bodyStrong">
            {max === null ? `${min}+` : `${min}–${max}`}
            <Text variant="caption" color="textMuted">{` ${unit}`}</Text>
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 36,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badgeLabel: {color: ON_DATA_COLOR},
  name: {flex: 1},
});
