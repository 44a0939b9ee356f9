import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback} from 'react';
import {View} from 'react-native';
import {HEADER_OVERLAP} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {createStyles, spacing} from '../../theme';
import {RideDisplay} from '../RideMode/RideDisplay';
import {LightWarning} from '../RideMode/RideLightsStatus';
import {
  RideModeButton,
  useIsRideDisplayShown,
} from '../RideMode/RideModeButton';
import {RiderRegionOffer} from '../Routes/guidance/RiderRegionOffer';
import {LapCard} from './LapCard';
import {RecorderHeader} from './RecorderHeader';
import {RecorderMap} from './RecorderMap';
import {PANEL_OVERLAP} from './RecorderPanel';
import {RideNotice} from './RideNotice';
import {useRecorder} from './useRecorder';

const ATTRIBUTION_HEIGHT = 22;

/** Header, live map and, as `children`, the panel. Keeps the screen and the GPS on while focused. */
export function RecorderLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const {recorder, platform} = useAppServices();
  const isRideDisplayShown = useIsRideDisplayShown();
  const isStopped = useRecorder(({ride}) => ride?.status === 'stopped');

  useFocusEffect(recorder.monitorInputs);
  useFocusEffect(
    useCallback(() => {
      platform.keepAwake.activate();
      return () => platform.keepAwake.deactivate();
    }, [platform]),
  );

  if (isRideDisplayShown) {
    return <RideDisplay />;
  }
  return (
    <View style={styles.screen}>
      <RecorderHeader />
      <View style={styles.map}>
        <RecorderMap />
        {!isStopped && (
          <View style={styles.rideModeButton}>
            <RideModeButton />
          </View>
        )}
        <View style={styles.notices}>
          <RideNotice />
          <LightWarning />
          <RiderRegionOffer />
          <LapCard />
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  map: {flex: 1, minHeight: 160},
  rideModeButton: {
    position: 'absolute',
    left: spacing.md,
    bottom: PANEL_OVERLAP + ATTRIBUTION_HEIGHT,
  },
  notices: {
    pointerEvents: 'box-none',
    position: 'absolute',
    top: HEADER_OVERLAP + spacing.sm,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
  },
}));
