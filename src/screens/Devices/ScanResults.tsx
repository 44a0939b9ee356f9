import {useMutation} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Column,
  type IconName,
  ListRow,
  Notice,
  Row,
  Text,
} from '../../components';
import {UnsupportedDeviceError} from '../../devices/link';
import type {Advertisement} from '../../platform/bluetooth';
import {sizes, useTheme} from '../../theme';
import {useDeviceScan} from './useDeviceScan';

const STRONG_SIGNAL_RSSI = -70;

export interface ScanResultsProps {
  /** Shown above the search and its results, but not above a notice. */
  header?: ReactNode;
  /** Completes "Looking for your …". */
  noun: string;
  /** What to try when nothing is found. */
  advice: string;
  /** Shown when `connect` rejects with UnsupportedDeviceError. */
  unsupportedText: string;
  /** Must keep its identity between renders. */
  isMatch(advertisement: Advertisement): boolean;
  describe(advertisement: Advertisement): {icon: IconName; label: string};
  connect(advertisement: Advertisement): Promise<void>;
  onScanAgain(): void;
}

function describeSignal({rssi}: Advertisement): string {
  return rssi !== null && rssi < STRONG_SIGNAL_RSSI ? ' · weak signal' : '';
}

export function ScanResults({
  header,
  noun,
  advice,
  unsupportedText,
  isMatch,
  describe,
  connect,
  onScanAgain,
}: ScanResultsProps): ReactElement {
  const {colors} = useTheme();
  const {status, devices} = useDeviceScan(isMatch);
  const connection = useMutation({mutationFn: connect});

  if (status !== 'scanning' && devices.length === 0) {
    const hasFailed = status === 'failed';
    return (
      <Notice
        icon="magnify"
        tone="neutral"
        title={hasFailed ? 'The search didn’t start' : `No ${noun} found`}
        message={
          hasFailed ? 'Switch Bluetooth off and on, then search again.' : advice
        }
        action={{label: 'Search again', onPress: onScanAgain}}
      />
    );
  }
  return (
    <Column>
      {header}
      {devices.map(device => {
        const {icon, label} = describe(device);
        const name = device.name ?? label;
        const isConnecting =
          connection.isPending && connection.variables.bleId === device.bleId;
        return (
          <ListRow
            key={device.bleId}
            icon={icon}
            title={name}
            subtitle={
              isConnecting ? 'Connecting…' : label + describeSignal(device)
            }
            accessory={
              <Button
                label="Connect"
                accessibilityLabel={`Connect ${name}`}
                variant="secondary"
                size="small"
                isLoading={isConnecting}
                isDisabled={connection.isPending && !isConnecting}
                onPress={() => connection.mutate(device)}
              />
            }
          />
        );
      })}
      {connection.error && (
        <Banner
          tone="error"
          message={
            connection.error instanceof UnsupportedDeviceError
              ? unsupportedText
              : `Couldn’t connect. ${advice}`
          }
        />
      )}
      {status === 'scanning' ? (
        <Row gap="sm" justify="center" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text color="textMuted">
            {devices.length > 0
              ? 'Still looking…'
              : `Looking for your ${noun}…`}
          </Text>
        </Row>
      ) : (
        <Button label="Search again" variant="plain" onPress={onScanAgain} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({progress: {minHeight: sizes.button}});
