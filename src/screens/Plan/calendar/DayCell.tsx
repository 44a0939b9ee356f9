import {format, isSameDay} from 'date-fns';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName, Text, Touchable} from '../../../components';
import {TONE_COLORS} from '../../../components/tones';
import {useToday} from '../../../hooks/useToday';
import {
  type PlanCalendar,
  type PlannedSession,
  selectDaySessions,
} from '../../../services/plan.api';
import {createStyles, radii, sizes, spacing, useTheme} from '../../../theme';
import {formatIsoDate} from '../../../utils/format';
import {SESSION_STATES, SESSION_TYPES} from '../sessions';

const MAX_MARK_COUNT = 2;
const MAX_FONT_SCALE = 1.1;

interface DayMark {
  title: string;
  type: PlannedSession['type'];
  state: PlannedSession['state'];
  tss: number | null;
}

/** A session that was ridden shows its ride's TSS, and an unplanned ride counts as done. */
function listMarks(calendar: PlanCalendar | undefined, day: Date): DayMark[] {
  const sessions = selectDaySessions(calendar, day);
  const date = formatIsoDate(day);
  const rides = calendar?.rides.filter(ride => ride.localDate === date) ?? [];
  return [
    ...rides.map(({title, tss}): DayMark => {
      return {title, type: 'ride', state: 'done', tss};
    }),
    ...sessions
      .filter(({rideId}) => rideId === null)
      .map(session => ({...session, tss: session.targetTss})),
  ];
}

function Mark({mark, isCompact}: {mark: DayMark; isCompact: boolean}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {icon: stateIcon, tone} = SESSION_STATES[mark.state];
  const {foreground, background} = TONE_COLORS[tone];
  const typeIcon = SESSION_TYPES[mark.type].icon;
  const isPlanned = mark.state === 'planned';
  const icons: IconName[] = [];
  if (!mark.tss || (isPlanned && !isCompact)) {
    icons.push(typeIcon);
  }
  if (!isPlanned) {
    icons.push(stateIcon);
  }
  return (
    <View
      style={[
        styles.mark,
        !isCompact && mark.tss ? styles.tallMark : null,
        {backgroundColor: colors[background]},
      ]}>
      {icons.map(icon => (
        <Icon
          key={icon}
          name={icon}
          size={isCompact ? 12 : 16}
          color={foreground}
        />
      ))}
      {mark.tss ? (
        <Text
          variant="captionStrong"
          color={foreground}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Math.round(mark.tss)}
        </Text>
      ) : null}
    </View>
  );
}

interface DayCellProps {
  calendar: PlanCalendar | undefined;
  day: Date;
  isSelected: boolean;
  isCompact: boolean;
  onPress: (day: Date) => void;
}

export function DayCell({
  calendar,
  day,
  isSelected,
  isCompact,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const isToday = isSameDay(day, useToday());
  const marks = listMarks(calendar, day);
  const descriptions = marks.map(({title, state}) => `${title}, ${state}`);
  const unselectedColor = isToday ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[format(day, 'EEEE d MMMM'), ...descriptions].join('. ')}
      onPress={() => onPress(day)}
      style={styles.cell}>
      <View
        style={[
          styles.number,
          isToday && styles.todayNumber,
          isSelected && styles.selectedNumber,
        ]}>
        <Text
          variant="bodyStrong"
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {day.getDate()}
        </Text>
      </View>
      {marks.slice(0, MAX_MARK_COUNT).map((mark, index) => (
        <Mark key={index} mark={mark} isCompact={isCompact} />
      ))}
      {marks.length > MAX_MARK_COUNT && (
        <Text variant="caption" color="textMuted">
          +{marks.length - MAX_MARK_COUNT}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  cell: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 3,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
  },
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  todayNumber: {borderWidth: 1.5, borderColor: colors.primary},
  selectedNumber: {backgroundColor: colors.primary},
  mark: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 20,
    paddingVertical: 1,
    borderRadius: radii.small,
  },
  tallMark: {flexDirection: 'column', paddingTop: spacing.xs},
}));
