import {
  BarcodeFormat,
  type BitArray,
  NotFoundException,
  OneDReader,
  Result,
} from '@zxing/library';

/** The widths in modules of each digit's four runs with odd parity. Even parity reverses them. */
const DIGIT_WIDTHS = [
  '3211',
  '2221',
  '2122',
  '1411',
  '1132',
  '1231',
  '1114',
  '1312',
  '1213',
  '3112',
];
/** The parities of the six digits, by check digit, in number system 0. */
const PARITIES = [
  'EEEOOO',
  'EEOEOO',
  'EEOOEO',
  'EEOOOE',
  'EOEEOO',
  'EOOEEO',
  'EOOOEE',
  'EOEOEO',
  'EOEOOE',
  'EOOEOE',
];
const START_GUARD_RUN_COUNT = 3;
const DIGIT_RUN_COUNT = 4;
const DIGIT_MODULE_COUNT = 7;
const SYMBOL_RUN_COUNT = 33;
const SYMBOL_MODULE_COUNT = 51;
const MIN_QUIET_ZONE_MODULE_COUNT = 5;

/** Returns the widths of the row's runs. Even indexes are spaces, and odd indexes bars. */
function measureRuns(row: BitArray): number[] {
  const widths = [];
  for (let start = 0; start < row.getSize();) {
    const end: number =
      widths.length % 2 ? row.getNextUnset(start) : row.getNextSet(start);
    widths.push(end - start);
    start = end;
  }
  return widths;
}

function sumWidths(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

function decodeDigit(widths: number[]): {digit: number; parity: string} {
  const moduleWidth = sumWidths(widths) / DIGIT_MODULE_COUNT;
  const moduleCounts = widths.map(width => Math.round(width / moduleWidth));
  const oddDigit = DIGIT_WIDTHS.indexOf(moduleCounts.join(''));
  const evenDigit = DIGIT_WIDTHS.indexOf(moduleCounts.reverse().join(''));
  if (oddDigit >= 0) {
    return {digit: oddDigit, parity: 'O'};
  }
  return {digit: evenDigit, parity: evenDigit >= 0 ? 'E' : 'invalid'};
}

/** The check digit is that of the UPC-A code. The sixth digit says where its zeros were left out. */
function calculateCheckDigit(digits: string): number {
  const lastDigit = Number(digits[5]);
  const prefixLength = Math.min(Math.max(lastDigit, 2), 5);
  const [prefix, suffix] = [
    digits.slice(0, prefixLength),
    digits.slice(prefixLength, 5),
  ];
  const head = `0${prefix}${lastDigit <= 2 ? lastDigit : ''}`;
  const tail = `${suffix}${lastDigit >= 5 ? lastDigit : ''}`;
  const sum = [...(head.padEnd(11 - tail.length, '0') + tail)].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3),
    0,
  );
  return (10 - (sum % 10)) % 10;
}

/** `widths` are the runs of one symbol, between those of its two quiet zones. */
function decodeSymbol([leftWidth = 0, ...widths]: number[]): string | null {
  const rightWidth = widths.pop() ?? 0;
  const moduleWidth = sumWidths(widths) / SYMBOL_MODULE_COUNT;
  if (
    Math.min(leftWidth, rightWidth) <
    MIN_QUIET_ZONE_MODULE_COUNT * moduleWidth
  ) {
    return null;
  }
  const characters = Array.from({length: 6}, (_, index) => {
    const start = START_GUARD_RUN_COUNT + index * DIGIT_RUN_COUNT;
    return decodeDigit(widths.slice(start, start + DIGIT_RUN_COUNT));
  });
  const digits = characters.map(({digit}) => digit).join('');
  const checkDigit = PARITIES.indexOf(
    characters.map(({parity}) => parity).join(''),
  );
  return checkDigit === calculateCheckDigit(digits)
    ? `0${digits}${checkDigit}`
    : null;
}

/** Replaces the library's UPC-E reader, whose `decodeMiddle` discards the digits that it read. */
export class UpcEReader extends OneDReader {
  decodeRow(_rowNumber: number, row: BitArray): Result {
    const widths = measureRuns(row);
    for (
      let index = 0;
      index + SYMBOL_RUN_COUNT + 2 <= widths.length;
      index += 2
    ) {
      const code = decodeSymbol(
        widths.slice(index, index + SYMBOL_RUN_COUNT + 2),
      );
      if (code !== null) {
        return new Result(code, new Uint8Array(), 0, [], BarcodeFormat.UPC_E);
      }
    }
    throw new NotFoundException();
  }
}
