import {useNavigation} from '@react-navigation/native';
import {parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  Pill,
  Row,
  SkeletonLines,
  Text,
  Touchable,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useIsSmallPhone} from '../../hooks/useIsSmallPhone';
import {useToday} from '../../hooks/useToday';
import {
  selectDaySessions,
  useCalendar,
  useTodaysRide,
} from '../../services/plan.api';
import {usePlanReview} from '../../services/proposals.api';
import {useUser} from '../../services/users.api';
import {sizes} from '../../theme';
import {formatDay} from '../../utils/format';
import {SessionRow} from '../Plan/SessionRow';
import {describeWorkout, listUpcomingSessions} from '../Plan/sessions';
import {WorkoutProfile} from '../Plan/WorkoutProfile';

function useOpenPlan(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', {screen: 'PlanTab'});
}

/** The ride that is still to do today, for the first card, above its start button. */
export function TodaysRide(): ReactElement | null {
  const navigation = useNavigation();
  const openPlan = useOpenPlan();
  const session = useTodaysRide();
  const isSmallPhone = useIsSmallPhone();
  const ftpW = useUser().data?.ftpW;
  const proposal = usePlanReview().data?.proposals.find(({changes}) =>
    changes.some(({sessionId}) => sessionId === session?.id),
  );
  if (!session) {
    return null;
  }
  const {id: sessionId, date} = session;
  return (
    <>
      <Divider />
      <Touchable
        style={styles.session}
        onPress={() =>
          navigation.navigate('PlannedSession', {sessionId, date})
        }>
        <Column gap="sm">
          <Row>
            <Column gap="none" isFlexible>
              <Text variant="heading">{session.title}</Text>
              <Text variant="caption" color="textMuted">
                {describeWorkout(session, ftpW)}
              </Text>
            </Column>
            {isSmallPhone ? (
              <Icon name="chevron-right" color="textMuted" />
            ) : (
              <Pill label="Today" />
            )}
          </Row>
          {/* On a small phone, the profile would push Start ride below the tab bar. */}
          {!isSmallPhone && <WorkoutProfile intervals={session.intervals} />}
        </Column>
      </Touchable>
      {proposal && (
        <Banner
          tone="primary"
          icon="auto-fix"
          message={`Suggested: ${proposal.title.toLowerCase()}`}
          action={{label: 'Review', onPress: openPlan}}
        />
      )}
    </>
  );
}

/** Today's sessions other than the one in `TodaysRide`. */
export function SessionCard(): ReactElement | null {
  const openPlan = useOpenPlan();
  const today = useToday();
  const {data: calendar, error, refetch} = useCalendar(today);
  const todaysRide = useTodaysRide();
  const isOnline = useIsOnline();
  if (!calendar) {
    return (
      <Card>
        {error ? (
          <ListRow
            icon="calendar-alert"
            tone="neutral"
            title="Your plan didn’t load"
            subtitle={
              isOnline ? 'Tap to try again' : 'It appears once you’re online'
            }
            accessory={
              isOnline ? <Icon name="refresh" color="textMuted" /> : null
            }
            onPress={refetch}
          />
        ) : (
          <SkeletonLines />
        )}
      </Card>
    );
  }
  const sessions = selectDaySessions(calendar, today);
  if (sessions.length === 0) {
    const [next] = listUpcomingSessions(calendar, today);
    return (
      <Card>
        <ListRow
          icon="calendar-blank-outline"
          title={next ? 'Rest day' : 'Nothing planned'}
          subtitle={
            next
              ? `${formatDay(parseISO(next.date))}: ${next.title}`
              : 'Build a training plan'
          }
          onPress={openPlan}
        />
      </Card>
    );
  }
  const otherSessions = sessions.filter(({id}) => id !== todaysRide?.id);
  return otherSessions.length === 0 ? null : (
    <Card>
      {otherSessions.map(session => (
        <SessionRow key={session.id} session={session} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({session: {minHeight: sizes.touchTarget}});
