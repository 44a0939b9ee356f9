import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {type ReactElement, useState} from 'react';
import {Divider, SwitchRow} from '../../../components';
import type {RootStackParams} from '../../../navigation/types';
import {sumDurationS} from '../../../recording/workout/intervals';
import {useTodaysRide} from '../../../services/plan.api';
import {formatDuration} from '../../../utils/format';
import {getRideOptions} from '../sessions';
import {WorkoutProfile} from '../WorkoutProfile';

/** Before Start: switches the workout that the recorder was opened with, or today's, on and off. */
export function WorkoutChoice(): ReactElement | null {
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParams, 'Recorder'>>();
  const options = useRoute<RouteProp<RootStackParams, 'Recorder'>>().params;
  const [initialOptions] = useState(options);
  const todaysRide = useTodaysRide();
  const todaysOptions = todaysRide && getRideOptions(todaysRide);
  const {workoutId, workout} =
    (initialOptions?.workout ? initialOptions : todaysOptions) ?? {};
  if (!workout) {
    return null;
  }
  const isFollowed = options?.workout !== undefined;
  return (
    <>
      <SwitchRow
        icon="chart-bar"
        title={workout.title}
        subtitle={
          isFollowed
            ? `${formatDuration(sumDurationS(workout.intervals))} · spoken cues, no auto-pause`
            : 'Switch on to follow this workout'
        }
        value={isFollowed}
        onChange={shouldFollow =>
          navigation.setParams({
            workoutId: shouldFollow ? workoutId : undefined,
            workout: shouldFollow ? workout : undefined,
          })
        }
      />
      {isFollowed && <WorkoutProfile intervals={workout.intervals} />}
      <Divider />
    </>
  );
}
