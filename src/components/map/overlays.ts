import type {Feature, FeatureCollection, Point, Position} from 'geojson';
import type {LatLon, MapOverlay, OverlayLayer} from '../../platform/map';
import type {MapPalette} from './mapPalette';
import {LAYER_SLOTS} from './mapStyle';
import {interpolateByZoom, ROUND_LINE, TEXT_FONT} from './styleExpressions';

export type Segments = readonly (readonly LatLon[])[];

export function toCoordinates({lat, lon}: LatLon): Position {
  return [lon, lat];
}

export function createPointFeature(
  position: LatLon,
  properties: Feature['properties'] = {},
): Feature<Point> {
  return {
    type: 'Feature',
    properties,
    geometry: {type: 'Point', coordinates: toCoordinates(position)},
  };
}

/** `slot` is one of `LAYER_SLOTS`. By default, lines merge with the track where they meet it. */
export function createLineOverlay(
  id: string,
  segments: Segments,
  palette: MapPalette,
  slot?: string,
): MapOverlay {
  return {
    id,
    data: createLineData(segments),
    layers: [
      {
        id: `${id}-casing`,
        type: 'line',
        beforeId: slot ?? LAYER_SLOTS.trackCasing,
        layout: ROUND_LINE,
        paint: {
          'line-color': palette.trackCasing,
          'line-width': interpolateByZoom([10, 6], [16, 9]),
        },
      },
      {
        id: `${id}-line`,
        type: 'line',
        beforeId: slot ?? LAYER_SLOTS.track,
        layout: ROUND_LINE,
        paint: {
          'line-color': palette.track,
          'line-width': interpolateByZoom([10, 3.5], [16, 6]),
        },
      },
    ],
  };
}

/** Draws a planned route, with chevrons in its direction. */
export function createRouteOverlay(
  positions: readonly LatLon[],
  palette: MapPalette,
): MapOverlay {
  const createLine = (
    id: string,
    color: string,
    extraWidth: number,
  ): OverlayLayer => ({
    id,
    type: 'line',
    layout: ROUND_LINE,
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(
        [10, 5.5 + extraWidth],
        [16, 9 + extraWidth],
      ),
    },
  });
  const chevrons: OverlayLayer = {
    id: 'route-direction',
    type: 'symbol',
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 70,
      'text-field': '›',
      'text-font': TEXT_FONT,
      'text-size': interpolateByZoom([10, 15], [16, 22]),
      'text-offset': [0, -0.1],
      'text-keep-upright': false,
      'text-allow-overlap': true,
      'text-ignore-placement': true,
    },
    paint: {'text-color': palette.trackCasing},
  };
  return {
    id: 'route',
    data: createLineData([positions]),
    layers: [
      createLine('route-casing', palette.trackCasing, 3),
      createLine('route-line', palette.route, 0),
      chevrons,
    ].map(layer => ({...layer, beforeId: LAYER_SLOTS.route})),
  };
}

export function createEndpointOverlay(
  segments: Segments,
  palette: MapPalette,
): MapOverlay {
  const start = segments[0]?.[0];
  const finish = segments.at(-1)?.at(-1);
  return {
    id: 'endpoints',
    data: {
      type: 'FeatureCollection',
      // The start is smaller and on top, so both stay visible on a loop.
      features:
        start && finish
          ? [
              createPointFeature(finish, {color: palette.finish, radius: 7}),
              createPointFeature(start, {color: palette.start, radius: 5.5}),
            ]
          : [],
    },
    layers: [
      {
        id: 'endpoints',
        type: 'circle',
        beforeId: LAYER_SLOTS.markers,
        paint: {
          'circle-color': ['get', 'color'],
          'circle-radius': ['get', 'radius'],
          'circle-stroke-color': palette.markerOutline,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}

export function createRiderOverlay(
  position: LatLon,
  palette: MapPalette,
): MapOverlay {
  return {
    id: 'rider',
    data: createPointFeature(position),
    layers: [
      {
        id: 'rider-halo',
        type: 'circle',
        paint: {
          'circle-color': palette.track,
          'circle-opacity': 0.22,
          'circle-radius': 19,
        },
      },
      {
        id: 'rider-dot',
        type: 'circle',
        paint: {
          'circle-color': palette.track,
          'circle-radius': 7.5,
          'circle-stroke-color': palette.markerOutline,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}

function createLineData(segments: Segments): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: segments
      .filter(segment => segment.length > 1)
      .map(segment => ({
        type: 'Feature',
        properties: {},
        geometry: {
          type: 'LineString',
          coordinates: segment.map(toCoordinates),
        },
      })),
  };
}
