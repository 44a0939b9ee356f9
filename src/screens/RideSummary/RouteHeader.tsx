import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components';
import {
  createHeaderMapStyle,
  HEADER_MAP_INSETS,
  RideMap,
  useMapPalette,
} from '../../components/map';
import type {Ride} from '../../services/rides.api';
import {useRouteSegments} from './useRouteSegments';

const MAP_HEIGHT = 310;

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
      insets={HEADER_MAP_INSETS}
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
  map: createHeaderMapStyle(MAP_HEIGHT),
});
