import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Column, Pill, Row, Text} from '../../components';
import {isBatteryLow} from '../../devices/lights/lightModels';
import type {LightStatus} from '../../devices/lights/lightSession';
import type {LightModel, LightSetting} from '../../devices/lights/lightTypes';
import {spacing} from '../../theme';
import {formatDuration} from '../../utils/format';
import {LINK_DESCRIPTIONS} from '../Devices/deviceText';
import {LightPreview} from './LightPreview';

/** The setting of a light that is connected and on. */
export function getLitSetting(
  status: LightStatus | undefined,
): LightSetting | null {
  return status?.linkStatus === 'connected' &&
    typeof status.setting === 'object'
    ? status.setting
    : null;
}

function StatusPills({
  status,
}: {
  status: LightStatus | undefined;
}): ReactElement {
  if (status === undefined) {
    return <Pill label="Not paired with this phone" tone="warning" />;
  }
  const {linkStatus, batteryPercent, remainingMinutes, setting} = status;
  const isConnected = linkStatus === 'connected';
  return (
    <>
      <Pill {...LINK_DESCRIPTIONS[linkStatus]} />
      {isConnected &&
        batteryPercent !== null &&
        (isBatteryLow(batteryPercent) ? (
          <Pill
            icon="battery-alert"
            tone="error"
            label={`Low, ${batteryPercent}%`}
          />
        ) : (
          <Pill icon="battery-high" label={`${batteryPercent}%`} />
        ))}
      {isConnected && remainingMinutes !== null && setting !== 'off' && (
        <Pill label={`${formatDuration(remainingMinutes * 60)} left`} />
      )}
    </>
  );
}

interface LightCardProps {
  model: LightModel;
  setting: LightSetting | null;
  /** Undefined for a light that is not paired with this phone. */
  status: LightStatus | undefined;
  title: string;
  subtitle: string;
  accessory?: ReactNode;
  onPress?: () => void;
}

export function LightCard({
  model,
  setting,
  status,
  title,
  subtitle,
  accessory,
  onPress,
}: LightCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <LightPreview model={model} setting={setting} />
      <Column gap="sm" style={styles.details}>
        <Row>
          <Column gap="none" isFlexible>
            <Text variant="title">{title}</Text>
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          </Column>
          {accessory}
        </Row>
        <Row gap="xs" style={styles.pills}>
          <StatusPills status={status} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  details: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  pills: {flexWrap: 'wrap'},
});
