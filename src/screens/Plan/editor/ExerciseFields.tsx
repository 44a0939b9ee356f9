import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  FormTextField,
  IconButton,
  Row,
} from '../../../components';
import {MAX_EXERCISE_COUNT, type SessionValues} from './sessionForm';

const NEW_EXERCISE: SessionValues['exercises'][number] = {
  name: '',
  setCount: '3',
  amount: '10 reps',
  cue: '',
  completedSetCount: 0,
};

export function ExerciseFields(): ReactElement {
  const {values, setFieldValue} = useFormikContext<SessionValues>();
  const {exercises} = values;
  return (
    <>
      {exercises.map((_, index) => (
        <Card
          key={index}
          title={`Exercise ${index + 1}`}
          accessory={
            <IconButton
              icon="trash-can-outline"
              label={`Remove exercise ${index + 1}`}
              variant="destructive"
              onPress={() =>
                void setFieldValue(
                  'exercises',
                  exercises.filter((__, other) => other !== index),
                )
              }
            />
          }>
          <FormTextField
            name={`exercises.${index}.name`}
            label="Exercise name"
            maxLength={80}
          />
          <Row gap="sm" align="flex-start">
            <FormTextField
              name={`exercises.${index}.setCount`}
              label="Sets"
              inputMode="numeric"
              maxLength={2}
              style={styles.sets}
            />
            <FormTextField
              name={`exercises.${index}.amount`}
              label="Reps or time"
              maxLength={40}
              style={styles.amount}
            />
          </Row>
          <FormTextField
            name={`exercises.${index}.cue`}
            label="Cue (optional)"
            maxLength={200}
          />
        </Card>
      ))}
      <Button
        icon="plus"
        label="Add exercise"
        variant="secondary"
        isDisabled={exercises.length >= MAX_EXERCISE_COUNT}
        onPress={() =>
          void setFieldValue('exercises', [...exercises, NEW_EXERCISE])
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  sets: {flex: 1},
  amount: {flex: 2},
});
