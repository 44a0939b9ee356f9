import {parseHex} from '../../__tests__/hex';
import {VECTORS} from '../__tests__/igpsportVectors';
import {
  calculateCrc,
  createFrameReader,
  encodeDataFrame,
  type Frame,
  FRAME_TYPE,
  splitFrame,
} from './frames';
import * as messages from './messages';
import {decodeMessage} from './protobuf';

const {createRead, createModeWrite, createPatternWrite, SUBSERVICE} = messages;

function parseBytes(hex: string) {
  return [...parseHex(hex)];
}

function readFrames(bytes: number[]) {
  const frames: Frame[] = [];
  splitFrame(bytes).forEach(createFrameReader(frame => frames.push(frame)));
  return frames;
}

function readVector(name: keyof typeof VECTORS) {
  return readFrames(parseBytes(VECTORS[name]))[0]!;
}

it('calculates the CRC-8/MAXIM check value', () => {
  expect(calculateCrc(parseBytes('313233343536373839'))).toBe(0xa1);
});

it.each([
  ['getMode', createRead(SUBSERVICE.mode)],
  ['setMode12', createModeWrite(12)],
  ['setMode1', createModeWrite(1)],
  ['off', createModeWrite(0)],
  ['listModes', createRead(SUBSERVICE.modes)],
  ['enableMode4', messages.createModeEnabledWrite(4)],
  ['getCustomMode', messages.createCustomModeRead()],
  ['steady40', createPatternWrite(0, {channel: 2, brightnessPct: 40})],
  ['selectFlash', createPatternWrite(1)],
  ['cycle2', createPatternWrite(1, {cycleS: 2})],
  ['dutyCycle30', createPatternWrite(1, {dutyCyclePct: 30})],
  ['getFeatures', createRead(SUBSERVICE.features)],
  ['disableFeature3', messages.createFeatureWrite(3, false)],
  ['getBattery', createRead(SUBSERVICE.battery)],
] as const)('encodes the request %s', (name, request) => {
  expect(encodeDataFrame(request)).toEqual(parseBytes(VECTORS[name]));
});

it.each([
  ['mode4', messages.parseModeId, 4],
  [
    'modes',
    messages.parseModes,
    new Map([2, 1, 4, 5, 64].map(id => [id, true])),
  ],
  [
    'features',
    messages.parseFeatures,
    new Map([5, 3, 9, 4, 13, 15].map(id => [id, id !== 5])),
  ],
  ['battery87', messages.parseBatteryPercent, 87],
  ['runTime200', messages.parseRemainingMinutes, 200],
  [
    'customMode',
    messages.parseCustomMode,
    {
      selectedPatternId: 0,
      patterns: [
        {
          patternId: 0,
          channel: 2,
          brightnessPct: 17,
          cycleS: 0,
          dutyCyclePct: 0,
        },
        {
          patternId: 1,
          channel: 2,
          brightnessPct: 20,
          cycleS: 4,
          dutyCyclePct: 25,
        },
      ],
    },
  ],
] as const)('decodes the response %s', (name, parse, expected) => {
  expect(parse(readVector(name).body)).toEqual(expected);
});

it('decodes an acknowledgement', () => {
  expect(readVector('acknowledgement')).toMatchObject({
    type: FRAME_TYPE.acknowledgement,
    subserviceId: SUBSERVICE.mode,
  });
});

it.each([
  ['stateMode2', {kind: 'mode', modeId: 2}],
  ['stateRunTime240', {kind: 'runTime', remainingMinutes: 240}],
  ['stateAmbientOff', {kind: 'ambientOff'}],
  ['stateBattery97', {kind: 'battery', batteryPercent: 97}],
  ['stateIgnored', null],
] as const)('decodes the state frame %s', (name, expected) => {
  expect(messages.parseStateFrame(readVector(name))).toEqual(expected);
});

it('skips stray bytes before a frame', () => {
  expect(readFrames([1, 2, 3, ...parseBytes(VECTORS.mode4)])).toHaveLength(1);
});

it('finds the next frame after a lost chunk', () => {
  const bytes = parseBytes(VECTORS.mode4.slice(0, 40) + VECTORS.stateMode2);

  expect(readFrames(bytes)).toMatchObject([{type: FRAME_TYPE.state}]);
});

it('skips an unknown fixed-length field', () => {
  expect(decodeMessage(parseBytes('15080108010807')).getNumber(1)).toBe(7);
});
