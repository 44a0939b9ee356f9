import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';
import {HEADER_OVERLAP, useBottomInset} from '../../components';
import {RideMap} from '../../components/map';
import type {RideMapProps} from '../../components/map/RideMap';
import {createStyles, radii, spacing} from '../../theme';

const MAP_HEIGHT_FRACTION = 0.32;

interface MapPageProps {
  /** Null for a ride without positions. */
  map: Pick<RideMapProps, 'segments' | 'position' | 'overlays'> | null;
  children: ReactNode;
}

/** A map that stays in view above a scrolling panel. */
export function MapPage({map, children}: MapPageProps): ReactElement {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const bottomInset = useBottomInset();
  return (
    <>
      {map && (
        <RideMap
          {...map}
          accessibilityLabel="Map of the ride"
          cameraMode="fit"
          insets={{top: HEADER_OVERLAP, bottom: radii.card}}
          style={[styles.map, {height: height * MAP_HEIGHT_FRACTION}]}
        />
      )}
      <ScrollView
        showsVerticalScrollIndicator={false}
        style={styles.panel}
        contentContainerStyle={[
          styles.content,
          !map && styles.contentBelowHeader,
          {paddingBottom: bottomInset + spacing.lg},
        ]}>
        {children}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  map: {marginBottom: -radii.card},
  panel: {
    flex: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.lg, padding: spacing.lg},
  contentBelowHeader: {paddingTop: HEADER_OVERLAP + spacing.lg},
}));
