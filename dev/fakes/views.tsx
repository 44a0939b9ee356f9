import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {MapRenderer, MapViewProps} from '../../src/platform/map';
import type {VideoViewProps} from '../../src/platform/sharing';

/** Draws nothing. A test reads the props of the element with the test id `map`. */
function FakeMapView(props: MapViewProps): ReactElement {
  return <View testID="map" {...props} />;
}

/** Plays nothing. A test reads the props of the element with the test id `video`. */
export function FakeVideoView(props: VideoViewProps): ReactElement {
  return <View testID="video" {...props} />;
}

export const fakeMapRenderer: MapRenderer = {
  View: FakeMapView,
  loadAssets: async () => ({
    worldTilesUrl: 'pmtiles://file:///maps/world.pmtiles',
    regionTilesUrl: 'pmtiles://file:///maps/region.pmtiles',
    glyphsUrl: 'file:///maps/glyphs/{fontstack}/{range}.pbf',
  }),
};
