import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {
  Card,
  Chip,
  Column,
  Icon,
  Pill,
  QueryView,
  Row,
  ScreenLayout,
  Sheet,
  Text,
} from '../../../components';
import type {RootStackParams} from '../../../navigation/types';
import type {Schemas} from '../../../services/apiClient';
import {useWorkoutLibrary, type Workout} from '../../../services/workouts.api';
import {spacing} from '../../../theme';
import {describeWorkout} from '../sessions';
import {WorkoutProfile} from '../WorkoutProfile';
import {LibraryWorkout} from './LibraryWorkout';

const CATEGORIES = [
  {key: 'endurance', label: 'Endurance', hasLevels: false},
  {key: 'tempo', label: 'Tempo', hasLevels: true},
  {key: 'sweet_spot', label: 'Sweet spot', hasLevels: true},
  {key: 'threshold', label: 'Threshold', hasLevels: true},
  {key: 'vo2max', label: 'VO₂ max', hasLevels: true},
  {key: 'sprint', label: 'Sprint', hasLevels: true},
  {key: 'recovery', label: 'Recovery', hasLevels: false},
  {key: 'ftp_test', label: 'FTP test', hasLevels: false},
  {key: 'strength', label: 'Strength', hasLevels: false},
  {key: 'mobility', label: 'Mobility', hasLevels: false},
] as const;

interface EntryCardProps {
  entry: Schemas['LibraryEntry'];
  /** Undefined for a category that is not a progression. */
  riderLevel?: number;
  onPress: () => void;
}

function EntryCard({entry, riderLevel, onPress}: EntryCardProps) {
  const {workout, level} = entry;
  const levelText = riderLevel === undefined ? '' : `Level ${level} · `;
  return (
    <Card onPress={onPress}>
      {level === riderLevel && (
        <Row>
          <Pill label="Your level" icon="star" tone="primary" />
        </Row>
      )}
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="heading">{workout.title}</Text>
          <Text variant="caption" color="textMuted">
            {levelText + describeWorkout(workout)}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
      <WorkoutProfile intervals={workout.intervals} />
      {workout.exercises.length > 0 && (
        <Text color="textMuted">
          {workout.exercises.map(({name}) => name).join(', ')}
        </Text>
      )}
    </Card>
  );
}

export function LibraryScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'WorkoutLibrary'>): ReactElement {
  const query = useWorkoutLibrary();
  const [category, setCategory] = useState<(typeof CATEGORIES)[number]>(
    CATEGORIES[0],
  );
  const [openWorkout, setOpenWorkout] = useState<Workout | null>(null);
  return (
    <ScreenLayout
      title="Workout library"
      hasGradient={false}
      onRefresh={query.refetch}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.categories}
        contentContainerStyle={styles.categoryRow}>
        {CATEGORIES.map(option => (
          <Chip
            key={option.key}
            label={option.label}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ScrollView>
      <QueryView query={query}>
        {({items, levels}) =>
          items
            .filter(
              ({workout}) => (workout.purpose ?? workout.type) === category.key,
            )
            .map(entry => (
              <EntryCard
                key={entry.workout.workoutKey}
                entry={entry}
                riderLevel={
                  category.hasLevels ? levels[category.key] : undefined
                }
                onPress={() => setOpenWorkout(entry.workout)}
              />
            ))
        }
      </QueryView>
      {openWorkout && (
        <Sheet
          isVisible
          title={openWorkout.title}
          onClose={() => setOpenWorkout(null)}>
          <LibraryWorkout
            workout={openWorkout}
            initialDate={route.params.date}
            onDone={() => setOpenWorkout(null)}
          />
        </Sheet>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  categories: {flexGrow: 0, marginHorizontal: -spacing.md},
  categoryRow: {gap: spacing.sm, paddingHorizontal: spacing.md},
});
