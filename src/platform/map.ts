import type {
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {GeoJSON} from 'geojson';
import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface LatLon {
  lat: number;
  lon: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera =
  | {center: LatLon; zoom: number; bearingDeg?: number; padding?: MapPadding}
  | {bounds: Bounds; padding: MapPadding};

/** A following camera moves once a second, in step with the fixes. */
export const CAMERA_FOLLOW_DURATION_MS = 1000;
export const CAMERA_FIT_DURATION_MS = 400;
export const MAX_MAP_ZOOM = 18;

export interface MapViewport {
  bounds: Bounds;
  zoom: number;
}

type WithoutSource<Layer> = Layer extends {source: string}
  ? Omit<Layer, 'source'>
  : never;

export type OverlayLayer = WithoutSource<LayerSpecification> & {
  /** The style layer that this one is inserted below. The default is on top. */
  beforeId?: string;
};

/** A GeoJSON source with its layers. It is sent to the map only when its identity changes. */
export interface MapOverlay {
  id: string;
  data: GeoJSON;
  layers: OverlayLayer[];
}

export type MapStyle = Pick<
  StyleSpecification,
  'version' | 'glyphs' | 'sources' | 'layers'
>;

export interface MapViewProps {
  mapStyle: MapStyle;
  /** The map moves when this value's identity changes; null leaves it where the user put it. */
  camera: MapCamera | null;
  overlays: MapOverlay[];
  isInteractive: boolean;
  accessibilityLabel: string;
  onPress?: (position: LatLon) => void;
  /** Called when a gesture starts to move the map. */
  onUserMove?: () => void;
  /** Called when the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  style?: StyleProp<ViewStyle>;
}

export interface MapAssets {
  worldTilesUrl: string;
  regionTilesUrl: string;
  glyphsUrl: string;
}

export interface MapRenderer {
  View: ComponentType<MapViewProps>;
  /** Makes the bundled tiles and glyphs readable by `View` and returns their URLs. */
  loadAssets(): Promise<MapAssets>;
}
