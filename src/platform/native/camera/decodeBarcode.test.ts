import {decodeBarcode} from './decodeBarcode';

const QUIET_ZONE = '0'.repeat(12);
// 4006381333931 by the EAN-13 symbol tables; the leading 4 selects the parity LGLLGG.
const EAN_13_MODULES = [
  '101',
  '0001101 0100111 0101111 0111101 0001001 0110011',
  '01010',
  '1000010 1000010 1000010 1110100 1000010 1100110',
  '101',
]
  .join('')
  .replace(/ /g, '');

// 04252614 by the UPC-E symbol tables; the check digit 4 selects the parity EOEEOO.
const UPC_E_MODULES =
  '101 0011101 0010011 0111001 0011011 0101111 0011001 010101'.replace(
    / /g,
    '',
  );

function createImage(modules: string) {
  const row = [...`${QUIET_ZONE}${modules}${QUIET_ZONE}`].flatMap(module =>
    Array(3).fill(module === '1' ? [30, 30, 30, 255] : [220, 220, 220, 255]),
  );
  const height = 8;
  const {buffer} = Uint8Array.from(Array(height).fill(row).flat(2));
  return {buffer, width: row.length, height};
}

it('decodes an EAN-13 barcode', () => {
  expect(decodeBarcode(createImage(EAN_13_MODULES))).toBe('4006381333931');
});

it('decodes an upside-down barcode', () => {
  const modules = [...EAN_13_MODULES].reverse().join('');

  expect(decodeBarcode(createImage(modules))).toBe('4006381333931');
});

it('returns null for an image without a barcode', () => {
  expect(decodeBarcode(createImage('0'.repeat(95)))).toBeNull();
});

it('decodes a UPC-E barcode', () => {
  expect(decodeBarcode(createImage(UPC_E_MODULES))).toBe('04252614');
});

it('returns null for a UPC-E barcode with a wrong check digit', () => {
  // Replaces the first digit, 4, with 7 of the same parity.
  const modules = UPC_E_MODULES.replace('0011101', '0010001');

  expect(decodeBarcode(createImage(modules))).toBeNull();
});
