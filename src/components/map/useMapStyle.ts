import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import type {MapAssets, MapRenderer, MapStyle} from '../../platform/map';
import {usePlatform} from '../../platform/PlatformContext';
import {useTheme} from '../../theme';
import {getMapPalette, type MapPalette} from './mapPalette';
import {createMapStyle} from './mapStyle';

/** The source URLs of the tile packs that are drawn besides the bundled ones. */
export const DownloadedTilesContext = createContext<readonly string[]>([]);

const assetRequests = new WeakMap<MapRenderer, Promise<MapAssets>>();

function loadAssetsOnce(renderer: MapRenderer): Promise<MapAssets> {
  const request = assetRequests.get(renderer) ?? renderer.loadAssets();
  assetRequests.set(renderer, request);
  request.catch(() => assetRequests.delete(renderer));
  return request;
}

export function useMapPalette(): MapPalette {
  return getMapPalette(useTheme().isDark);
}

export function useMapStyle(): MapStyle | 'loading' | 'failed' {
  const {map} = usePlatform();
  const palette = useMapPalette();
  const downloadedTilesUrls = useContext(DownloadedTilesContext);
  const [assets, setAssets] = useState<MapAssets | 'loading' | 'failed'>(
    'loading',
  );
  useEffect(() => {
    loadAssetsOnce(map).then(setAssets, () => setAssets('failed'));
  }, [map]);
  return useMemo(
    () =>
      typeof assets === 'string'
        ? assets
        : createMapStyle(assets, palette, downloadedTilesUrls),
    [assets, palette, downloadedTilesUrls],
  );
}
