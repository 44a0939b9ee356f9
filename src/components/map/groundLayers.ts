import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {OverlayLayer} from '../../platform/map';
import type {MapPalette} from './mapPalette';
import {interpolateByZoom, matchClass, ROUND_LINE} from './styleExpressions';

const ROAD_CASING_WIDTH = 1.6;
const TUNNEL_OPACITY: ExpressionSpecification = [
  'case',
  ['has', 'is_tunnel'],
  0.4,
  1,
];

/** The areas and lines of a tile pack, bottom to top. */
export function createGroundLayers(palette: MapPalette): OverlayLayer[] {
  const minor = matchClass('minor', 'service');
  const major = matchClass('primary', 'secondary');
  return [
    {
      id: 'landcover',
      type: 'fill',
      'source-layer': 'landcover',
      paint: {
        'fill-color': [
          'match',
          ['get', 'class'],
          'wood',
          palette.wood,
          'grass',
          palette.grass,
          'rock',
          palette.rock,
          palette.urban,
        ],
      },
    },
    {
      id: 'waterway',
      type: 'line',
      'source-layer': 'waterway',
      layout: ROUND_LINE,
      paint: {
        'line-color': palette.water,
        'line-width': interpolateByZoom(
          [8, 0.8],
          [17, ['case', matchClass('stream'), 2.5, 7]],
        ),
      },
    },
    {
      id: 'water',
      type: 'fill',
      'source-layer': 'water',
      paint: {'fill-color': palette.water},
    },
    {
      id: 'building',
      type: 'fill',
      'source-layer': 'building',
      paint: {
        'fill-color': palette.building,
        'fill-opacity': interpolateByZoom([14, 0.4], [15, 1]),
      },
    },
    createDashedLayer('trail', matchClass('track', 'path'), palette.trail),
    createDashedLayer('rail', matchClass('rail'), palette.rail),
    createRoadLayer('minor-casing', minor, palette.roadCasing, 7, true),
    createRoadLayer('major-casing', major, palette.majorRoadCasing, 13, true),
    createRoadLayer('minor', minor, palette.minorRoad, 7),
    // Motorways are closed to bicycles, so they are drawn without emphasis.
    createRoadLayer('motorway', matchClass('motorway'), palette.motorway, 13),
    createRoadLayer('major', major, palette.majorRoad, 13),
    {
      id: 'cycle-route',
      type: 'line',
      'source-layer': 'road',
      filter: ['all', ['has', 'is_cycle_route'], ['!', matchClass('cycleway')]],
      layout: {'line-join': 'round'},
      paint: {
        'line-color': palette.cycleway,
        'line-opacity': interpolateByZoom([11, 0.3], [14, 0.8]),
        'line-width': interpolateByZoom([9, 0.7], [17, 2.5]),
        'line-dasharray': [2, 1.5],
      },
    },
    {
      id: 'cycleway',
      type: 'line',
      'source-layer': 'road',
      filter: matchClass('cycleway'),
      layout: ROUND_LINE,
      paint: {
        'line-color': palette.cycleway,
        // In an overview, a bright cycleway would compete with the track.
        'line-opacity': interpolateByZoom([11, 0.4], [14, 1]),
        'line-width': interpolateByZoom([9, 0.8], [17, 3.5]),
      },
    },
  ];
}

function createRoadLayer(
  id: string,
  filter: ExpressionSpecification,
  color: string,
  widthAtZoom16: number,
  isCasing = false,
): OverlayLayer {
  const casingWidth = isCasing ? ROAD_CASING_WIDTH : 0;
  const getWidth = (scale: number): ExpressionSpecification => [
    '+',
    casingWidth * Math.min(1, scale * 3),
    ['*', widthAtZoom16 * scale, ['case', matchClass('service'), 0.5, 1]],
  ];
  return {
    id,
    type: 'line',
    'source-layer': 'road',
    filter,
    layout: ROUND_LINE,
    paint: {
      'line-color': color,
      'line-opacity': TUNNEL_OPACITY,
      'line-width': interpolateByZoom(
        [8, getWidth(0.07)],
        [13, getWidth(0.28)],
        [16, getWidth(0.9)],
        [19, getWidth(3.5)],
      ),
    },
  };
}

function createDashedLayer(
  id: string,
  filter: ExpressionSpecification,
  color: string,
): OverlayLayer {
  return {
    id,
    type: 'line',
    'source-layer': 'road',
    filter,
    paint: {
      'line-color': color,
      'line-opacity': interpolateByZoom([11, 0.4], [14, 0.9]),
      'line-width': interpolateByZoom([11, 0.6], [17, 1.6]),
      'line-dasharray': [3, 2],
    },
  };
}
