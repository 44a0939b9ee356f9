import {PixelRatio, Platform} from 'react-native';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {sharing, viewCapture} from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  copyFile: jest.fn(),
  mkdir: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => '/tmp/capture.png'),
}));
jest.mock('./files', () => ({
  files: {cacheDirectory: '/cache', move: jest.fn(), remove: jest.fn()},
}));

it('shares a copy in the cache directory under the given name', async () => {
  await sharing.shareFile({
    path: '/documents/1',
    name: 'Out/back #2.gpx',
    mimeType: 'application/gpx+xml',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/Out-back%20%232.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});

it.each([
  ['ios', {width: 360, height: 640}],
  ['android', {width: 1080, height: 1920}],
] as const)('on %s at scale 3 captures with size %j', async (os, expected) => {
  Platform.OS = os;
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await viewCapture.captureView({}, {width: 1080, height: 1920});

  expect(captureRef).toHaveBeenLastCalledWith(
    {},
    expect.objectContaining(expected),
  );
});
