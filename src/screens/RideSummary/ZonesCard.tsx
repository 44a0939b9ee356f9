import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Column,
  Explainable,
  ProgressBar,
  Row,
  Text,
} from '../../components';
import {HR_ZONE_NAMES, POWER_ZONE_NAMES} from '../../recording/metrics';
import type {Ride} from '../../services/rides.api';
import {getZoneColor, sizes, spacing} from '../../theme';
import {formatNumber, formatTimer} from '../../utils/format';

interface ZonesCardProps {
  title: string;
  accessory?: ReactNode;
  zoneNames: readonly string[];
  zoneSeconds: readonly number[] | null;
}

function ZonesCard({
  title,
  accessory,
  zoneNames,
  zoneSeconds,
}: ZonesCardProps): ReactElement | null {
  const totalS = zoneSeconds?.reduce((sum, seconds) => sum + seconds, 0);
  if (!zoneSeconds || !totalS) {
    return null;
  }
  const longestS = Math.max(...zoneSeconds);
  return (
    <Card title={title} accessory={accessory}>
      <Column gap="sm">
        {zoneSeconds.map((seconds, zoneIndex) => {
          const name = `Z${zoneIndex + 1} ${zoneNames[zoneIndex]}`;
          const percent = `${formatNumber((100 * seconds) / totalS)}%`;
          return (
            <Row
              key={zoneIndex}
              gap="sm"
              accessible
              role="group"
              aria-label={`${name}: ${formatTimer(seconds)}, ${percent}`}>
              <Text
                variant="caption"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
                style={styles.name}>
                {name}
              </Text>
              <View aria-hidden style={styles.bar}>
                <ProgressBar
                  label={name}
                  fraction={seconds / longestS}
                  color={getZoneColor(zoneIndex)}
                />
              </View>
              <Text variant="captionStrong" align="right" style={styles.time}>
                {formatTimer(seconds)}
              </Text>
              <Text
                variant="caption"
                color="textMuted"
                align="right"
                style={styles.percent}>
                {percent}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}

export function PowerZonesCard({ride}: {ride: Ride}): ReactElement {
  const zone2Text = `${formatNumber(ride.z2Min)} min in zone 2`;
  return (
    <ZonesCard
      title="Power zones"
      zoneNames={POWER_ZONE_NAMES}
      zoneSeconds={ride.zoneSecondsPower}
      accessory={
        <Explainable term="zone2" label={zone2Text} style={styles.zone2}>
          <Text variant="caption" color="textMuted" align="right">
            {zone2Text}
          </Text>
        </Explainable>
      }
    />
  );
}

export function HeartRateZonesCard({ride}: {ride: Ride}): ReactElement {
  return (
    <ZonesCard
      title="Heart-rate zones"
      zoneNames={HR_ZONE_NAMES}
      zoneSeconds={ride.zoneSecondsHr}
    />
  );
}

const styles = StyleSheet.create({
  name: {width: '38%'},
  bar: {flex: 1},
  time: {minWidth: 48},
  percent: {minWidth: 32},
  zone2: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
