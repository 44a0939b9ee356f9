import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {MapAssets, MapRenderer} from '../../map';
import {NativeMapView} from './NativeMapView';

const GLYPHS_PATH = 'glyphs/{fontstack}/{range}.pbf';

/** PMTiles needs range reads, which asset:// lacks (maplibre-native issue 4360). */
async function copyAndroidArchive(filename: string): Promise<string> {
  const path = `${CachesDirectoryPath}/${filename}`;
  await copyFileAssets(filename, path);
  return `pmtiles://file://${path}`;
}

async function loadAndroidAssets(): Promise<MapAssets> {
  return {
    worldTilesUrl: await copyAndroidArchive('world.pmtiles'),
    regionTilesUrl: await copyAndroidArchive('region.pmtiles'),
    glyphsUrl: `asset://${GLYPHS_PATH}`,
  };
}

async function loadIosAssets(): Promise<MapAssets> {
  const directoryUrl = encodeURI(`file://${MainBundlePath}/maps`);
  return {
    worldTilesUrl: `pmtiles://${directoryUrl}/world.pmtiles`,
    regionTilesUrl: `pmtiles://${directoryUrl}/region.pmtiles`,
    glyphsUrl: `${directoryUrl}/${GLYPHS_PATH}`,
  };
}

export const nativeMapRenderer: MapRenderer = {
  View: NativeMapView,
  loadAssets: () =>
    Platform.OS === 'android' ? loadAndroidAssets() : loadIosAssets(),
};
