import type {SymbolLayerSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {OverlayLayer} from '../../platform/map';
import type {MapPalette} from './mapPalette';
import {interpolateByZoom, matchClass, TEXT_FONT} from './styleExpressions';

type LabelOptions = Omit<SymbolLayerSpecification, 'type' | 'source' | 'paint'>;

/** Rides often start in a town's centre, where a marker would cover its name. */
const ABOVE_POINT: LabelOptions['layout'] = {
  'text-anchor': 'bottom',
  'text-offset': [0, -0.7],
};

export function createLabelLayer(
  options: LabelOptions,
  color: string,
  palette: MapPalette,
): OverlayLayer {
  return {
    ...options,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': TEXT_FONT,
      'text-size': 11,
      'text-max-width': 7,
      ...options.layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': palette.labelHalo,
      'text-halo-width': 1.4,
    },
  };
}

/** The labels of a tile pack. A later layer wins a collision. */
export function createLabelLayers(palette: MapPalette): OverlayLayer[] {
  const labels: [LabelOptions, string][] = [
    [
      {
        id: 'waterway-label',
        'source-layer': 'waterway',
        minzoom: 12,
        layout: {'symbol-placement': 'line', 'text-letter-spacing': 0.1},
      },
      palette.waterLabel,
    ],
    [
      {
        id: 'road-label',
        'source-layer': 'road',
        minzoom: 13.5,
        layout: {
          'symbol-placement': 'line',
          'text-size': interpolateByZoom([14, 10.5], [18, 14]),
          'text-padding': 8,
        },
      },
      palette.mutedLabel,
    ],
    [
      {
        id: 'amenity-label',
        'source-layer': 'poi',
        minzoom: 16,
        filter: matchClass('water', 'bike_shop'),
        layout: {
          'text-field': ['case', matchClass('water'), 'Water', 'Bike shop'],
        },
      },
      palette.waterLabel,
    ],
    [
      {
        id: 'summit-label',
        'source-layer': 'poi',
        minzoom: 12,
        filter: matchClass('peak', 'pass'),
        layout: {'text-padding': 16},
      },
      palette.summitLabel,
    ],
    [
      {
        id: 'village-label',
        'source-layer': 'place',
        maxzoom: 15,
        filter: matchClass('village', 'hamlet'),
        layout: {
          ...ABOVE_POINT,
          'text-size': interpolateByZoom([10, 11], [14, 14]),
        },
      },
      palette.label,
    ],
    [
      {
        id: 'town-label',
        'source-layer': 'place',
        maxzoom: 15,
        filter: matchClass('city', 'town'),
        layout: {
          ...ABOVE_POINT,
          'text-size': interpolateByZoom([7, 12], [14, 18]),
        },
      },
      palette.label,
    ],
  ];
  return labels.map(([options, color]) =>
    createLabelLayer(options, color, palette),
  );
}
