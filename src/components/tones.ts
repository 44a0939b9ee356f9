import type {ColorName} from '../theme';

export const TONE_COLORS = {
  neutral: {foreground: 'textMuted', background: 'surfaceMuted'},
  primary: {foreground: 'primary', background: 'primaryMuted'},
  success: {foreground: 'success', background: 'successMuted'},
  warning: {foreground: 'warning', background: 'warningMuted'},
  error: {foreground: 'error', background: 'errorMuted'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof TONE_COLORS;
