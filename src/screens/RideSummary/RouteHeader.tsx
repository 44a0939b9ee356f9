import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HEADER_OVERLAP, Touchable} from '../../components';
import {RideMap, useMapPalette} from '../../components/map';
import type {Ride} from '../../services/rides.api';
import {spacing} from '../../theme';
import {useRouteSegments} from './useRouteSegments';

const MAP_HEIGHT = 310;
const CARD_OVERLAP = 40;

/** The map reaches the screen's edges and lies under the header and the first card. */
export function RouteHeader({ride}: {ride: Ride}): ReactElement | null {
  const navigation = useNavigation();
  const segments = useRouteSegments(ride);
  if (segments.length === 0) {
    return null;
  }
  return (
    <RideMap
      accessibilityLabel="Map of the ride"
      segments={segments}
      cameraMode="fit"
      isInteractive={false}
      insets={{top: HEADER_OVERLAP, bottom: CARD_OVERLAP}}
      style={styles.map}>
      {ride.analysisState === 'complete' && (
        <Touchable
          aria-label="Explore the map"
          onPress={() => navigation.navigate('RideAnalysis', {rideId: ride.id})}
          style={StyleSheet.absoluteFill}
        />
      )}
    </RideMap>
  );
}

/** Takes the map's space without decoding the route or creating a map view. */
export function RouteHeaderPlaceholder({
  ride,
}: {
  ride: Ride;
}): ReactElement | null {
  const {land} = useMapPalette();
  return ride.polylines.length === 0 ? null : (
    <View style={[styles.map, {backgroundColor: land}]} />
  );
}

const styles = StyleSheet.create({
  map: {
    height: MAP_HEIGHT,
    marginTop: -HEADER_OVERLAP - spacing.md,
    marginHorizontal: -spacing.md,
    marginBottom: -CARD_OVERLAP - spacing.md,
  },
});
