import type {LocationFix} from '../../../src/platform/location';

const ACCURACY_M = 5;

/** Points without a `<time>` are one second apart. */
export function parseGpx(xml: string): LocationFix[] {
  const gpx = new DOMParser().parseFromString(xml, 'application/xml');
  return Array.from(gpx.querySelectorAll('trkpt'), (point, index) => {
    const time = point.querySelector('time')?.textContent;
    const elevation = point.querySelector('ele')?.textContent;
    return {
      timestampMs: time ? Date.parse(time.trim()) : index * 1000,
      lat: Number(point.getAttribute('lat')),
      lon: Number(point.getAttribute('lon')),
      accuracyM: ACCURACY_M,
      altM: elevation ? Number(elevation) : null,
      speedMs: null,
      headingDeg: null,
    };
  });
}
