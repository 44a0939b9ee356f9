import {format, parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Card, ListRow, SegmentedControl} from '../../components';
import {BarChart, Legend} from '../../components/charts';
import type {ListedDay} from '../../services/fuel.api';
import {useTheme} from '../../theme';
import {formatNumber} from '../../utils/format';
import {ENERGY, NUTRIENTS} from './nutrients';

interface WeekChartCardProps {
  days: ListedDay[];
  selectedDay: ListedDay;
  onSelectDate: (date: string) => void;
  onOpenDay: () => void;
}

export function WeekChartCard({
  days,
  selectedDay,
  onSelectDate,
  onOpenDay,
}: WeekChartCardProps): ReactElement {
  const {colors} = useTheme();
  const [key, setKey] = useState(ENERGY.key);
  const {label, unit, color} =
    NUTRIENTS.find(nutrient => nutrient.key === key) ?? ENERGY;
  const getDate = (index: number): string =>
    days[index]?.date ?? selectedDay.date;
  const {date, eaten, target} = selectedDay;
  const workKj = target ? target.completedKj + target.plannedKj : 0;
  const work = workKj > 0 ? `${formatNumber(workKj)} kJ of riding` : 'Rest day';
  return (
    <Card>
      <SegmentedControl
        label="Nutrient"
        options={NUTRIENTS.map(nutrient => ({
          value: nutrient.key,
          label: nutrient.label,
        }))}
        value={key}
        onChange={setKey}
      />
      <BarChart
        accessibilityLabel={`${label} eaten each day against its target, in ${unit}`}
        height={200}
        bars={days.map(day => ({
          value: day.eaten[key],
          target: day.target?.[key],
          color,
        }))}
        xTicks={days.map((_, index) => index)}
        formatX={index => format(parseISO(getDate(index)), 'EEE')}
        formatY={value => formatNumber(value)}
        cursorIndex={days.findIndex(day => day.date === date)}
        onCursorChange={index => onSelectDate(getDate(index))}
      />
      <Legend
        items={[
          {label: `Eaten (${unit})`, color},
          {label: 'Target', color: colors.text},
        ]}
      />
      <ListRow
        icon={workKj > 0 ? 'bike' : 'sofa-outline'}
        title={format(parseISO(date), 'EEEE d MMMM')}
        subtitle={`${formatNumber(eaten[key])} of ${formatNumber(target?.[key])} ${unit}\n${work}`}
        onPress={onOpenDay}
      />
    </Card>
  );
}
