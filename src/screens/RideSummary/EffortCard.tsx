import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card, showToast, Text, Touchable} from '../../components';
import {useUpdateRide} from '../../services/rideActions.api';
import type {Ride} from '../../services/rides.api';
import {
  createStyles,
  getZoneColor,
  ON_DATA_COLOR,
  radii,
  sizes,
  spacing,
} from '../../theme';

/** Each name covers two steps of the 1 to 10 scale. */
const EFFORT_NAMES = ['Easy', 'Moderate', 'Hard', 'Very hard', 'All out'];
const EFFORTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function getLevelIndex(effort: number): number {
  return Math.ceil(effort / 2) - 1;
}

function formatEffort(effort: number): string {
  return `${effort} of 10 · ${EFFORT_NAMES[getLevelIndex(effort)]}`;
}

export function EffortCard({ride}: {ride: Ride}): ReactElement {
  const styles = useStyles();
  const updateRide = useUpdateRide(ride);

  function saveEffort(effort: number | null): void {
    updateRide.mutate(
      {effort},
      {
        onError: () =>
          showToast(
            'Your rating couldn’t be saved. Please try again.',
            'error',
          ),
      },
    );
  }

  return (
    <Card
      title="How did it feel?"
      accessory={
        ride.effort === null ? '1 easy, 10 all out' : formatEffort(ride.effort)
      }>
      <View role="radiogroup" aria-label="Effort" style={styles.grid}>
        {EFFORTS.map(effort => {
          const isSelected = effort === ride.effort;
          return (
            <Touchable
              key={effort}
              role="radio"
              aria-label={formatEffort(effort)}
              aria-checked={isSelected}
              onPress={() => saveEffort(isSelected ? null : effort)}
              style={[
                styles.option,
                isSelected && {
                  backgroundColor: getZoneColor(getLevelIndex(effort) + 1),
                },
              ]}>
              <Text
                variant="heading"
                color="textMuted"
                style={isSelected && styles.selectedLabel}>
                {effort}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  // Five in a row keeps each target at least 44 points wide.
  option: {
    flexBasis: '17%',
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  selectedLabel: {color: ON_DATA_COLOR},
}));
