import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {LatLon, MapOverlay, MapPadding} from '../../platform/map';
import {spacing} from '../../theme';
import {BaseMap} from './BaseMap';
import {createFitCamera, resolveInsets} from './camera';
import {MapButton} from './MapButton';
import {
  createEndpointOverlay,
  createLineOverlay,
  createRiderOverlay,
  type Segments,
} from './overlays';
import {useMapPalette} from './useMapStyle';

const FOLLOW_ZOOM = 15.5;
/** A turned map puts the rider below its centre, to show more of the road ahead. */
const LOOKAHEAD_FRACTION = 0.4;
const MIN_HEIGHT_FOR_LOOKAHEAD = 120;
const NO_SEGMENTS: Segments = [];

export interface RideMapProps {
  /** Lines with gaps between them. They are redrawn only when the array's identity changes. */
  segments?: Segments;
  /** The short, growing end of a track that is being recorded. */
  liveSegment?: readonly LatLon[];
  /** Draws the rider's dot. */
  position?: LatLon | null;
  /** `fit` frames `segments` and marks start and finish; `follow` centres on `position`. */
  cameraMode: 'fit' | 'follow';
  /** Turns a following map so that this direction is up. */
  bearingDeg?: number | null;
  /** The parts of the map that other views cover. */
  insets?: Partial<MapPadding>;
  /** Memoize each one. */
  overlays?: MapOverlay[];
  isInteractive?: boolean;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function RideMap({
  segments = NO_SEGMENTS,
  liveSegment,
  position,
  cameraMode,
  bearingDeg,
  insets,
  overlays = [],
  isInteractive = true,
  children,
  ...mapProps
}: RideMapProps): ReactElement {
  const palette = useMapPalette();
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const [height, setHeight] = useState(0);
  const {top, right, bottom, left} = resolveInsets(insets);
  const isFitted = cameraMode === 'fit';
  const spareHeight = Math.max(
    0,
    height - top - bottom - MIN_HEIGHT_FOR_LOOKAHEAD,
  );
  const lookahead =
    typeof bearingDeg === 'number' ? LOOKAHEAD_FRACTION * spareHeight : 0;
  const center = isFitted ? null : position;

  const camera = useMemo(() => {
    const padding = {top, right, bottom, left};
    return center
      ? {
          center,
          zoom: FOLLOW_ZOOM,
          bearingDeg: bearingDeg ?? 0,
          padding: {...padding, top: top + lookahead},
        }
      : createFitCamera(segments.flat(), padding);
  }, [center, bearingDeg, lookahead, segments, top, right, bottom, left]);
  const trackOverlays = useMemo(
    () => [
      createLineOverlay('track', segments, palette),
      ...(isFitted ? [createEndpointOverlay(segments, palette)] : []),
    ],
    [segments, isFitted, palette],
  );
  const liveOverlays = useMemo(
    () => [
      ...(liveSegment
        ? [createLineOverlay('live-track', [liveSegment], palette)]
        : []),
      ...(position ? [createRiderOverlay(position, palette)] : []),
    ],
    [liveSegment, position, palette],
  );

  return (
    <BaseMap
      {...mapProps}
      camera={hasUserMoved ? null : camera}
      overlays={[...overlays, ...trackOverlays, ...liveOverlays]}
      isInteractive={isInteractive}
      bottomInset={bottom}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      onUserMove={() => setHasUserMoved(true)}>
      {hasUserMoved && (
        <View style={[styles.recenter, {bottom: bottom + spacing.md}]}>
          <MapButton
            icon={isFitted ? 'fit-to-screen-outline' : 'crosshairs-gps'}
            label="Recentre map"
            onPress={() => setHasUserMoved(false)}
          />
        </View>
      )}
      {children}
    </BaseMap>
  );
}

const styles = StyleSheet.create({
  recenter: {position: 'absolute', right: spacing.md},
});
