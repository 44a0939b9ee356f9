import type {ReactElement} from 'react';
import {Card, Stat, StatGrid} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {Ride} from '../../services/rides.api';
import {formatNumber, getQuantity} from '../../utils/format';

export function DetailsCard({ride}: {ride: Ride}): ReactElement | null {
  const units = useUnits();
  if (ride.durationS === null) {
    return null;
  }
  return (
    <Card title="Details" accessory={`At FTP ${formatNumber(ride.ftpW)} W`}>
      <StatGrid>
        <Stat label="Avg power" value={formatNumber(ride.avgPowerW)} unit="W" />
        <Stat label="Max power" value={formatNumber(ride.maxPowerW)} unit="W" />
        <Stat
          label="Per kilo"
          term="wattsPerKg"
          value={formatNumber(ride.wattsPerKg, 1)}
          unit="W/kg"
        />
        <Stat
          label="Avg speed"
          {...getQuantity(ride.avgSpeedMs, 'speed', units)}
        />
        <Stat
          label="Max speed"
          {...getQuantity(ride.maxSpeedMs, 'speed', units)}
        />
        <Stat
          label="Work"
          term="work"
          value={formatNumber(ride.workKj)}
          unit="kJ"
        />
        {ride.avgHr !== null && (
          <Stat label="Avg HR" value={formatNumber(ride.avgHr)} unit="bpm" />
        )}
        {ride.maxHr !== null && (
          <Stat label="Max HR" value={formatNumber(ride.maxHr)} unit="bpm" />
        )}
        {ride.avgCadence !== null && (
          <Stat
            label="Cadence"
            value={formatNumber(ride.avgCadence)}
            unit="rpm"
          />
        )}
      </StatGrid>
    </Card>
  );
}
