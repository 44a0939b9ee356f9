import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';
import {getMapPalette} from './mapPalette';
import {createMapStyle} from './mapStyle';

const ASSETS = {
  worldTilesUrl: 'pmtiles://file:///world.pmtiles',
  regionTilesUrl: 'pmtiles://file:///region.pmtiles',
  glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf',
};

it.each([false, true])('is a valid style when isDark is %s', isDark => {
  const style = createMapStyle(ASSETS, getMapPalette(isDark), [
    'pmtiles://file:///andorra.pmtiles',
  ]);

  expect(validateStyleMin(style)).toEqual([]);
});

it('refers to no network address', () => {
  const style = createMapStyle(ASSETS, getMapPalette(false));

  expect(JSON.stringify(style)).not.toMatch(/https?:/);
});
