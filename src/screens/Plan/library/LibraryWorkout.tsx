import {StackActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {
  Banner,
  Button,
  Divider,
  ListRow,
  showToast,
  Text,
} from '../../../components';
import {getErrorText} from '../../../services/apiError';
import {useWriteSession} from '../../../services/plan.api';
import type {Workout} from '../../../services/workouts.api';
import {DateField} from '../../../components/DateField';
import {describeSets} from '../session/ExerciseCard';
import {StepList} from '../session/StepList';
import {WorkoutFigures} from '../session/WorkoutFigures';
import {createSession} from '../sessions';

interface LibraryWorkoutProps {
  workout: Workout;
  initialDate: string;
  onDone: () => void;
}

/** A library workout's details, with the controls that put it in the plan. */
export function LibraryWorkout({
  workout,
  initialDate,
  onDone,
}: LibraryWorkoutProps): ReactElement {
  const navigation = useNavigation();
  const write = useWriteSession();
  const [date, setDate] = useState(initialDate);

  function addToPlan(): void {
    write.mutate(
      {session: createSession(workout, date)},
      {
        onSuccess() {
          onDone();
          showToast('Added to your plan');
          navigation.goBack();
        },
      },
    );
  }

  function customize(): void {
    onDone();
    const session = createSession(workout, date);
    navigation.dispatch(StackActions.replace('SessionEditor', {session}));
  }

  return (
    <>
      {workout.type === 'ride' && <WorkoutFigures {...workout} />}
      <Text color="textMuted">{workout.description}</Text>
      <DateField label="Day" value={date} onChange={setDate} />
      {write.error && (
        <Banner tone="error" message={getErrorText(write.error)} />
      )}
      <Button
        label="Add to plan"
        isLoading={write.isPending}
        onPress={addToPlan}
      />
      <Button
        label="Customise first"
        variant="plain"
        size="small"
        onPress={customize}
      />
      <Divider />
      <StepList intervals={workout.intervals} />
      {workout.exercises.map(exercise => (
        <ListRow
          key={exercise.name}
          title={exercise.name}
          subtitle={describeSets(exercise)}
        />
      ))}
    </>
  );
}
