import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row, Text} from '../../components';
import {getPowerZoneIndex, POWER_ZONE_NAMES} from '../../recording/metrics';
import {getZoneColor, ON_DATA_COLOR, radii, spacing} from '../../theme';

interface ZoneStripProps {
  powerW: number | null;
  ftpW: number;
}

/** The seven power zones; the current one widens and shows its name. */
export function ZoneStrip({powerW, ftpW}: ZoneStripProps): ReactElement {
  const currentIndex = powerW === null ? null : getPowerZoneIndex(powerW, ftpW);
  const label =
    currentIndex === null
      ? 'No power zone'
      : `Power zone ${currentIndex + 1}, ${POWER_ZONE_NAMES[currentIndex]}`;
  return (
    <Row accessible role="img" aria-label={label} gap="xs" style={styles.strip}>
      {POWER_ZONE_NAMES.map((name, index) => (
        <View
          key={name}
          style={[
            index === currentIndex ? styles.currentZone : styles.zone,
            {backgroundColor: getZoneColor(index)},
          ]}>
          {index === currentIndex && (
            <Text
              variant="bodyStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.name}>
              {`Z${index + 1} ${name}`}
            </Text>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {height: 28},
  zone: {flex: 1, height: spacing.sm, borderRadius: radii.pill, opacity: 0.5},
  currentZone: {
    width: 132,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  name: {color: ON_DATA_COLOR},
});
