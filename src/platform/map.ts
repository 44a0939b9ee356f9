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

type WithoutSource<Layer> = Layer extends unknown
  ? Omit<Layer, 'source'>
  : never;

/** A GeoJSON source with its layers. `data` is sent to the map only when its identity changes. */
export interface MapOverlay {
  id: string;
  data: GeoJSON;
  layers: WithoutSource<LayerSpecification>[];
}

export interface MapViewProps {
  mapStyle: StyleSpecification;
  /** The map moves when this value changes; null leaves it where the user put it. */
  camera: MapCamera | null;
  overlays: MapOverlay[];
  isInteractive: boolean;
  accessibilityLabel: string;
  onPress?: (position: LatLon) => void;
  /** Called when a gesture starts to move the map. */
  onUserMove?: () => void;
  onViewportChange?: (viewport: {bounds: Bounds; zoom: number}) => void;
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
