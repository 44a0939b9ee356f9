import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {Formik, useFormikContext} from 'formik';
import {type ReactElement, useMemo} from 'react';
import {Banner, Card, FormTextField} from '../../../components';
import {FormLayout} from '../../../components/FormLayout';
import type {RootStackParams} from '../../../navigation/types';
import {useWriteSession} from '../../../services/plan.api';
import {DateField} from '../../../components/DateField';
import {WorkoutFigures} from '../session/WorkoutFigures';
import {SESSION_TYPES} from '../sessions';
import {ExerciseFields} from './ExerciseFields';
import {
  applySessionValues,
  calculateFigures,
  createSessionValues,
  isWithinLimits,
  LIMITS_TEXT,
  parseSteps,
  sessionSchema,
  type SessionValues,
} from './sessionForm';
import {StepsCard} from './StepsCard';

function LiveFigures() {
  const {steps} = useFormikContext<SessionValues>().values;
  const figures = useMemo(() => {
    const intervals = parseSteps(steps);
    return isWithinLimits(intervals) ? calculateFigures(intervals) : null;
  }, [steps]);
  return figures ? (
    <WorkoutFigures {...figures} />
  ) : (
    <Banner tone="error" message={LIMITS_TEXT} />
  );
}

function DurationFields({isRide}: {isRide: boolean}) {
  return (
    <>
      <FormTextField
        name="minutes"
        label="Duration"
        unit="min"
        inputMode="decimal"
        maxLength={6}
      />
      {isRide && (
        <FormTextField
          name="tss"
          label="TSS (optional)"
          hint="Left empty, it assumes a steady endurance pace."
          inputMode="numeric"
          maxLength={4}
        />
      )}
    </>
  );
}

function validateLimits({steps}: SessionValues) {
  return isWithinLimits(parseSteps(steps)) ? {} : {steps: LIMITS_TEXT};
}

export function SessionEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'SessionEditor'>): ReactElement {
  const {session} = route.params;
  const write = useWriteSession();
  const isRide = session.type === 'ride';
  const typeName = SESSION_TYPES[session.type].label.toLowerCase();
  return (
    <Formik
      initialValues={createSessionValues(session)}
      validationSchema={sessionSchema}
      validate={validateLimits}
      onSubmit={values =>
        write.mutate({session: applySessionValues(session, values)})
      }>
      {({values, setFieldValue}) => (
        <FormLayout
          title={`${session.title ? 'Edit' : 'New'} ${typeName} session`}
          mutation={write}>
          <Card>
            <FormTextField name="title" label="Name" maxLength={120} />
            <DateField
              label="Day"
              value={values.date}
              onChange={date => void setFieldValue('date', date)}
            />
            {values.steps.length > 0 ? (
              <LiveFigures />
            ) : (
              <DurationFields isRide={isRide} />
            )}
          </Card>
          {isRide ? <StepsCard /> : <ExerciseFields />}
          <Card>
            <FormTextField
              name="description"
              label="Notes (optional)"
              multiline
              numberOfLines={4}
              maxLength={2000}
            />
          </Card>
        </FormLayout>
      )}
    </Formik>
  );
}
