import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {HEADER_OVERLAP} from '../../../components';
import {
  BaseMap,
  createRiderOverlay,
  createRouteOverlay,
  MapButton,
  useMapPalette,
} from '../../../components/map';
import type {LatLon, MapViewport} from '../../../platform/map';
import {sizes, spacing} from '../../../theme';
import {decodePolyline, getBoundsCenter} from '../../../utils/geo';
import {PANEL_OVERLAP} from '../../Recorder/RecorderPanel';
import {RegionOffer} from '../offlineMaps/RegionOffer';
import type {Planner} from './usePlanner';
import type {PlannerCamera} from './usePlannerCamera';
import {createWaypointOverlay, findTappedMarker} from './waypointOverlay';

interface PlannerMapProps {
  planner: Planner;
  camera: PlannerCamera;
  viewport: MapViewport | null;
  onViewportChange: (viewport: MapViewport) => void;
}

export function PlannerMap({
  planner,
  camera,
  viewport,
  onViewportChange,
}: PlannerMapProps): ReactElement {
  const {dispatch, draft, markers, offMapIndex, plan, selectedIndex} = planner;
  const {riderPosition} = camera;
  const palette = useMapPalette();
  const polyline = draft?.polyline ?? '';
  const overlays = useMemo(
    () => [
      createRouteOverlay(decodePolyline(polyline), palette),
      createWaypointOverlay(markers, palette, selectedIndex, offMapIndex),
      ...(riderPosition && markers.length === 0
        ? [createRiderOverlay(riderPosition, palette)]
        : []),
    ],
    [polyline, markers, palette, selectedIndex, offMapIndex, riderPosition],
  );

  function handlePress(position: LatLon): void {
    camera.release();
    const index =
      viewport && findTappedMarker(markers, position, viewport.zoom);
    dispatch(
      index === null || index === selectedIndex
        ? {type: 'place', position}
        : {type: 'select', index},
    );
  }

  return (
    <BaseMap
      accessibilityLabel="Map. Tap to add a point."
      camera={camera.camera}
      overlays={overlays}
      isInteractive
      bottomInset={PANEL_OVERLAP}
      onPress={handlePress}
      onUserMove={camera.release}
      onViewportChange={onViewportChange}
      style={styles.map}>
      <View style={styles.notice}>
        {viewport && (
          <RegionOffer
            position={getBoundsCenter(viewport.bounds)}
            isMissingRegionReported
          />
        )}
      </View>
      <View style={styles.tools}>
        <MapButton
          icon="undo"
          label="Undo"
          isDisabled={planner.previousPlans.length === 0}
          onPress={() => dispatch({type: 'undo'})}
        />
        <MapButton
          icon="swap-vertical"
          label="Reverse the route"
          isDisabled={plan.waypoints.length < 2}
          onPress={() => dispatch({type: 'reverse'})}
        />
        <MapButton
          icon="crosshairs-gps"
          label="Show my position"
          onPress={camera.locate}
        />
      </View>
    </BaseMap>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, minHeight: 220},
  notice: {
    position: 'absolute',
    top: HEADER_OVERLAP + spacing.sm,
    left: spacing.md,
    right: sizes.touchTarget + 2 * spacing.md,
  },
  tools: {
    position: 'absolute',
    top: HEADER_OVERLAP + spacing.sm,
    right: spacing.md,
    gap: spacing.sm,
  },
});
