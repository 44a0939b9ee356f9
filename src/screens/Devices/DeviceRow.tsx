import type {ReactElement} from 'react';
import {type IconName, ListRow, Pill} from '../../components';
import type {LinkStatus} from '../../devices/link';
import {LINK_DESCRIPTIONS} from './deviceText';

interface DeviceRowProps {
  icon: IconName;
  name: string;
  subtitle: string;
  linkStatus: LinkStatus;
  onPress: () => void;
}

/** A paired device with the state of its connection. */
export function DeviceRow({
  name,
  linkStatus,
  ...rowProps
}: DeviceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={name}
      accessory={<Pill {...LINK_DESCRIPTIONS[linkStatus]} />}
    />
  );
}
