import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  Column,
  Icon,
  IconDisc,
  Row,
  Text,
  Touchable,
} from '../../../components';
import type {BlockRequest} from '../../../services/plan.api';
import {createStyles, radii, sizes, spacing} from '../../../theme';

const GOALS = [
  {
    goal: 'fitness',
    icon: 'heart-pulse',
    title: 'Get fitter',
    hint: 'A bit of everything',
  },
  {
    goal: 'endurance',
    icon: 'map-marker-distance',
    title: 'Go further',
    hint: 'Stamina for long days',
  },
  {
    goal: 'climbing',
    icon: 'image-filter-hdr',
    title: 'Climb faster',
    hint: 'Raise your FTP',
  },
  {
    goal: 'racing',
    icon: 'flag-checkered',
    title: 'Race',
    hint: 'Attacks and sprints',
  },
] as const;
const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
/** Seven touch targets, inside the page's and the card's padding. */
const ONE_ROW_MIN_WINDOW_WIDTH =
  7 * sizes.touchTarget + 2 * (spacing.md + spacing.lg);

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function GoalChoice({
  value,
  onChange,
}: ChoiceProps<BlockRequest['goal']>): ReactElement {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label="Goal" gap="sm">
      {GOALS.map(({goal, icon, title, hint}) => (
        <Touchable
          key={goal}
          role="radio"
          aria-label={title}
          aria-checked={goal === value}
          onPress={() => onChange(goal)}
          style={styles.goal}>
          <IconDisc name={icon} tone={goal === value ? 'primary' : 'neutral'} />
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {hint}
            </Text>
          </Column>
          <Icon
            name={goal === value ? 'check-circle' : 'circle-outline'}
            color={goal === value ? 'primary' : 'textMuted'}
          />
        </Touchable>
      ))}
    </Column>
  );
}

/** Monday is 0. */
export function WeekdayChoice({
  value,
  onChange,
}: ChoiceProps<number[]>): ReactElement {
  const styles = useStyles();
  const hasTwoRows = useWindowDimensions().width < ONE_ROW_MIN_WINDOW_WIDTH;
  return (
    <Row gap="none" style={styles.weekdays}>
      {WEEKDAY_NAMES.map((name, weekday) => {
        const isSelected = value.includes(weekday);
        const otherDays = value.filter(day => day !== weekday);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() =>
              onChange(isSelected ? otherDays : [...value, weekday])
            }
            style={[
              styles.weekday,
              hasTwoRows ? styles.quarterWidth : styles.flexible,
              isSelected && styles.selectedWeekday,
            ]}>
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.2}>
              {name.slice(0, hasTwoRows ? 3 : 2)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  goal: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  weekdays: {flexWrap: 'wrap', marginHorizontal: -2},
  flexible: {flex: 1},
  quarterWidth: {width: '25%'},
  weekday: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    // The border stands in for a gap, which would be lost to the touch target.
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  selectedWeekday: {backgroundColor: colors.primary},
}));
