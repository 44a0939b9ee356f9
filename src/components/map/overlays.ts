import type {Feature, Point, Position} from 'geojson';
import type {LatLon, MapOverlay} from '../../platform/map';
import type {MapPalette} from './mapPalette';
import {LAYER_SLOTS} from './mapStyle';
import {interpolateByZoom, ROUND_LINE} from './styleExpressions';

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

/** Draws a recorded track, or a planned route below it. */
export function createLineOverlay(
  id: string,
  segments: Segments,
  palette: MapPalette,
  kind: 'track' | 'route' = 'track',
): MapOverlay {
  const isTrack = kind === 'track';
  return {
    id,
    data: {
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
    },
    layers: [
      {
        id: `${id}-casing`,
        type: 'line',
        beforeId: isTrack ? LAYER_SLOTS.trackCasing : LAYER_SLOTS.belowTrack,
        layout: ROUND_LINE,
        paint: {
          'line-color': palette.trackCasing,
          'line-width': interpolateByZoom([10, 6], [16, 9]),
        },
      },
      {
        id: `${id}-line`,
        type: 'line',
        beforeId: isTrack ? LAYER_SLOTS.track : LAYER_SLOTS.belowTrack,
        layout: ROUND_LINE,
        paint: {
          'line-color': palette[kind],
          'line-width': interpolateByZoom([10, 3.5], [16, 6]),
        },
      },
    ],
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
