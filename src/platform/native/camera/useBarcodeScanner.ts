import {useEffect, useEffectEvent, type RefObject} from 'react';
import {Platform} from 'react-native';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type CameraRef,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import {decodeBarcode} from './decodeBarcode';

const BARCODE_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];
const SNAPSHOT_INTERVAL_MS = 200;
/** A row is all that decoding needs, so snapshots keep their width and lose height. */
const SNAPSHOT_HEIGHT_PX = 96;

/** Returns the output that the camera session needs for scanning, if any. */
type BarcodeScannerHook = (
  cameraRef: RefObject<CameraRef | null>,
  onBarcode: ((digits: string) => void) | undefined,
) => CameraOutput | null;

const useSystemScanner: BarcodeScannerHook = (_, onBarcode) => {
  const output = useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned: objects => {
      const digits = objects.find(isScannedCode)?.value;
      if (digits) {
        onBarcode?.(digits);
      }
    },
  });
  return onBarcode ? output : null;
};

async function scanSnapshot(camera: CameraRef): Promise<string | null> {
  const snapshot = await camera.takeSnapshot();
  const image = await snapshot.resizeAsync(snapshot.width, SNAPSHOT_HEIGHT_PX);
  const pixels = await image.toRawPixelDataAsync();
  image.dispose();
  snapshot.dispose();
  return decodeBarcode(pixels);
}

const useSnapshotScanner: BarcodeScannerHook = (cameraRef, onBarcode) => {
  const isEnabled = onBarcode !== undefined;
  const reportBarcode = useEffectEvent((digits: string) => onBarcode?.(digits));

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCancelled = false;
    let timer = setTimeout(scan, SNAPSHOT_INTERVAL_MS);

    async function scan(): Promise<void> {
      // takeSnapshot fails until the preview has its first frame.
      const digits =
        cameraRef.current &&
        (await scanSnapshot(cameraRef.current).catch(() => null));
      if (isCancelled) {
        return;
      }
      timer = setTimeout(scan, SNAPSHOT_INTERVAL_MS);
      if (digits) {
        reportBarcode(digits);
      }
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [cameraRef, isEnabled]);

  return null;
};

/** Android has no system scanner without ML Kit, so it decodes snapshots of the preview. */
export const useBarcodeScanner =
  Platform.OS === 'ios' ? useSystemScanner : useSnapshotScanner;
