import {type ReactElement, useState} from 'react';
import {
  Banner,
  Button,
  Card,
  Column,
  Divider,
  Pill,
  Row,
  Text,
} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import type {PairedRing} from '../../devices/devicesSlice';
import {listMeasurements} from '../../devices/ring/commands';
import {MISSING_VALUE} from '../../utils/format';
import {formatHistoryNames, LINK_DESCRIPTIONS} from './deviceText';
import {RingIllustration} from './RingIllustration';
import {formatLastSync, RingNotice} from './RingNotice';
import {UnpairSheet} from './UnpairSheet';
import {useRingStatus} from './useDevices';

function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Row>
      <Text color="textMuted">{label}</Text>
      <Column isFlexible>
        <Text variant="bodyStrong" align="right">
          {value}
        </Text>
      </Column>
    </Row>
  );
}

function RingDetails({ring}: {ring: PairedRing}): ReactElement {
  const {battery, capabilities, firmware} = ring;
  const missingKinds = (['hrv', 'spo2', 'temp'] as const).filter(
    kind => capabilities && !listMeasurements(capabilities).includes(kind),
  );
  return (
    <>
      <DetailRow
        label="Battery"
        value={
          battery
            ? `${battery.percent}%${battery.isCharging ? ', charging' : ''}`
            : MISSING_VALUE
        }
      />
      <DetailRow label="Firmware" value={firmware ?? MISSING_VALUE} />
      {missingKinds.length > 0 && (
        <Banner
          message={`This model doesn’t measure ${formatHistoryNames(missingKinds, 'or')}.`}
        />
      )}
    </>
  );
}

export function RingCard({onPair}: {onPair: () => void}): ReactElement {
  const {devices} = useAppServices();
  const {ring, linkStatus, syncProgress} = useRingStatus();
  const [isUnpairing, setIsUnpairing] = useState(false);
  return (
    <Card>
      <Row gap="lg">
        <RingIllustration size={84} />
        <Column gap="xs" align="flex-start" isFlexible>
          <Text role="heading" variant="title">
            {ring?.name ?? 'Smart ring'}
          </Text>
          <Text variant="caption" color="textMuted">
            {ring
              ? formatLastSync(ring)
              : 'For readiness, sleep, HRV and heart rate on rides.'}
          </Text>
          {ring && <Pill {...LINK_DESCRIPTIONS[linkStatus ?? 'connecting']} />}
        </Column>
      </Row>
      {ring ? (
        <>
          <Divider />
          <RingDetails ring={ring} />
          {linkStatus === 'outOfRange' && (
            <Banner message="It reconnects by itself when it’s near. If it doesn’t, charge it, close the QRing app, or pair it in your phone’s Bluetooth settings." />
          )}
          <RingNotice showsDisconnection={false} />
          <Row gap="sm">
            <Column isFlexible>
              <Button
                label="Sync now"
                isDisabled={
                  syncProgress !== null ||
                  linkStatus === 'connecting' ||
                  linkStatus === 'bluetoothOff'
                }
                onPress={devices.ring.sync}
              />
            </Column>
            <Column isFlexible>
              <Button
                label="Unpair"
                variant="secondary"
                onPress={() => setIsUnpairing(true)}
              />
            </Column>
          </Row>
        </>
      ) : (
        <>
          <RingNotice />
          <Button label="Pair ring" onPress={onPair} />
        </>
      )}
      {isUnpairing && <UnpairSheet onClose={() => setIsUnpairing(false)} />}
    </Card>
  );
}
