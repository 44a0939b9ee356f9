import {format, parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Card, Stat, StatGrid} from '../../components';
import {BarChart} from '../../components/charts';
import {useUnits} from '../../hooks/useUnits';
import {useTrainingWeeks} from '../../services/training.api';
import {dataColors} from '../../theme';
import {
  formatCount,
  formatDuration,
  formatNumber,
  getQuantity,
} from '../../utils/format';
import {formatWeek} from '../../utils/formatWeek';
import {convertToDisplay, getDisplayUnit} from '../../utils/units';

const WEEK_COUNT = 12;

/** Renders nothing until one of the weeks has a ride; the list below carries the loading state. */
export function RecentWeeksCard(): ReactElement | null {
  const units = useUnits();
  const weeks = useTrainingWeeks(7 * WEEK_COUNT).data?.slice(-WEEK_COUNT) ?? [];
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  const week = weeks.at(cursorIndex ?? -1);
  if (!week || weeks.every(({rideCount}) => rideCount === 0)) {
    return null;
  }
  const {symbol} = getDisplayUnit('distance', units);
  return (
    <Card
      title={formatWeek(parseISO(week.weekStart))}
      accessory={formatCount(week.rideCount, 'ride')}>
      <StatGrid>
        <Stat
          label="Distance"
          {...getQuantity(week.distanceM, 'distance', units)}
        />
        <Stat label="Time" value={formatDuration(week.durationS)} />
        <Stat
          label="Climbed"
          {...getQuantity(week.elevGainM, 'elevation', units)}
        />
      </StatGrid>
      <BarChart
        accessibilityLabel={`Distance in each of the last ${WEEK_COUNT} weeks`}
        height={104}
        bars={weeks.map(({distanceM}) => ({
          value: convertToDisplay(distanceM, 'distance', units),
          color: dataColors.blue,
        }))}
        formatX={index =>
          format(parseISO((weeks[index] ?? week).weekStart), 'd MMM')
        }
        formatY={value => `${formatNumber(value)} ${symbol}`}
        cursorIndex={cursorIndex}
        onCursorChange={setCursorIndex}
      />
    </Card>
  );
}
