import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

export const TEXT_FONT = ['NotoSans'];
export const ROUND_LINE = {'line-cap': 'round', 'line-join': 'round'} as const;

/** Interpolates between `[zoom, value]` stops. */
export function interpolateByZoom(
  ...stops: [zoom: number, value: number | string | ExpressionSpecification][]
): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 1.4],
    ['zoom'],
    ...stops.flat(),
  ] as ExpressionSpecification;
}

export function matchClass(...classes: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}
