import {
  createPointFeature,
  interpolateByZoom,
  type MapPalette,
  TEXT_FONT,
} from '../../../components/map';
import type {LatLon, MapOverlay} from '../../../platform/map';
import {dataColors, sizes} from '../../../theme';
import {calculateDistanceM, METERS_PER_DEGREE} from '../../../utils/geo';

const TILE_SIZE = 512;

export function createWaypointOverlay(
  markers: LatLon[],
  palette: MapPalette,
  selectedIndex: number | null,
  offMapIndex: number | null,
): MapOverlay {
  const getColor = (index: number): string =>
    index === offMapIndex
      ? dataColors.red
      : index === 0
        ? palette.start
        : palette.route;
  return {
    id: 'waypoints',
    data: {
      type: 'FeatureCollection',
      features: markers.map((marker, index) =>
        createPointFeature(marker, {
          label: String(index + 1),
          color: getColor(index),
          isSelected: index === selectedIndex,
        }),
      ),
    },
    layers: [
      {
        id: 'waypoint-halo',
        type: 'circle',
        filter: ['==', ['get', 'isSelected'], true],
        paint: {
          'circle-color': ['get', 'color'],
          'circle-opacity': 0.3,
          'circle-radius': 26,
        },
      },
      {
        id: 'waypoint-disc',
        type: 'circle',
        paint: {
          'circle-color': ['get', 'color'],
          'circle-radius': interpolateByZoom([10, 7.5], [13, 11]),
          'circle-stroke-color': palette.trackCasing,
          'circle-stroke-width': 2.5,
        },
      },
      {
        id: 'waypoint-label',
        type: 'symbol',
        layout: {
          'text-field': ['get', 'label'],
          'text-font': TEXT_FONT,
          'text-size': interpolateByZoom([10, 9.5], [13, 12.5]),
          'text-allow-overlap': true,
        },
        // The halo thickens the font's only weight.
        paint: {
          'text-color': palette.trackCasing,
          'text-halo-color': palette.trackCasing,
          'text-halo-width': 0.25,
        },
      },
    ],
  };
}

/** Returns the index of the nearest marker whose touch target contains `position`. */
export function findTappedMarker(
  markers: LatLon[],
  position: LatLon,
  zoom: number,
): number | null {
  const metersPerPoint =
    (360 * METERS_PER_DEGREE * Math.cos((position.lat * Math.PI) / 180)) /
    (TILE_SIZE * 2 ** zoom);
  const distancesM = markers.map(marker =>
    calculateDistanceM(marker, position),
  );
  const minDistanceM = Math.min(...distancesM);
  return minDistanceM <= (sizes.touchTarget / 2) * metersPerPoint
    ? distancesM.indexOf(minDistanceM)
    : null;
}
