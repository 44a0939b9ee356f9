import {type ReactElement, useMemo, useState} from 'react';
import {Card} from '../../components';
import {LineChart} from '../../components/charts';
import {useMapPalette} from '../../components/map';
import {useUnits} from '../../hooks/useUnits';
import {formatNumber, formatQuantity} from '../../utils/format';
import {convertToDisplay, getDisplayUnit} from '../../utils/units';

interface ElevationCardProps {
  altitudesM: number[];
  lengthM: number;
  onCursorChange: (distanceM: number) => void;
}

export function ElevationCard({
  altitudesM,
  lengthM,
  onCursorChange,
}: ElevationCardProps): ReactElement {
  const units = useUnits();
  const {route: color} = useMapPalette();
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  const intervalM = lengthM / (altitudesM.length - 1);
  const chartValues = useMemo(
    () => ({
      xValues: altitudesM.map((_, index) =>
        convertToDisplay(index * intervalM, 'distance', units),
      ),
      series: [
        {
          values: altitudesM.map(altM =>
            convertToDisplay(altM, 'elevation', units),
          ),
          color,
          isFilled: true,
        },
      ],
    }),
    [altitudesM, intervalM, units, color],
  );
  const caption =
    cursorIndex === null
      ? `Highest ${formatQuantity(Math.max(...altitudesM), 'elevation', units)}`
      : `${formatQuantity(altitudesM[cursorIndex], 'elevation', units)} at ${formatQuantity(cursorIndex * intervalM, 'distance', units)}`;
  return (
    <Card title="Elevation" accessory={caption}>
      <LineChart
        {...chartValues}
        accessibilityLabel={`Elevation profile. ${caption}`}
        height={130}
        formatX={x => `${x} ${getDisplayUnit('distance', units).symbol}`}
        formatY={formatNumber}
        cursorIndex={cursorIndex}
        onCursorChange={index => {
          setCursorIndex(index);
          onCursorChange(index * intervalM);
        }}
      />
    </Card>
  );
}
