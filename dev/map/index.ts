import {addProtocol, setWorkerUrl} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {Protocol} from 'pmtiles';
import regionTilesPath from '../../src/assets/maps/region.pmtiles?url';
import worldTilesPath from '../../src/assets/maps/world.pmtiles?url';
import type {MapRenderer} from '../../src/platform/map';
import {BrowserMapView} from './BrowserMapView';
import 'maplibre-gl/dist/maplibre-gl.css';

const GLYPH_DIRECTORY = '../../src/assets/maps/glyphs';
const glyphPaths = import.meta.glob<string>(
  '../../src/assets/maps/glyphs/*/*.pbf',
  {query: '?url', import: 'default'},
);

setWorkerUrl(workerUrl);
addProtocol('pmtiles', new Protocol().tile);
addProtocol('glyphs', async ({url}) => {
  const loadPath = glyphPaths[url.replace('glyphs:/', GLYPH_DIRECTORY)];
  if (loadPath === undefined) {
    throw new Error(`No bundled glyphs for ${url}`);
  }
  const response = await fetch(await loadPath());
  return {data: await response.arrayBuffer()};
});

/** Keeps the archive in memory, so that it stays readable when the browser is offline. */
async function loadArchive(path: string): Promise<string> {
  const response = await fetch(path);
  return `pmtiles://${URL.createObjectURL(await response.blob())}`;
}

export const browserMapRenderer: MapRenderer = {
  View: BrowserMapView,
  loadAssets: async () => ({
    worldTilesUrl: await loadArchive(worldTilesPath),
    regionTilesUrl: await loadArchive(regionTilesPath),
    glyphsUrl: 'glyphs://{fontstack}/{range}.pbf',
  }),
};
