export const lightColors = {
  background: '#EEF2F7',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F5F9',
  border: '#E2E7EE',
  header: '#15181F',
  headerRim: 'rgba(255, 255, 255, 0.38)',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C9D1DE',
  text: '#151A23',
  textMuted: '#5B6575',
  primary: '#0B63CE',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E4EFFD',
  gradientStart: '#27308C',
  gradientEnd: '#0C6FC4',
  success: '#0B7A52',
  successMuted: '#E2F5EC',
  warning: '#A15700',
  warningMuted: '#FDF1DC',
  error: '#C62F3A',
  errorMuted: '#FDECED',
  scrim: 'rgba(5, 7, 11, 0.6)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0B0E14',
  surface: '#171C26',
  surfaceMuted: '#212836',
  border: '#2A3242',
  header: '#05070B',
  headerRim: 'rgba(255, 255, 255, 0.22)',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C9D1DE',
  text: '#F2F5FA',
  textMuted: '#9BA6B8',
  primary: '#5CB2FF',
  onPrimary: '#06203B',
  primaryMuted: '#16304D',
  gradientStart: '#1B2168',
  gradientEnd: '#0A4680',
  success: '#3DD69A',
  successMuted: '#12352B',
  warning: '#FFB547',
  warningMuted: '#3A2B12',
  error: '#FF7880',
  errorMuted: '#3F1C22',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Fills for charts, rings and bars in both appearances. They are not text colours. */
export const dataColors = {
  grey: '#8C97A8',
  blue: '#2F8FEF',
  green: '#22B07D',
  yellow: '#F2C230',
  orange: '#F58A2E',
  red: '#E8484F',
  purple: '#A855E0',
  cyan: '#5BC8F0',
  indigo: '#5A5BDF',
} as const;

/** The colour of text that is drawn on one of the zone colours. */
export const ON_DATA_COLOR = '#05070B';

const ZONE_COLORS = [
  dataColors.grey,
  dataColors.blue,
  dataColors.green,
  dataColors.yellow,
  dataColors.orange,
  dataColors.red,
  dataColors.purple,
];

/** `zoneIndex` starts at 0. Heart-rate zones use the first five colours. */
export function getZoneColor(zoneIndex: number): string {
  return ZONE_COLORS[zoneIndex] ?? dataColors.purple;
}
