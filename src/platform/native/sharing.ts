import {copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import {PixelRatio, Platform} from 'react-native';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import type {Sharing, ViewCapture} from '../sharing';
import {files} from './files';
import {convertPathToUri, convertUriToPath} from './fileUri';

export const sharing: Sharing = {
  async shareFile({path, name, mimeType}) {
    // Android shares only from the cache directory, and receivers see the name on disk.
    const directory = `${files.cacheDirectory}/shared`;
    const sharedPath = `${directory}/${name.replace(/\//g, '-')}`;
    await files.remove(directory);
    await mkdir(directory);
    await copyFile(path, sharedPath);
    await Share.open({
      url: convertPathToUri(sharedPath),
      type: mimeType,
      failOnCancel: false,
    });
  },
};

export const viewCapture: ViewCapture = {
  async captureView(view, {width, height}) {
    // The library takes the size in points on iOS and in pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: width / scale,
      height: height / scale,
    });
    const name = uri.slice(uri.lastIndexOf('/') + 1);
    const path = `${files.cacheDirectory}/captures/${name}`;
    await files.move(convertUriToPath(uri), path);
    return {path, name, mimeType: 'image/png'};
  },
};
