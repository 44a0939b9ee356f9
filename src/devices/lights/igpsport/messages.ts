import {
  type DataFrame,
  type Frame,
  LIGHT_SERVICE_ID,
  OPERATION,
} from './frames';
import type {DecodedMessage, Message} from './protobuf';

export const SUBSERVICE = {
  modes: 1,
  mode: 2,
  customMode: 3,
  features: 4,
  runTime: 5,
  battery: 6,
  modeEnabled: 7,
} as const;
export const MODE_ID = {
  off: 0,
  high: 1,
  medium: 2,
  dayFlash: 4,
  nightFlash: 5,
  custom: 64,
} as const;
export const PATTERN_ID = {steady: 0, flash: 1} as const;
export const FEATURE_ID = {ambientControl: 3, sleep: 4} as const;
export const STATUS_SERVICE_ID = 0x6b;
export const STATUS_BATTERY_SUBSERVICE_ID = 7;
const AMBIENT_OFF_RUN_TIME = 0xffffffff;

export interface PatternConfig {
  patternId: number;
  channel: number;
  brightnessPct: number;
  cycleS: number;
  dutyCyclePct: number;
}

export interface CustomMode {
  selectedPatternId: number;
  patterns: PatternConfig[];
}

/** The light takes one change per write; no change selects the pattern. */
type PatternChange =
  | {channel: number; brightnessPct: number}
  | {cycleS: number}
  | {dutyCyclePct: number};

export type StateReport =
  | {kind: 'mode'; modeId: number}
  | {kind: 'runTime'; remainingMinutes: number}
  | {kind: 'ambientOff'}
  | {kind: 'battery'; batteryPercent: number};

export function createRead(
  subserviceId: number,
  body: Message = {},
): DataFrame {
  return {operation: OPERATION.read, subserviceId, body};
}

function createWrite(subserviceId: number, body: Message): DataFrame {
  return {operation: OPERATION.write, subserviceId, body};
}

export function createCustomModeRead(): DataFrame {
  return createRead(SUBSERVICE.customMode, {7: {1: MODE_ID.custom}});
}

export function createModeWrite(modeId: number): DataFrame {
  return createWrite(SUBSERVICE.mode, {13: {1: modeId}});
}

export function createModeEnabledWrite(modeId: number): DataFrame {
  return createWrite(SUBSERVICE.modeEnabled, {11: {1: modeId, 2: 1}});
}

export function createFeatureWrite(
  featureId: number,
  isEnabled: boolean,
): DataFrame {
  return createWrite(SUBSERVICE.features, {
    10: {1: featureId, 2: Number(isEnabled)},
  });
}

function encodePatternChange(change: PatternChange): Message {
  if ('brightnessPct' in change) {
    return {3: {1: change.channel, 2: change.brightnessPct}};
  }
  return 'cycleS' in change
    ? {4: {1: change.cycleS}}
    : {5: {1: change.dutyCyclePct}};
}

export function createPatternWrite(
  patternId: number,
  change?: PatternChange,
): DataFrame {
  return createWrite(SUBSERVICE.customMode, {
    12: {
      1: MODE_ID.custom,
      2: patternId,
      ...(change && encodePatternChange(change)),
    },
  });
}

export function parseModeId(body: DecodedMessage): number {
  return body.getMessage(13).getNumber(1);
}

/** Maps each mode id to whether it is enabled. */
export function parseModes(body: DecodedMessage): Map<number, boolean> {
  return new Map(
    body
      .getMessages(6)
      .map(mode => [mode.getNumber(1), mode.getNumber(3) === 1]),
  );
}

/** Maps each feature id to whether it is enabled. */
export function parseFeatures(body: DecodedMessage): Map<number, boolean> {
  return new Map(
    body
      .getMessages(9)
      .map(feature => [feature.getNumber(1), feature.getNumber(2) === 1]),
  );
}

export function parseCustomMode(body: DecodedMessage): CustomMode {
  const customMode = body.getMessage(8);
  return {
    selectedPatternId: customMode.getNumber(2),
    patterns: customMode.getMessages(3).map(pattern => ({
      patternId: pattern.getNumber(1),
      channel: pattern.getMessage(2).getNumber(1),
      brightnessPct: pattern.getMessage(2).getNumber(2),
      cycleS: pattern.getMessage(3).getNumber(1),
      dutyCyclePct: pattern.getMessage(4).getNumber(1),
    })),
  };
}

export function parseRemainingMinutes(body: DecodedMessage): number | null {
  return body.hasMessage(14) ? body.getMessage(14).getNumber(1) : null;
}

export function parseBatteryPercent(body: DecodedMessage): number | null {
  return body.hasMessage(15) ? body.getMessage(15).getNumber(13) : null;
}

export function parseStateFrame({
  serviceId,
  subserviceId,
  value,
  longValue,
}: Frame): StateReport | null {
  if (serviceId === LIGHT_SERVICE_ID && subserviceId === SUBSERVICE.mode) {
    return {kind: 'mode', modeId: value};
  }
  if (serviceId === LIGHT_SERVICE_ID && subserviceId === SUBSERVICE.runTime) {
    return longValue === AMBIENT_OFF_RUN_TIME
      ? {kind: 'ambientOff'}
      : {kind: 'runTime', remainingMinutes: longValue};
  }
  const isBattery =
    serviceId === STATUS_SERVICE_ID &&
    subserviceId === STATUS_BATTERY_SUBSERVICE_ID;
  return isBattery && value <= 100
    ? {kind: 'battery', batteryPercent: value}
    : null;
}
