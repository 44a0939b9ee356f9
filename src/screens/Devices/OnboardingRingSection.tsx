import {type ReactElement, useState} from 'react';
import {Button, Column, ListRow} from '../../components';
import {RingIllustration} from './RingIllustration';
import {RingScanner} from './RingScanner';
import {useUserDevices} from './useDevices';

/** Touches Bluetooth only once the rider asks, because the step is optional. */
export function OnboardingRingSection(): ReactElement {
  const {ring} = useUserDevices();
  const [isScanning, setIsScanning] = useState(false);
  if (ring) {
    return (
      <ListRow
        icon="check"
        tone="success"
        title={`${ring.name} is paired`}
        subtitle="Wear it tonight, and open Chainring in the morning."
      />
    );
  }
  if (isScanning) {
    return <RingScanner />;
  }
  return (
    <>
      <Column align="center">
        <RingIllustration size={148} />
      </Column>
      <Button
        label="Pair ring"
        icon="bluetooth"
        variant="secondary"
        onPress={() => setIsScanning(true)}
      />
    </>
  );
}
