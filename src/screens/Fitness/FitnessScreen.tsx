import {useQueryClient} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {
  QueryView,
  ScreenLayout,
  SegmentedControl,
  Skeleton,
} from '../../components';
import {
  trainingKeys,
  usePowerCurve,
  useTrainingLoad,
  useTrainingWeeks,
} from '../../services/training.api';
import {NoRides} from '../History/NoRides';
import {FitnessHero} from './FitnessHero';
import {FtpSuggestionCard} from './FtpSuggestionCard';
import {LoadChartCard} from './LoadChartCard';
import {SIX_WEEKS_DAY_COUNT} from './loadSeries';
import {PowerCurveCard} from './PowerCurveCard';
import {WeeksCard} from './WeeksCard';

const DAY_COUNTS = {
  '6 wk': SIX_WEEKS_DAY_COUNT,
  '3 mo': 91,
  '6 mo': 182,
  '1 yr': 365,
  All: null,
};
type Period = keyof typeof DAY_COUNTS;
const PERIOD_OPTIONS = (Object.keys(DAY_COUNTS) as Period[]).map(value => ({
  value,
  label: value,
}));
const CARD_SKELETON = <Skeleton cardCount={1} />;

function FitnessCards(): ReactElement {
  const [period, setPeriod] = useState<Period>('6 wk');
  const loadQuery = useTrainingLoad(DAY_COUNTS[period]);
  const weeksQuery = useTrainingWeeks(DAY_COUNTS[period]);
  const curveQuery = usePowerCurve();
  const suggestion = curveQuery.data?.suggestedFtp;
  return (
    <>
      {suggestion && <FtpSuggestionCard suggestion={suggestion} />}
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
        isOnPage
      />
      <QueryView query={loadQuery} skeleton={CARD_SKELETON}>
        {({items}) => (
          <>
            <LoadChartCard days={items} />
            <QueryView query={weeksQuery} skeleton={CARD_SKELETON}>
              {weeks => <WeeksCard weeks={weeks} />}
            </QueryView>
          </>
        )}
      </QueryView>
      <QueryView query={curveQuery} skeleton={CARD_SKELETON}>
        {({items}) => <PowerCurveCard points={items} />}
      </QueryView>
    </>
  );
}

export function FitnessScreen(): ReactElement {
  const queryClient = useQueryClient();
  const query = useTrainingLoad(SIX_WEEKS_DAY_COUNT);
  return (
    <ScreenLayout
      title="Fitness"
      onRefresh={() =>
        queryClient.invalidateQueries({queryKey: trainingKeys.all})
      }>
      <QueryView query={query}>
        {({status, items}) =>
          status ? (
            <>
              <FitnessHero status={status} days={items} />
              <FitnessCards />
            </>
          ) : (
            <NoRides
              icon="chart-line"
              title="Fitness starts with a ride"
              message="Each ride adds to your fitness and your fatigue. This is where you’ll see which is winning."
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
