import {useNavigation} from '@react-navigation/native';
import {addWeeks, format, isSameDay, parseISO} from 'date-fns';
import {Fragment, type ReactElement} from 'react';
import {Button, Card, ListRow, Text} from '../../../components';
import {useToday} from '../../../hooks/useToday';
import {useUnits} from '../../../hooks/useUnits';
import {type PlanCalendar, selectDaySessions} from '../../../services/plan.api';
import {
  formatDay,
  formatDuration,
  formatIsoDate,
  formatNumber,
  formatQuantity,
} from '../../../utils/format';
import {SessionRow} from '../SessionRow';
import {listUpcomingSessions} from '../sessions';
import {StartSessionButton} from '../StartSessionButton';
import {WorkoutProfile} from '../WorkoutProfile';

interface DayProps {
  calendar: PlanCalendar;
  day: Date;
}

export function RideRow({
  ride,
}: {
  ride: PlanCalendar['rides'][number];
}): ReactElement {
  const navigation = useNavigation();
  const distance = formatQuantity(ride.distanceM, 'distance', useUnits());
  return (
    <ListRow
      icon="map-marker-path"
      tone="success"
      title={ride.title}
      subtitle={`${formatDuration(ride.durationS)} · ${formatNumber(ride.tss)} TSS · ${distance}`}
      onPress={() => navigation.navigate('RideSummary', {rideId: ride.id})}
    />
  );
}

function EmptyDay({calendar, onAdd}: {calendar: PlanCalendar; onAdd(): void}) {
  const navigation = useNavigation();
  const hasPlan = calendar.sessions.length > 0;
  return (
    <>
      <Text color="textMuted">
        {hasPlan
          ? 'A rest day. This is when training turns into fitness.'
          : 'Nothing planned yet. Give your goal and your free days, and get weeks of training that fit them.'}
      </Text>
      {!hasPlan && (
        <Button
          label="Build my plan"
          onPress={() => navigation.navigate('BlockBuilder')}
        />
      )}
      <Button
        icon="plus"
        label="Plan this day"
        variant="secondary"
        size={hasPlan ? 'small' : 'regular'}
        onPress={onAdd}
      />
    </>
  );
}

export function DayCard({
  calendar,
  day,
  onAdd,
}: DayProps & {onAdd: () => void}): ReactElement {
  const isToday = isSameDay(day, useToday());
  const sessions = selectDaySessions(calendar, day);
  const date = formatIsoDate(day);
  const rides = calendar.rides.filter(ride => ride.localDate === date);
  return (
    <Card
      title={isToday ? 'Today' : format(day, 'EEEE')}
      accessory={format(day, 'd MMMM')}>
      {sessions.map(session => (
        <Fragment key={session.id}>
          <SessionRow session={session} />
          {session.state !== 'skipped' && (
            <WorkoutProfile intervals={session.intervals} />
          )}
          {isToday &&
            session.type === 'ride' &&
            session.state === 'planned' && (
              <StartSessionButton session={session} />
            )}
        </Fragment>
      ))}
      {rides.map(ride => (
        <RideRow key={ride.id} ride={ride} />
      ))}
      {sessions.length + rides.length === 0 && (
        <EmptyDay calendar={calendar} onAdd={onAdd} />
      )}
    </Card>
  );
}

/** The sessions still to do in the week after `day`. */
export function UpcomingCard({calendar, day}: DayProps): ReactElement | null {
  const lastDate = formatIsoDate(addWeeks(day, 1));
  const sessions = listUpcomingSessions(calendar, day).filter(
    ({date}) => date <= lastDate,
  );
  if (sessions.length === 0) {
    return null;
  }
  return (
    <Card title="Coming up">
      {sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          prefix={formatDay(parseISO(session.date))}
        />
      ))}
    </Card>
  );
}
