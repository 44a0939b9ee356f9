import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Icon, Text, Touchable} from '../../components';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useUnits} from '../../hooks/useUnits';
import {createStyles, radii, sizes, spacing} from '../../theme';
import {formatQuantity, formatTimer} from '../../utils/format';
import {RIDE_STATUS_LABELS} from './statusText';
import {useRecorder} from './useRecorder';

/** Leads back to the recorder from the tabs. Renders nothing without a ride. */
export function ActiveRideBar(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const isNarrowLayout = useIsNarrowLayout();
  const ride = useRecorder(snapshot => snapshot.ride);
  if (ride === null) {
    return null;
  }
  const statusLabel = RIDE_STATUS_LABELS[ride.status];
  const figures = `${formatTimer(ride.timerS)} · ${formatQuantity(ride.distanceM, 'distance', units)}`;
  return (
    <Touchable
      aria-label={`Return to ride. ${statusLabel}, ${figures}`}
      onPress={() => navigation.navigate('Recorder')}
      style={styles.bar}>
      <Icon
        name={ride.status === 'recording' ? 'record-circle' : 'pause-circle'}
        color="onPrimary"
      />
      <Text
        variant="bodyStrong"
        color="onPrimary"
        numberOfLines={1}
        style={styles.status}>
        {statusLabel}
      </Text>
      <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {isNarrowLayout ? formatTimer(ride.timerS) : figures}
      </Text>
      {!isNarrowLayout && <Icon name="chevron-right" color="onPrimary" />}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    marginHorizontal: spacing.md,
    marginVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  status: {flex: 1},
}));
