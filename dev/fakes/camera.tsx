import {fromByteArray} from 'base64-js';
import {useEffect, useImperativeHandle, useSyncExternalStore} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {CameraView, CameraViewProps} from '../../src/platform/camera';
import {type FileContent, writeCacheFile} from './cacheFile';
import {createEmitter} from '../../src/utils/emitter';
import type {FakeFileSystem} from './files';

export interface FakeCamera {
  View: CameraView;
  /** Sets the image that the viewfinder shows and `takePhoto` returns. */
  setImage(image: FileContent): void;
  emitBarcode(digits: string): void;
  emitError(): void;
}

export function createFakeCamera(files: FakeFileSystem): FakeCamera {
  const imageChanges = createEmitter();
  const barcodes = createEmitter<string>();
  const errors = createEmitter();
  let scene: {image: FileContent; uri: string} | null = null;

  async function takePhoto() {
    if (scene === null) {
      throw new Error('The fake camera has no image; call setImage first');
    }
    return writeCacheFile(files, scene.image);
  }

  function FakeCameraView({
    ref,
    isActive,
    onBarcode,
    onError,
    style,
  }: CameraViewProps) {
    const uri = useSyncExternalStore(imageChanges.subscribe, () => scene?.uri);
    useImperativeHandle(ref, () => ({takePhoto}), []);
    useEffect(() => errors.subscribe(onError), [onError]);
    useEffect(
      () => (isActive && onBarcode ? barcodes.subscribe(onBarcode) : undefined),
      [isActive, onBarcode],
    );
    return (
      <View testID="camera" style={[styles.viewfinder, style]}>
        {uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
      </View>
    );
  }

  return {
    View: FakeCameraView,
    setImage(image) {
      const uri = `data:${image.mimeType};base64,${fromByteArray(image.bytes)}`;
      scene = {image, uri};
      imageChanges.emit();
    },
    emitBarcode: barcodes.emit,
    emitError: errors.emit,
  };
}

const styles = StyleSheet.create({
  viewfinder: {backgroundColor: 'black'},
});
