const DEFAULT_WIDTH = 390;
const SMALL_PHONE_MAX_WIDTH = 360;

const width = Number(process.env.WIDTH ?? DEFAULT_WIDTH);

export const VIEWPORT = {
  width,
  height: width <= SMALL_PHONE_MAX_WIDTH ? 640 : 844,
};

export const UNITS = process.env.UNITS === 'imperial' ? 'imperial' : 'metric';

export const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

/** Replaces the demo rider's 14 weeks with 2,000 rides. */
export const HAS_LONG_HISTORY = process.env.HISTORY === 'long';

/** Keeps the screenshots of each variant apart, as in `today-dark-320-imperial.png`. */
export const VARIANT_SUFFIX =
  (width === DEFAULT_WIDTH ? '' : `-${width}`) +
  (UNITS === 'metric' ? '' : `-${UNITS}`) +
  (TEXT_SCALE === 1 ? '' : `-text${TEXT_SCALE}`) +
  (HAS_LONG_HISTORY ? '-long' : '');
