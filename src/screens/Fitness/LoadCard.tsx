import {useNavigation} from '@react-navigation/native';
import {parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {
  Card,
  Column,
  Icon,
  ListRow,
  Row,
  Skeleton,
  Text,
  Touchable,
} from '../../components';
import {Sparkline} from '../../components/charts';
import {useToday} from '../../hooks/useToday';
import {useTrainingLoad} from '../../services/training.api';
import {formatDay, formatIsoDate} from '../../utils/format';
import {createLoadSeries, SIX_WEEKS_DAY_COUNT} from './loadSeries';
import {LoadStats} from './LoadStats';
import {getTrendLabel} from './trendText';

/** Today's CTL, ATL and TSB with their last six weeks. It opens the Fitness screen. */
export function LoadCard(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const {data, error} = useTrainingLoad(SIX_WEEKS_DAY_COUNT);
  const openFitness = (): void => navigation.navigate('Fitness');
  if (!data && !error) {
    return <Skeleton cardCount={1} />;
  }
  if (!data?.status) {
    return (
      <Card>
        <ListRow
          icon="chart-line"
          title={data ? 'Fitness starts with a ride' : 'Fitness'}
          subtitle={
            data ? 'Or import your past rides' : 'Couldn’t be loaded just now'
          }
          onPress={openFitness}
        />
      </Card>
    );
  }
  const {status} = data;
  const {label, icon, tone} = getTrendLabel(status);
  const {date} = status.today;
  const ageText =
    date < formatIsoDate(today) ? ` · ${formatDay(parseISO(date))}` : '';
  return (
    <Card>
      <LoadStats day={status.today} />
      <Touchable aria-label={`Fitness: ${label}`} onPress={openFitness}>
        <Column gap="sm">
          {data.items.length > 1 && (
            <Sparkline series={createLoadSeries(data.items)} />
          )}
          <Row gap="sm">
            <Icon name={icon} size={20} color={tone} />
            <Column isFlexible>
              <Text variant="bodyStrong" color={tone}>
                {label}
                {ageText}
              </Text>
            </Column>
            <Icon name="chevron-right" color="textMuted" />
          </Row>
          <Text variant="caption" color="textMuted">
            {status.summary}
          </Text>
        </Column>
      </Touchable>
    </Card>
  );
}
