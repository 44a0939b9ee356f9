import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraStop,
} from '@maplibre/maplibre-react-native';
import {memo, useState, type ReactElement} from 'react';
import {
  CAMERA_FIT_DURATION_MS,
  CAMERA_FOLLOW_DURATION_MS,
  MAX_MAP_ZOOM,
  type MapCamera,
  type MapOverlay,
  type MapViewProps,
} from '../../map';

// GeoJSONSource serializes `data` on every render, so unchanged overlays must not render.
const Overlay = memo(({overlay}: {overlay: MapOverlay}) => (
  <GeoJSONSource id={overlay.id} data={overlay.data}>
    {overlay.layers.map(layer => (
      <Layer key={layer.id} {...layer} />
    ))}
  </GeoJSONSource>
));

export function NativeMapView({
  mapStyle,
  camera,
  overlays,
  isInteractive,
  accessibilityLabel,
  onPress,
  onUserMove,
  onViewportChange,
  style,
}: MapViewProps): ReactElement {
  const [initialCamera] = useState(camera);
  return (
    <Map
      style={style}
      mapStyle={mapStyle}
      accessibilityLabel={accessibilityLabel}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchPitch={false}
      touchRotate={false}
      onPress={({nativeEvent: {lngLat}}) =>
        onPress?.({lat: lngLat[1], lon: lngLat[0]})
      }
      onRegionWillChange={({nativeEvent}) => {
        // Android reports the camera's own animations as user interactions too.
        if (nativeEvent.userInteraction && !nativeEvent.animated) {
          onUserMove?.();
        }
      }}
      onRegionDidChange={({nativeEvent: {bounds, zoom}}) =>
        onViewportChange?.({bounds, zoom})
      }>
      <Camera
        maxZoom={MAX_MAP_ZOOM}
        initialViewState={
          initialCamera ? toViewState(initialCamera) : undefined
        }
        {...(camera && toCameraStop(camera))}
      />
      {overlays.map(overlay => (
        <Overlay key={overlay.id} overlay={overlay} />
      ))}
    </Map>
  );
}

function toViewState(camera: MapCamera): CameraStop {
  return 'bounds' in camera
    ? {bounds: camera.bounds, padding: camera.padding, bearing: 0}
    : {
        center: [camera.center.lon, camera.center.lat],
        zoom: camera.zoom,
        bearing: camera.bearingDeg ?? 0,
        padding: camera.padding,
      };
}

function toCameraStop(camera: MapCamera): CameraStop {
  return 'bounds' in camera
    ? {...toViewState(camera), duration: CAMERA_FIT_DURATION_MS, easing: 'ease'}
    : {
        ...toViewState(camera),
        duration: CAMERA_FOLLOW_DURATION_MS,
        easing: 'linear',
      };
}
