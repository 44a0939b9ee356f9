import {useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../camera';
import {files} from '../files';
import {useBarcodeScanner} from './useBarcodeScanner';

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onBarcode,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  const barcodeOutput = useBarcodeScanner(
    cameraRef,
    isActive ? onBarcode : undefined,
  );

  // On Android, even switching the torch off fails when the camera has none.
  const [hasUsedTorch, setHasUsedTorch] = useState(false);
  if (isTorchOn && !hasUsedTorch) {
    setHasUsedTorch(true);
  }
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      const name = filePath.slice(filePath.lastIndexOf('/') + 1);
      const path = `${files.cacheDirectory}/photos/${name}`;
      await files.move(filePath, path);
      return {path, name, mimeType: 'image/jpeg'};
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={isActive}
      outputs={barcodeOutput ? [photoOutput, barcodeOutput] : [photoOutput]}
      torchMode={hasUsedTorch && isActive ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onError={onError}
      style={style}
    />
  );
}
