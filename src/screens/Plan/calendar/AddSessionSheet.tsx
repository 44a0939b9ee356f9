import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow, Sheet} from '../../../components';
import type {Workout} from '../../../services/workouts.api';
import {formatDay, formatIsoDate} from '../../../utils/format';
import {createSession, SESSION_TYPES} from '../sessions';

const CUSTOM_SESSIONS = [
  {type: 'ride', title: 'Custom ride', subtitle: 'Intervals, or just a time'},
  {type: 'strength', title: 'Custom strength', subtitle: 'Exercises and sets'},
  {type: 'mobility', title: 'Custom mobility', subtitle: 'Your own stretches'},
] as const;

const EMPTY_WORKOUT: Omit<Workout, 'type'> = {
  title: '',
  description: '',
  durationS: 0,
  targetTss: null,
  purpose: null,
  workoutKey: null,
  intervals: [],
  exercises: [],
};

interface AddSessionSheetProps {
  isVisible: boolean;
  day: Date;
  onClose: () => void;
}

export function AddSessionSheet({
  isVisible,
  day,
  onClose,
}: AddSessionSheetProps): ReactElement {
  const navigation = useNavigation();
  const date = formatIsoDate(day);
  return (
    <Sheet
      isVisible={isVisible}
      title={`Add a session · ${formatDay(day)}`}
      onClose={onClose}>
      <ListRow
        icon="book-open-outline"
        title="From the library"
        subtitle="Rides, strength and mobility, level by level"
        onPress={() => {
          onClose();
          navigation.navigate('WorkoutLibrary', {date});
        }}
      />
      {CUSTOM_SESSIONS.map(({type, ...text}) => (
        <ListRow
          key={type}
          icon={SESSION_TYPES[type].icon}
          {...text}
          onPress={() => {
            onClose();
            navigation.navigate('SessionEditor', {
              session: createSession({...EMPTY_WORKOUT, type}, date),
            });
          }}
        />
      ))}
    </Sheet>
  );
}
