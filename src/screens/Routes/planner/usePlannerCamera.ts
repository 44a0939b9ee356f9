import {useCallback, useEffect, useState} from 'react';
import {HEADER_OVERLAP, showToast} from '../../../components';
import {createFitCamera, resolveInsets} from '../../../components/map';
import {usePermission} from '../../../hooks/usePermission';
import type {LatLon, MapCamera} from '../../../platform/map';
import {usePlatform} from '../../../platform/PlatformContext';
import {sizes} from '../../../theme';
import {PANEL_OVERLAP} from '../../Recorder/RecorderPanel';

const LOCATE_ZOOM = 12.5;
const INSETS = resolveInsets({
  top: HEADER_OVERLAP,
  right: sizes.touchTarget,
  bottom: PANEL_OVERLAP,
});

export interface PlannerCamera {
  camera: MapCamera | null;
  riderPosition: LatLon | null;
  fit(positions: LatLon[]): void;
  /** Asks for the location permission if needed. */
  locate(): Promise<void>;
  /** Leaves the map where the rider put it. */
  release(): void;
}

/** Starts on `initialPositions`, or else on the rider if the permission is granted already. */
export function usePlannerCamera(initialPositions: LatLon[]): PlannerCamera {
  const {location, permissions} = usePlatform();
  const permission = usePermission('location');
  const [initialCamera] = useState(() =>
    createFitCamera(initialPositions, INSETS),
  );
  const [camera, setCamera] = useState<MapCamera | null>(initialCamera);
  const [riderPosition, setRiderPosition] = useState<LatLon | null>(null);
  const isEditing = initialPositions.length > 0;

  const readPosition = useCallback(async () => {
    const fix = await location.getCurrentPosition();
    const position = fix && {lat: fix.lat, lon: fix.lon};
    setRiderPosition(position);
    return position;
  }, [location]);

  useEffect(() => {
    if (permission.status === 'granted') {
      void readPosition().then(center =>
        setCamera(current =>
          center && !isEditing && current === initialCamera
            ? {center, zoom: LOCATE_ZOOM}
            : current,
        ),
      );
    }
  }, [permission.status, readPosition, isEditing, initialCamera]);

  return {
    camera,
    riderPosition,
    fit: positions => setCamera(createFitCamera(positions, INSETS)),
    async locate() {
      if (permission.status !== 'granted') {
        await permission.request();
      }
      if ((await permissions.getStatus('location')) !== 'granted') {
        return;
      }
      const center = await readPosition();
      if (center) {
        setCamera({center, zoom: LOCATE_ZOOM});
      } else {
        showToast('No GPS signal. Try again outdoors.', 'error');
      }
    },
    release: () => setCamera(null),
  };
}
