import {useMemo, useSyncExternalStore} from 'react';
import {createRouteOverlay, useMapPalette} from '../../../components/map';
import {useAppServices} from '../../../core/AppServicesContext';
import type {MapOverlay} from '../../../platform/map';
import type {GuidanceSnapshot} from '../../../recording/guidance/guidanceTypes';
import {getHeadingDeg} from '../../../recording/guidance/progress';
import {
  getPointAt,
  slicePositions,
} from '../../../recording/guidance/routeLine';
import {calculateBearingDeg} from '../../../utils/geo';
import {useRecorder} from '../../Recorder/useRecorder';

/** The line of the remaining route is sent to the map again after this distance. */
const REDRAW_INTERVAL_M = 100;
/** The bearing spans this far behind and ahead of the rider, so the map turns smoothly. */
const BEARING_SPAN_M = 60;

export function useGuidance(): GuidanceSnapshot | null {
  const {guidance} = useAppServices();
  return useSyncExternalStore(guidance.subscribe, guidance.getSnapshot);
}

/** The remaining route for the recorder's map, and the direction to show upwards. */
export function useGuidanceMap(): {
  overlays: MapOverlay[];
  bearingDeg: number | null;
} {
  const palette = useMapPalette();
  const snapshot = useGuidance();
  const line =
    snapshot?.progress.status === 'arrived' ? undefined : snapshot?.course.line;
  const distanceM = snapshot?.progress.distanceM ?? 0;
  const drawnFromM =
    Math.floor(distanceM / REDRAW_INTERVAL_M) * REDRAW_INTERVAL_M;
  const overlays = useMemo(
    () =>
      line
        ? [createRouteOverlay(slicePositions(line, drawnFromM), palette)]
        : [],
    [line, drawnFromM, palette],
  );
  const headingDeg = useRecorder(
    ({gps}) => gps.lastFix && getHeadingDeg(gps.lastFix),
  );
  if (line && snapshot?.progress.status !== 'onRoute') {
    return {overlays, bearingDeg: headingDeg};
  }
  const bearingDeg = line
    ? calculateBearingDeg(
        getPointAt(line, distanceM - BEARING_SPAN_M),
        getPointAt(line, distanceM + BEARING_SPAN_M),
      )
    : null;
  return {overlays, bearingDeg};
}
