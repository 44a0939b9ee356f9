import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {Card, QueryView, ScreenLayout, Text} from '../../components';
import {useFuelWeek} from '../../services/fuel.api';
import {formatCount, formatNumber} from '../../utils/format';
import {formatWeek} from '../../utils/formatWeek';
import {shiftDate, useDateLimits} from './dates';
import {NutrientBars} from './NutrientBars';
import {NUTRIENTS} from './nutrients';
import {PeriodStepper} from './PeriodStepper';
import type {FuelStackParams} from './types';
import {WeekChartCard} from './WeekChartCard';
import {calculateWeekAverage, type WeekAverage} from './weekSummary';

const DAYS_PER_WEEK = 7;

function AverageCard({average}: {average: WeekAverage | null}): ReactElement {
  if (average === null) {
    return (
      <Card title="Daily average">
        <Text color="textMuted">
          Log a day’s meals, and your average shows here the next morning.
        </Text>
      </Card>
    );
  }
  const {dayCount, eaten, target} = average;
  const formatShare = (key: 'kcal' | 'carbG'): string =>
    `${formatNumber((100 * eaten[key]) / target[key])}%`;
  return (
    <Card title="Daily average" accessory={formatCount(dayCount, 'logged day')}>
      <Text color="textMuted">
        {`You ate ${formatShare('kcal')} of the energy and ${formatShare('carbG')} of the carbs that your days called for.`}
      </Text>
      <NutrientBars nutrients={NUTRIENTS} eaten={eaten} target={target} />
    </Card>
  );
}

export function FuelWeekScreen({
  navigation,
  route,
}: NativeStackScreenProps<FuelStackParams, 'FuelWeek'>): ReactElement {
  const {date} = route.params;
  const {today, lastDate} = useDateLimits();
  const {query, days, day} = useFuelWeek(date);
  return (
    <ScreenLayout title="Week view" onRefresh={query.refetch}>
      <PeriodStepper
        period="week"
        label={formatWeek(parseISO(date))}
        hasNext={shiftDate(date, DAYS_PER_WEEK) <= lastDate}
        onStep={direction =>
          navigation.setParams({
            date: shiftDate(date, direction * DAYS_PER_WEEK),
          })
        }
      />
      <QueryView query={query}>
        {() => (
          <>
            <WeekChartCard
              days={days}
              selectedDay={day}
              onSelectDate={nextDate => navigation.setParams({date: nextDate})}
              onOpenDay={() =>
                navigation.popTo('Fuel', {
                  date: date === today ? undefined : date,
                })
              }
            />
            <AverageCard average={calculateWeekAverage(days, today)} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
