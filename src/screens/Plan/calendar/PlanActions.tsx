import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  IconDisc,
  type IconName,
  Sheet,
  Text,
  Touchable,
} from '../../../components';
import {spacing} from '../../../theme';
import {formatIsoDate} from '../../../utils/format';
import {useOpenCoach} from '../../Coach/useOpenCoach';
import {TimeOffForm} from '../proposals/TimeOffForm';

interface ActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Action({icon, label, onPress}: ActionProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <IconDisc name={icon} size={48} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PlanActions({day}: {day: Date}): ReactElement {
  const navigation = useNavigation();
  const [isTimeOffOpen, setIsTimeOffOpen] = useState(false);
  const openCoach = useOpenCoach();

  return (
    <Card style={styles.card}>
      <Action
        icon="auto-fix"
        label="Adapt plan"
        onPress={() => openCoach({text: 'Adapt my plan'})}
      />
      <Action
        icon="chart-timeline-variant"
        label="New block"
        onPress={() => navigation.navigate('BlockBuilder')}
      />
      <Action
        icon="book-open-outline"
        label="Library"
        onPress={() =>
          navigation.navigate('WorkoutLibrary', {date: formatIsoDate(day)})
        }
      />
      <Action
        icon="bed-outline"
        label="Time off"
        onPress={() => setIsTimeOffOpen(true)}
      />
      <Sheet
        isVisible={isTimeOffOpen}
        title="Time off"
        onClose={() => setIsTimeOffOpen(false)}>
        <TimeOffForm onAnswered={() => setIsTimeOffOpen(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 0, paddingHorizontal: spacing.sm},
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
