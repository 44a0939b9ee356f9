import type {LayerSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {MapAssets, MapStyle, OverlayLayer} from '../../platform/map';
import {createGroundLayers} from './groundLayers';
import {createLabelLayer, createLabelLayers} from './labelLayers';
import type {MapPalette} from './mapPalette';
import {interpolateByZoom} from './styleExpressions';

/** Invisible layers that fix the order of overlays, whenever these are added. */
export const LAYER_SLOTS = {
  /** Above the roads: heat maps. */
  belowTrack: 'slot-below-track',
  /** Below the labels: the recorded track. */
  trackCasing: 'slot-track-casing',
  track: 'slot-track',
  /** Above the track, so that the way back along a ridden road is visible. */
  route: 'slot-route',
  /** Above the labels, and below the rider. */
  markers: 'slot-markers',
};

export function createMapStyle(
  assets: MapAssets,
  palette: MapPalette,
  downloadedTilesUrls: readonly string[] = [],
): MapStyle {
  const regions = [assets.regionTilesUrl, ...downloadedTilesUrls].map(
    (url, index) => ({id: `region-${index}`, url}),
  );
  const repeatForRegions = (layers: OverlayLayer[]): LayerSpecification[] =>
    layers.flatMap(layer => regions.map(({id}) => bindSource(layer, id)));
  return {
    version: 8,
    glyphs: assets.glyphsUrl,
    sources: Object.fromEntries(
      [{id: 'world', url: assets.worldTilesUrl}, ...regions].map(
        ({id, url}) => [id, {type: 'vector', url}],
      ),
    ),
    layers: [
      {
        id: 'background',
        type: 'background',
        // The overview's coastline is kilometres off at street level, so the sea fades out.
        paint: {
          'background-color': interpolateByZoom(
            [9, palette.water],
            [11, palette.land],
          ),
        },
      },
      ...createWorldLayers(palette).map(layer => bindSource(layer, 'world')),
      ...repeatForRegions(createGroundLayers(palette)),
      createSlot(LAYER_SLOTS.belowTrack),
      createSlot(LAYER_SLOTS.trackCasing),
      createSlot(LAYER_SLOTS.track),
      createSlot(LAYER_SLOTS.route),
      ...repeatForRegions(createLabelLayers(palette)),
      bindSource(createCountryLabelLayer(palette), 'world'),
      createSlot(LAYER_SLOTS.markers),
    ],
  };
}

function createWorldLayers(palette: MapPalette): OverlayLayer[] {
  return [
    {
      id: 'land',
      type: 'fill',
      'source-layer': 'land',
      maxzoom: 11,
      paint: {'fill-color': palette.land},
    },
    {
      id: 'border',
      type: 'line',
      'source-layer': 'border',
      maxzoom: 9,
      paint: {'line-color': palette.border, 'line-width': 0.8},
    },
  ];
}

function createCountryLabelLayer(palette: MapPalette): OverlayLayer {
  return createLabelLayer(
    {
      id: 'country-label',
      'source-layer': 'country',
      maxzoom: 8,
      layout: {'text-size': interpolateByZoom([2, 10], [7, 15])},
    },
    palette.mutedLabel,
    palette,
  );
}

function bindSource(layer: OverlayLayer, source: string): LayerSpecification {
  return {...layer, id: `${source}-${layer.id}`, source};
}

function createSlot(id: string): LayerSpecification {
  return {id, type: 'background', layout: {visibility: 'none'}};
}
