import type {Schemas} from '../../services/apiClient';

export type Light = Schemas['Light'];
export type LightModel = Light['model'];
export type LightPreset = Schemas['LightPreset'];
export type LightMode = LightPreset['mode'];

/** A lit beam. `brightnessPct` is null for the fixed modes of model A. */
export type LightSetting = Omit<LightPreset, 'name'>;

export interface LightReadings {
  /** `unknown` is a mode that the app does not offer. */
  setting: LightSetting | 'off' | 'unknown';
  /** The modes that this unit offers. */
  modes: LightMode[];
  batteryPercent: number | null;
  remainingMinutes: number | null;
}

export interface DriverOptions {
  /** Model A reports its previous mode while off, so the phone has to remember it. */
  wasOff: boolean;
  onChange(changes: Partial<LightReadings>): void;
}

/** Valid for one connection. Call one method at a time. */
export interface LightDriver {
  /** Reads the mode and the battery, and writes nothing. */
  refresh(): Promise<void>;
  apply(setting: LightSetting | 'off'): Promise<void>;
  /** Present on a light that can switch itself off while it stands still. */
  sleep?: {
    isEnabled(): boolean;
    setEnabled(isEnabled: boolean): Promise<void>;
  };
}
