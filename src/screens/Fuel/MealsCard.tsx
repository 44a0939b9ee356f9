import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {Banner, Card, ListRow, Text} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {sumMacros} from '../../services/macros';
import type {ListedMeal} from '../../services/uploads/mealItems';
import {formatNumber, formatTime} from '../../utils/format';
import {MealRow} from './MealRow';

function formatSubtitle(meal: ListedMeal): string {
  const isPending =
    meal.syncStatus === 'pending' || meal.syncStatus === 'uploading';
  const carbs = `${formatNumber(sumMacros(meal.items).carbG)} g carbs`;
  return `${formatTime(new Date(meal.ts))} · ${isPending ? 'Pending sync' : carbs}`;
}

export function MealsCard({meals}: {meals: ListedMeal[]}): ReactElement {
  const navigation = useNavigation();
  const {uploadQueue} = useAppServices();
  return (
    <Card title="Meals" accessory={meals.length > 0 ? 'kcal' : undefined}>
      {meals.length === 0 && (
        <ListRow
          icon="food-apple-outline"
          tone="neutral"
          title="Nothing logged"
          subtitle="Add what you ate with one of the buttons above."
        />
      )}
      {meals.map(meal => (
        <Fragment key={meal.id}>
          <MealRow
            meal={meal}
            subtitle={formatSubtitle(meal)}
            accessory={
              <Text variant="bodyStrong">
                {formatNumber(sumMacros(meal.items).kcal)}
              </Text>
            }
            onPress={() => navigation.navigate('MealLog', {meal})}
          />
          {meal.syncStatus === 'failed' && (
            <Banner
              tone="error"
              message={`Sync failed. ${meal.syncErrorText}`}
              action={{
                label: 'Retry',
                onPress: () => uploadQueue.retryGroup(meal.id),
              }}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
}
