import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement, useState} from 'react';
import {Card, ListRow, QueryView, ScreenLayout, Text} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {useToday} from '../../hooks/useToday';
import {type Recovery, useRecovery} from '../../services/recovery.api';
import {formatIsoDate} from '../../utils/format';
import {formatLastSync, RingNotice} from '../Devices/RingNotice';
import {type RingStatus, useRingStatus} from '../Devices/useDevices';
import {HeartRateCard} from './HeartRateCard';
import {NightSwitcher} from './NightSwitcher';
import {ReadinessCard} from './ReadinessCard';
import {describeMissingNight, type Summary} from './readinessText';
import {SleepGoalsRow} from './SleepGoalsRow';
import {SleepHero} from './SleepHero';
import {formatClockRange, formatMinutes} from './sleepTime';
import {TrendTiles} from './TrendTiles';

const DEFAULT_TREND_DAY_COUNT = 7;

function describeEmptyNight(isCurrent: boolean, status: RingStatus): Summary {
  if (!isCurrent) {
    return {
      title: 'No sleep recorded',
      message: 'Your ring has nothing for this night.',
    };
  }
  return status.ring
    ? describeMissingNight(status)
    : {
        title: 'Pair a ring to track your sleep',
        message: 'No ring is paired with this phone.',
      };
}

function DetailsCard({naps, settings}: Recovery): ReactElement {
  const navigation = useNavigation();
  const {ring} = useRingStatus();
  return (
    <Card>
      {naps.map(nap => (
        <ListRow
          key={nap.id}
          icon="power-sleep"
          title={`Nap, ${formatMinutes(nap.asleepMinutes)}`}
          subtitle={`${formatClockRange(nap.start, nap.end, nap.timezone)} · not part of the night’s scores`}
        />
      ))}
      <SleepGoalsRow settings={settings} />
      <ListRow
        icon="circle-double"
        title={ring?.name ?? 'Pair ring'}
        subtitle={
          ring
            ? formatLastSync(ring)
            : 'To record your next nights on this phone'
        }
        onPress={() =>
          navigation.navigate('Devices', {
            screen: ring ? 'DevicesHome' : 'PairRing',
          })
        }
      />
    </Card>
  );
}

export function RecoveryScreen(): ReactElement {
  const {devices} = useAppServices();
  const status = useRingStatus();
  const today = formatIsoDate(useToday());
  // Null follows today across midnight.
  const [pastDate, setPastDate] = useState<string | null>(null);
  const [dayCount, setDayCount] = useState(DEFAULT_TREND_DAY_COUNT);
  const date = pastDate ?? today;
  const isCurrent = date === today;
  const query = useRecovery(date);

  function refresh(): Promise<unknown> {
    void devices.ring.sync();
    return query.refetch();
  }

  return (
    <ScreenLayout title="Recovery & sleep" onRefresh={refresh}>
      <NightSwitcher
        date={date}
        today={today}
        onChange={nextDate => setPastDate(nextDate === today ? null : nextDate)}
      />
      <QueryView query={query}>
        {recovery => (
          <Fragment key={date}>
            <SleepHero
              sleep={recovery.sleep}
              emptySummary={describeEmptyNight(isCurrent, status)}>
              {isCurrent && <RingNotice />}
            </SleepHero>
            {recovery.sleep && (
              <ReadinessCard
                readiness={recovery.readiness}
                isCurrent={isCurrent}
              />
            )}
            {recovery.trend.some(day => day.sleepScore !== null) && (
              <TrendTiles
                recovery={recovery}
                dayCount={dayCount}
                onDayCountChange={setDayCount}
              />
            )}
            {recovery.sleep && recovery.heartRate.length > 1 && (
              <HeartRateCard
                samples={recovery.heartRate}
                timezone={recovery.sleep.timezone}
              />
            )}
            <DetailsCard {...recovery} />
            <Text variant="caption" color="textMuted" align="center">
              Ring estimates, for training and not for medical use.
            </Text>
          </Fragment>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
