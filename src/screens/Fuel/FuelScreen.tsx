import {useNavigation} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Card, ListRow, QueryView, ScreenLayout, Sheet} from '../../components';
import {DatePicker} from '../../components/DatePicker';
import {useOwnFoods} from '../../services/food.api';
import {useFuelWeek} from '../../services/fuel.api';
import {useSavedMeals} from '../../services/meals.api';
import {formatDay} from '../../utils/format';
import {shiftDate, useDateLimits} from './dates';
import {FuelHero, FuelHeroSkeleton} from './FuelHero';
import {LogMethodsCard} from './LogMethodsCard';
import {MealsCard} from './MealsCard';
import {PeriodStepper} from './PeriodStepper';
import {RideFuelCard} from './RideFuelCard';
import type {FuelStackParams} from './types';
import {UsualMealsCard} from './UsualMealsCard';

export function FuelScreen({
  navigation,
  route,
}: NativeStackScreenProps<FuelStackParams, 'Fuel'>): ReactElement {
  const rootNavigation = useNavigation();
  const {today, lastDate} = useDateLimits();
  const date = route.params?.date ?? today;
  const {query, day} = useFuelWeek(date);
  const [isPickingDate, setIsPickingDate] = useState(false);
  // Loaded here, so that they are cached before the rider logs a meal offline.
  useOwnFoods();
  useSavedMeals();

  function showDate(nextDate: string): void {
    setIsPickingDate(false);
    navigation.setParams({date: nextDate === today ? undefined : nextDate});
  }

  return (
    <ScreenLayout
      title="Fuel"
      hasBackButton={false}
      onRefresh={query.refetch}
      actions={
        <PeriodStepper
          period="day"
          label={formatDay(parseISO(date))}
          hasNext={date < lastDate}
          onStep={direction => showDate(shiftDate(date, direction))}
          onPressLabel={() => setIsPickingDate(true)}
        />
      }>
      <QueryView query={query} skeleton={<FuelHeroSkeleton />}>
        {() => day.target && <FuelHero eaten={day.eaten} target={day.target} />}
      </QueryView>
      <LogMethodsCard
        onSelect={method => rootNavigation.navigate('MealLog', {date, method})}
      />
      {day.target?.rideFuel && <RideFuelCard rideFuel={day.target.rideFuel} />}
      {(day.target || day.meals.length > 0) && <MealsCard meals={day.meals} />}
      <UsualMealsCard
        onSelect={items => rootNavigation.navigate('MealLog', {date, items})}
      />
      <Card>
        <ListRow
          icon="chart-bar"
          title="Week view"
          subtitle="How your eating kept up with your riding"
          onPress={() => navigation.navigate('FuelWeek', {date})}
        />
      </Card>
      <Sheet
        isVisible={isPickingDate}
        title="Choose a date"
        onClose={() => setIsPickingDate(false)}>
        <DatePicker value={date} maxDate={lastDate} onChange={showDate} />
      </Sheet>
    </ScreenLayout>
  );
}
