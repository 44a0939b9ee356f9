import type {ReactElement} from 'react';
import {Card, Icon, Row, Text, Touchable} from '../../../components';
import type {Exercise} from '../../../services/workouts.api';
import {createStyles, radii, sizes} from '../../../theme';

export function describeSets({setCount, amount}: Exercise): string {
  return `${setCount} × ${amount}`;
}

/** Ticking a set also ticks those before it; unticking one unticks those after it. */
export function ExerciseCard({
  exercise,
  onChange,
}: {
  exercise: Exercise;
  onChange: (exercise: Exercise) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card title={exercise.name} accessory={describeSets(exercise)}>
      {exercise.cue ? (
        <Text color="textMuted" style={styles.cue}>
          {exercise.cue}
        </Text>
      ) : null}
      <Row gap="sm" style={styles.sets}>
        {Array.from({length: exercise.setCount}, (_, index) => {
          const isDone = index < exercise.completedSetCount;
          const completedSetCount = isDone ? index : index + 1;
          return (
            <Touchable
              key={index}
              role="checkbox"
              aria-label={`${exercise.name}, set ${index + 1}`}
              aria-checked={isDone}
              onPress={() => onChange({...exercise, completedSetCount})}
              style={[styles.set, isDone && styles.doneSet]}>
              <Icon
                name={isDone ? 'check-circle' : 'circle-outline'}
                size={18}
                color={isDone ? 'success' : 'textMuted'}
              />
              <Text variant="bodyStrong" color={isDone ? 'success' : 'text'}>
                Set {index + 1}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  cue: {marginTop: -8},
  sets: {flexWrap: 'wrap'},
  set: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 80,
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  doneSet: {backgroundColor: colors.successMuted},
}));
