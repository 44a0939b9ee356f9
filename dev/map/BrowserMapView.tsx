import {Map as GlMap, type GeoJSONSource} from 'maplibre-gl';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  CAMERA_FIT_DURATION_MS,
  CAMERA_FOLLOW_DURATION_MS,
  MAX_MAP_ZOOM,
  type MapCamera,
  type MapOverlay,
  type MapViewProps,
} from '../../src/platform/map';

const CONTAINER_STYLE = {position: 'absolute', inset: 0} as const;
const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};

type GlStyle = Exclude<Parameters<GlMap['setStyle']>[0], string | null>;
type GlLayer = Parameters<GlMap['addLayer']>[0];

/** `data-map-state` is `idle` once everything is drawn, which screenshots wait for. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const {mapStyle, camera, overlays, isInteractive} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const propsRef = useRef(props);
  const drawnOverlays = useRef(new Map<string, MapOverlay>());
  const [map, setMap] = useState<GlMap | null>(null);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const glMap = new GlMap({
      container,
      style: mapStyle as GlStyle,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      maxZoom: MAX_MAP_ZOOM,
      fadeDuration: 0,
    });
    glMap.getCanvas().ariaLabel = propsRef.current.accessibilityLabel;
    subscribeToEvents(glMap, () => propsRef.current);
    moveCamera(glMap, propsRef.current.camera, false);
    glMap.once('style.load', () => {
      drawnOverlays.current.clear();
      setMap(glMap);
    });
    return () => {
      setMap(null);
      if (container.isConnected) {
        glMap.remove();
      } else {
        // Releasing WebGL blocks the page, whereas a phone releases its map off the JS thread.
        glMap.stop();
        requestAnimationFrame(() => setTimeout(() => glMap.remove()));
      }
    };
  }, [mapStyle, isInteractive]);

  useEffect(() => {
    if (map) {
      moveCamera(map, camera, true);
    }
  }, [map, camera]);

  useEffect(() => {
    if (map?.style) {
      drawOverlays(map, overlays, drawnOverlays.current);
    }
  }, [map, overlays]);

  return (
    <View style={props.style}>
      <div ref={containerRef} style={CONTAINER_STYLE} data-map-state="busy" />
    </View>
  );
}

function subscribeToEvents(map: GlMap, getProps: () => MapViewProps): void {
  const {dataset} = map.getContainer();
  map.on('render', () => (dataset.mapState = 'busy'));
  map.on('idle', () => (dataset.mapState = 'idle'));
  map.on('click', ({lngLat}) =>
    getProps().onPress?.({lat: lngLat.lat, lon: lngLat.lng}),
  );
  map.on('movestart', ({originalEvent}) => {
    if (originalEvent) {
      getProps().onUserMove?.();
    }
  });
  map.on('moveend', () => {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    dataset.mapBounds = [west, south, east, north].join();
    getProps().onViewportChange?.({
      bounds: [west, south, east, north],
      zoom: map.getZoom(),
    });
  });
}

function moveCamera(
  map: GlMap,
  camera: MapCamera | null,
  animate: boolean,
): void {
  if (camera === null) {
    return;
  }
  if ('bounds' in camera) {
    // fitBounds adds its padding to the padding that a centre camera left behind.
    map.setPadding(NO_PADDING);
    map.fitBounds(camera.bounds, {
      padding: camera.padding,
      duration: CAMERA_FIT_DURATION_MS,
      linear: true,
      animate,
    });
  } else {
    map.easeTo({
      center: camera.center,
      zoom: camera.zoom,
      bearing: camera.bearingDeg ?? 0,
      padding: camera.padding ?? NO_PADDING,
      duration: CAMERA_FOLLOW_DURATION_MS,
      easing: fraction => fraction,
      animate,
    });
  }
}

function drawOverlays(
  map: GlMap,
  overlays: MapOverlay[],
  drawn: Map<string, MapOverlay>,
): void {
  const ids = new Set(overlays.map(({id}) => id));
  for (const [id, {layers}] of drawn) {
    if (!ids.has(id)) {
      layers.forEach(layer => map.removeLayer(layer.id));
      map.removeSource(id);
      drawn.delete(id);
    }
  }
  for (const overlay of overlays) {
    const previous = drawn.get(overlay.id);
    if (previous === overlay) {
      continue;
    }
    if (previous === undefined) {
      map.addSource(overlay.id, {type: 'geojson', data: overlay.data});
    } else {
      void map.getSource<GeoJSONSource>(overlay.id)?.setData(overlay.data);
    }
    if (JSON.stringify(previous?.layers) !== JSON.stringify(overlay.layers)) {
      previous?.layers.forEach(layer => map.removeLayer(layer.id));
      for (const {beforeId, ...layer} of overlay.layers) {
        map.addLayer({...layer, source: overlay.id} as GlLayer, beforeId);
      }
    }
    drawn.set(overlay.id, overlay);
  }
}
