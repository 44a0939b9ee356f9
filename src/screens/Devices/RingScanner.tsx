import type {ReactElement, ReactNode} from 'react';
import {useAppServices} from '../../core/AppServicesContext';
import {isRingAdvertisement} from '../../devices/ring/setup';
import {DeviceScanner} from './DeviceScanner';

interface RingScannerProps {
  header?: ReactNode;
  onPaired?: () => void;
}

export function RingScanner({
  header,
  onPaired,
}: RingScannerProps): ReactElement {
  const {devices, platform} = useAppServices();
  return (
    <DeviceScanner
      header={header}
      noun="ring"
      advice="Charge the ring and hold it next to your phone. Close the QRing app too: the ring talks to one app at a time."
      unsupportedText="That ring isn’t supported. Chainring works with rings sold for the QRing app."
      isMatch={isRingAdvertisement}
      describe={() => ({icon: 'circle-double', label: 'Smart ring'})}
      connect={async advertisement => {
        await devices.ring.pair(advertisement);
        onPaired?.();
        // For the reminder after 48 hours without a sync.
        await platform.permissions.request('notifications');
      }}
    />
  );
}
