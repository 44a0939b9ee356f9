import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {parseISO} from 'date-fns';
import {type ReactElement, useEffect} from 'react';
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconDisc,
  Pill,
  ProgressBar,
  QueryView,
  Row,
  ScreenLayout,
  showToast,
  Text,
} from '../../../components';
import type {RootStackParams} from '../../../navigation/types';
import {
  type PlannedSession,
  useCalendar,
  useWriteSession,
} from '../../../services/plan.api';
import type {Exercise} from '../../../services/workouts.api';
import {dataColors} from '../../../theme';
import {formatDay} from '../../../utils/format';
import {describeWorkout, SESSION_STATES, SESSION_TYPES} from '../sessions';
import {StartSessionButton} from '../StartSessionButton';
import {ExerciseCard} from './ExerciseCard';
import {LinkedRideCard} from './LinkedRideCard';
import {SessionMenu} from './SessionMenu';
import {StepList} from './StepList';
import {WorkoutFigures} from './WorkoutFigures';

function sumSets(
  exercises: Exercise[],
  name: 'setCount' | 'completedSetCount',
) {
  return exercises.reduce((total, exercise) => total + exercise[name], 0);
}

/** The last set completes the session, and unticking one reopens it. */
function replaceExercise(
  session: PlannedSession,
  index: number,
  exercise: Exercise,
): Partial<PlannedSession> {
  const exercises = session.exercises.map((stored, storedIndex) =>
    storedIndex === index ? exercise : stored,
  );
  const isComplete =
    sumSets(exercises, 'completedSetCount') >= sumSets(exercises, 'setCount');
  return {exercises, state: isComplete ? 'done' : 'planned'};
}

function OverviewCard({session}: {session: PlannedSession}) {
  const setCount = sumSets(session.exercises, 'setCount');
  const completedCount = sumSets(session.exercises, 'completedSetCount');
  const isRide = session.type === 'ride';
  const day = formatDay(parseISO(session.date));
  return (
    <Card>
      <Row>
        <IconDisc name={SESSION_TYPES[session.type].icon} />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="heading">
            {session.title}
          </Text>
          <Row justify="space-between" gap="sm">
            <Column isFlexible>
              <Text variant="caption" color="textMuted">
                {isRide ? day : `${day} · ${describeWorkout(session)}`}
              </Text>
            </Column>
            <Pill {...SESSION_STATES[session.state]} />
          </Row>
        </Column>
      </Row>
      {isRide && session.durationS > 0 && <WorkoutFigures {...session} />}
      {session.description ? (
        <Text color="textMuted">{session.description}</Text>
      ) : null}
      {setCount > 0 && (
        <Column gap="xs">
          <ProgressBar
            label="Sets done"
            fraction={completedCount / setCount}
            color={dataColors.green}
          />
          <Text variant="captionStrong" color="textMuted">
            {completedCount} of {setCount} sets
          </Text>
        </Column>
      )}
    </Card>
  );
}

export function SessionScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'PlannedSession'>): ReactElement {
  const {sessionId, date} = route.params;
  const query = useCalendar(parseISO(date));
  const write = useWriteSession();
  const session = query.data?.sessions.find(({id}) => id === sessionId);
  const ride = query.data?.rides.find(({id}) => id === session?.rideId);

  // A session that moves to another month leaves the calendar of its former date.
  const currentDate = session?.date ?? date;
  useEffect(() => {
    navigation.setParams({date: currentDate});
  }, [navigation, currentDate]);

  function save(next: PlannedSession, isDeleted = false): void {
    write.mutate(
      {session: next, isDeleted},
      {
        onSuccess: () => isDeleted && navigation.goBack(),
        onError: () => showToast('Not saved. Please try again.', 'error'),
      },
    );
  }

  if (session === undefined) {
    return (
      <ScreenLayout title="Session">
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="calendar-remove-outline"
              title="No longer here"
              message="This session was moved or deleted."
              action={{label: 'Go back', onPress: navigation.goBack}}
            />
          )}
        </QueryView>
      </ScreenLayout>
    );
  }
  const update = (changes: Partial<PlannedSession>) =>
    save({...session, ...changes});
  const canRideAgain = ride !== undefined && session.intervals.length > 0;
  const footer =
    session.type === 'ride'
      ? (session.state !== 'done' || canRideAgain) && (
          <StartSessionButton
            session={session}
            label={canRideAgain ? 'Ride it again' : undefined}
          />
        )
      : session.state !== 'done' && (
          <Button
            icon="check"
            label="Finish session"
            onPress={() => update({state: 'done'})}
          />
        );
  return (
    <ScreenLayout
      title={`${SESSION_TYPES[session.type].label} session`}
      footer={footer}
      actions={
        <SessionMenu
          session={session}
          onChange={update}
          onDelete={() => save(session, true)}
        />
      }>
      <OverviewCard session={session} />
      {ride && <LinkedRideCard sessionId={session.id} ride={ride} />}
      {session.intervals.length > 0 && (
        <Card title="Steps">
          <StepList intervals={session.intervals} />
        </Card>
      )}
      {session.exercises.map((exercise, index) => (
        <ExerciseCard
          key={index}
          exercise={exercise}
          onChange={next => update(replaceExercise(session, index, next))}
        />
      ))}
    </ScreenLayout>
  );
}
