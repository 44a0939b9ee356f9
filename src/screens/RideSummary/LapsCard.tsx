import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Column,
  Divider,
  Row,
  Text,
  type TextProps,
} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {Ride} from '../../services/rides.api';
import {
  formatCount,
  formatNumber,
  formatQuantity,
  formatTimer,
  getQuantity,
} from '../../utils/format';
import {getDisplayUnit} from '../../utils/units';

const COLLAPSED_LAP_COUNT = 8;

interface TableRowProps extends Pick<TextProps, 'variant' | 'color'> {
  cells: string[];
  /** A row without a label is hidden from screen readers. */
  label?: string;
}

function TableRow({cells, label, ...textProps}: TableRowProps): ReactElement {
  return (
    <Row
      gap="xs"
      accessible
      role="group"
      aria-label={label}
      aria-hidden={!label}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          {...textProps}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={index === 0 ? styles.firstCell : styles.cell}>
          {cell}
        </Text>
      ))}
    </Row>
  );
}

export function LapsCard({laps}: Pick<Ride, 'laps'>): ReactElement | null {
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  if (laps.length === 0) {
    return null;
  }
  const visibleLaps = isExpanded ? laps : laps.slice(0, COLLAPSED_LAP_COUNT);
  return (
    <Card title="Laps" accessory={formatCount(laps.length, 'lap')}>
      <Column gap="sm">
        <TableRow
          variant="caption"
          color="textMuted"
          cells={[
            'Lap',
            'Time',
            getDisplayUnit('distance', units).symbol,
            getDisplayUnit('speed', units).symbol,
            'Watts',
          ]}
        />
        <Divider />
        {visibleLaps.map((lap, index) => (
          <TableRow
            key={index}
            variant="bodyStrong"
            label={`Lap ${index + 1}: ${formatTimer(lap.durationS)}, ${formatQuantity(lap.distanceM, 'distance', units)}, ${formatQuantity(lap.avgSpeedMs, 'speed', units)}, ${formatNumber(lap.avgPowerW)} W`}
            cells={[
              String(index + 1),
              formatTimer(lap.durationS),
              getQuantity(lap.distanceM, 'distance', units).value,
              getQuantity(lap.avgSpeedMs, 'speed', units).value,
              formatNumber(lap.avgPowerW),
            ]}
          />
        ))}
      </Column>
      {visibleLaps.length < laps.length && (
        <Button
          label="Show all laps"
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  firstCell: {flex: 1},
  cell: {flex: 2, textAlign: 'right'},
});
