import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  GlobalHistogramBinarizer,
  MultiFormatOneDReader,
  NotFoundException,
  RGBLuminanceSource,
} from '@zxing/library';
import {UpcEReader} from './UpcEReader';

const BYTES_PER_PIXEL = 4;
const GREEN_BYTE_OFFSET = 1;

/** UPC-A is read as EAN-13 with a leading zero, as on iOS. */
const HINTS = new Map([
  [
    DecodeHintType.POSSIBLE_FORMATS,
    [BarcodeFormat.EAN_13, BarcodeFormat.EAN_8],
  ],
]);

/** Returns the digits of a horizontal barcode in an RGBA image, or null. */
export function decodeBarcode({
  buffer,
  width,
  height,
}: {
  buffer: ArrayBuffer;
  width: number;
  height: number;
}): string | null {
  const bytes = new Uint8Array(buffer);
  // The green channel approximates luminance.
  const luminances = new Uint8ClampedArray(width * height).map(
    (_, index) => bytes[index * BYTES_PER_PIXEL + GREEN_BYTE_OFFSET] ?? 0,
  );
  const bitmap = new BinaryBitmap(
    new GlobalHistogramBinarizer(
      new RGBLuminanceSource(luminances, width, height),
    ),
  );
  for (const reader of [new MultiFormatOneDReader(HINTS), new UpcEReader()]) {
    try {
      return reader.decode(bitmap, HINTS).getText();
    } catch (error) {
      if (!(error instanceof NotFoundException)) {
        throw error;
      }
    }
  }
  return null;
}
