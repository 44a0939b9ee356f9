import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {
  Button,
  Card,
  Column,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  SkeletonLines,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useIsSmallPhone} from '../../hooks/useIsSmallPhone';
import {useToday} from '../../hooks/useToday';
import {type ListedDay, useFuelWeek} from '../../services/fuel.api';
import {useRecents} from '../../services/meals.api';
import {dataColors} from '../../theme';
import {formatIsoDate, formatNumber} from '../../utils/format';

function describeDay({target, eaten, meals}: ListedDay): {
  title: string;
  subtitle: string;
} {
  if (!target) {
    return {
      title:
        meals.length > 0 ? `${formatNumber(eaten.kcal)} kcal logged` : 'Fuel',
      subtitle: 'Target not loaded',
    };
  }
  if (meals.length === 0) {
    return {
      title: 'No meals yet',
      subtitle: `Target: ${formatNumber(target.kcal)} kcal`,
    };
  }
  const remainingKcal = Math.round(target.kcal - eaten.kcal);
  return {
    title:
      remainingKcal > 0
        ? `${formatNumber(remainingKcal)} kcal to go`
        : 'Energy target reached',
    subtitle: `${formatNumber(eaten.kcal)} of ${formatNumber(target.kcal)} kcal`,
  };
}

export function FuelCard(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSmallPhone = useIsSmallPhone();
  const date = formatIsoDate(useToday());
  const {query, day} = useFuelWeek(date);
  // Loaded here, so that the usual meals are cached before the rider logs one offline.
  useRecents();

  if (query.isPending && isOnline) {
    return (
      <Card>
        <SkeletonLines />
      </Card>
    );
  }
  const logMeal = () =>
    navigation.navigate('MealLog', {date, method: 'Search'});
  const fraction = day.target ? day.eaten.kcal / day.target.kcal : 0;
  return (
    <Card>
      <Row gap="sm">
        <Column isFlexible>
          <ListRow
            icon="food-apple-outline"
            {...describeDay(day)}
            accessory={null}
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'FuelTab',
                params: {screen: 'Fuel', params: {date: undefined}, pop: true},
              })
            }
          />
        </Column>
        {isSmallPhone ? (
          <IconButton icon="plus" label="Log meal" onPress={logMeal} />
        ) : (
          <Button
            label="Log meal"
            variant="secondary"
            size="small"
            onPress={logMeal}
          />
        )}
      </Row>
      {fraction > 0 && (
        <ProgressBar
          label="Energy eaten"
          fraction={fraction}
          color={fraction < 1 ? dataColors.blue : dataColors.green}
        />
      )}
    </Card>
  );
}
