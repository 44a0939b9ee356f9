const DEFAULT_WIDTH = 390;
const SMALL_PHONE_MAX_WIDTH = 360;

const width = Number(process.env.WIDTH ?? DEFAULT_WIDTH);

export const VIEWPORT = {
  width,
  height: width <= SMALL_PHONE_MAX_WIDTH ? 640 : 844,
};

export const UNITS = process.env.UNITS === 'imperial' ? 'imperial' : 'metric';

/** Keeps the screenshots of each variant apart, as in `today-dark-320-imperial.png`. */
export const VARIANT_SUFFIX =
  (width === DEFAULT_WIDTH ? '' : `-${width}`) +
  (UNITS === 'metric' ? '' : `-${UNITS}`);
