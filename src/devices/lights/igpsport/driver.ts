import type {BleConnection} from '../../../platform/bluetooth';
import type {
  DriverOptions,
  LightDriver,
  LightMode,
  LightReadings,
  LightSetting,
} from '../lightTypes';
import {openChannel} from './channel';
import type {Frame} from './frames';
import {
  createCustomModeRead,
  createFeatureWrite,
  createModeEnabledWrite,
  createModeWrite,
  createPatternWrite,
  createRead,
  type CustomMode,
  FEATURE_ID,
  MODE_ID,
  parseBatteryPercent,
  parseCustomMode,
  parseFeatures,
  parseModeId,
  parseModes,
  parseRemainingMinutes,
  parseStateFrame,
  PATTERN_ID,
  SUBSERVICE,
} from './messages';

export const MIN_BRIGHTNESS_PCT = 5;
/** For this long after an off command, the light still reports its previous mode. */
const OFF_SETTLING_MS = 3000;
const FIXED_MODES = ['high', 'medium', 'dayFlash', 'nightFlash'] as const;
const CUSTOM_MODES = ['steady', 'flash'] as const;

function getModeId(mode: LightMode): number {
  return mode === 'steady' || mode === 'flash' ? MODE_ID.custom : MODE_ID[mode];
}

function decodeSetting(
  modeId: number,
  {patterns, selectedPatternId}: CustomMode,
): LightReadings['setting'] {
  if (modeId !== MODE_ID.custom) {
    const mode = FIXED_MODES.find(name => MODE_ID[name] === modeId);
    return mode ? {mode, brightnessPct: null} : 'unknown';
  }
  const mode = CUSTOM_MODES.find(
    name => PATTERN_ID[name] === selectedPatternId,
  );
  const pattern = patterns.find(
    ({patternId}) => patternId === selectedPatternId,
  );
  return mode && pattern
    ? {mode, brightnessPct: pattern.brightnessPct}
    : 'unknown';
}

/** The iGPSPORT VS1200S. */
export async function connectIgpsportLight(
  connection: BleConnection,
  {wasOff, onChange}: DriverOptions,
): Promise<LightDriver> {
  let isOff = wasOff;
  let offCommandMs = -Infinity;
  let modeId: number = MODE_ID.off;
  let customMode: CustomMode = {selectedPatternId: 0, patterns: []};
  const send = openChannel(connection, handleStateFrame);

  function reportSetting(): void {
    onChange({setting: isOff ? 'off' : decodeSetting(modeId, customMode)});
  }

  function handleStateFrame(frame: Frame): void {
    const report = parseStateFrame(frame);
    // The battery is read from its own subservice, which is the better source.
    if (
      report === null ||
      report.kind === 'battery' ||
      Date.now() - offCommandMs < OFF_SETTLING_MS
    ) {
      return;
    }
    isOff = report.kind === 'ambientOff';
    if (report.kind === 'mode') {
      modeId = report.modeId;
    } else if (report.kind === 'runTime') {
      onChange({remainingMinutes: report.remainingMinutes});
    }
    reportSetting();
  }

  async function readMode(): Promise<void> {
    modeId = parseModeId(await send(createRead(SUBSERVICE.mode)));
    reportSetting();
  }

  async function refresh(): Promise<void> {
    await readMode();
    onChange({
      batteryPercent: parseBatteryPercent(
        await send(createRead(SUBSERVICE.battery)),
      ),
      remainingMinutes: parseRemainingMinutes(
        await send(createRead(SUBSERVICE.runTime)),
      ),
    });
  }

  async function setFeature(
    featureId: number,
    isEnabled: boolean,
  ): Promise<void> {
    if (features.get(featureId) === !isEnabled) {
      await send(createFeatureWrite(featureId, isEnabled));
      features.set(featureId, isEnabled);
    }
  }

  async function editCustomMode(
    patternId: number,
    requestedPct: number,
  ): Promise<void> {
    const pattern = customMode.patterns.find(
      config => config.patternId === patternId,
    );
    if (pattern === undefined) {
      throw new Error(`The custom mode has no pattern ${patternId}`);
    }
    // The light stores any value without validating it.
    const brightnessPct = Math.min(
      100,
      Math.max(MIN_BRIGHTNESS_PCT, Math.round(requestedPct)),
    );
    await send(
      createPatternWrite(patternId, {channel: pattern.channel, brightnessPct}),
    );
    await send(createPatternWrite(patternId));
    customMode = parseCustomMode(await send(createCustomModeRead()));
  }

  async function switchOn({mode, brightnessPct}: LightSetting): Promise<void> {
    const targetModeId = getModeId(mode);
    if (!modes.has(targetModeId)) {
      throw new Error(`The light does not list mode ${mode}`);
    }
    // Ambient-light control overrides a manual mode, and switches the beam off in daylight.
    await setFeature(FEATURE_ID.ambientControl, false);
    if (!modes.get(targetModeId)) {
      await send(createModeEnabledWrite(targetModeId));
      modes.set(targetModeId, true);
    }
    if (mode === 'steady' || mode === 'flash') {
      await editCustomMode(PATTERN_ID[mode], brightnessPct ?? 100);
    }
    await send(createModeWrite(targetModeId));
    isOff = false;
    offCommandMs = -Infinity;
    await refresh();
  }

  async function switchOff(): Promise<void> {
    offCommandMs = Date.now();
    await send(createModeWrite(MODE_ID.off));
    isOff = true;
    reportSetting();
  }

  const modes = parseModes(await send(createRead(SUBSERVICE.modes)));
  const features = parseFeatures(await send(createRead(SUBSERVICE.features)));
  if (modes.has(MODE_ID.custom)) {
    customMode = parseCustomMode(await send(createCustomModeRead()));
  }
  onChange({
    modes: [...FIXED_MODES, ...CUSTOM_MODES].filter(mode =>
      modes.has(getModeId(mode)),
    ),
  });
  await refresh();

  return {
    refresh,
    apply: setting => (setting === 'off' ? switchOff() : switchOn(setting)),
    sleep: {
      isEnabled: () => features.get(FEATURE_ID.sleep) === true,
      setEnabled: isEnabled => setFeature(FEATURE_ID.sleep, isEnabled),
    },
  };
}
