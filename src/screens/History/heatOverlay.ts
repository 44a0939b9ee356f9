import {LAYER_SLOTS, toCoordinates} from '../../components/map';
import {
  interpolateByZoom,
  ROUND_LINE,
} from '../../components/map/styleExpressions';
import type {MapOverlay} from '../../platform/map';
import type {HeatMapLines} from '../../services/training.api';
import {dataColors, darkColors} from '../../theme';
import {decodePolyline} from '../../utils/geo';

/** For the dark map. Brightness and width both rise with the ride count. */
export const HEAT_STEPS = [
  {minRideCount: 1, color: dataColors.indigo, width: 1.6},
  {minRideCount: 2, color: dataColors.purple, width: 1.9},
  {minRideCount: 4, color: dataColors.red, width: 2.2},
  {minRideCount: 10, color: dataColors.orange, width: 2.5},
  {minRideCount: 25, color: dataColors.yellow, width: 2.8},
  {minRideCount: 60, color: darkColors.text, width: 3.1},
];

export function createHeatOverlay({levels}: HeatMapLines): MapOverlay {
  return {
    id: 'heat',
    data: {
      type: 'FeatureCollection',
      features: levels.map(({minRideCount, polylines}) => ({
        type: 'Feature',
        properties: {
          ...HEAT_STEPS.filter(step => step.minRideCount <= minRideCount).at(
            -1,
          ),
        },
        geometry: {
          type: 'MultiLineString',
          coordinates: polylines.map(polyline =>
            decodePolyline(polyline).map(toCoordinates),
          ),
        },
      })),
    },
    layers: [
      {
        id: 'heat-glow',
        type: 'line',
        beforeId: LAYER_SLOTS.belowTrack,
        paint: {
          'line-color': ['get', 'color'],
          'line-width': ['*', 4, ['get', 'width']],
          'line-blur': 8,
          'line-opacity': 0.4,
        },
      },
      {
        id: 'heat-line',
        type: 'line',
        beforeId: LAYER_SLOTS.belowTrack,
        layout: ROUND_LINE,
        paint: {
          'line-color': ['get', 'color'],
          'line-width': interpolateByZoom(
            [10, ['get', 'width']],
            [16, ['*', 2, ['get', 'width']]],
          ),
        },
      },
    ],
  };
}
