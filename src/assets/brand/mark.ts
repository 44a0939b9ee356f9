/** The mark's view box is `0 0 MARK_SIZE MARK_SIZE`. */
export const MARK_SIZE = 100;

const CENTER = MARK_SIZE / 2;
const TOOTH_COUNT = 25;
const ARM_COUNT = 5;

function formatPoint(radius: number, angleDeg: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  const x = CENTER + radius * Math.sin(angleRad);
  const y = CENTER - radius * Math.cos(angleRad);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function getAnglesDeg(count: number): number[] {
  return Array.from({length: count}, (_, index) => (360 * index) / count);
}

function drawTeeth(): string {
  const pitchDeg = 360 / TOOTH_COUNT;
  const teeth = getAnglesDeg(TOOTH_COUNT).map(angleDeg =>
    [
      `L${formatPoint(49.2, angleDeg - 1.3)}`,
      `Q${formatPoint(50.6, angleDeg)} ${formatPoint(49.2, angleDeg + 1.3)}`,
      `L${formatPoint(45.6, angleDeg + 3.2)}`,
      `A3.4 3.4 0 0 0 ${formatPoint(45.6, angleDeg + pitchDeg - 3.2)}`,
    ].join(''),
  );
  return `M${formatPoint(45.6, -3.2)}${teeth.join('')}Z`;
}

/** Draws the opening between two arms, swept in the direction of pedalling. */
function drawCutout(angleDeg: number): string {
  const point = (radius: number, offsetDeg: number) =>
    formatPoint(radius, angleDeg + offsetDeg);
  return [
    `M${point(35.5, 17)}`,
    `A35.5 35.5 0 0 1 ${point(35.5, 63)}`,
    `Q${point(35.7, 71)} ${point(31, 68)}`,
    `L${point(18.5, 46)}`,
    `Q${point(16, 36)} ${point(15.5, 24)}`,
    `Q${point(15.8, 3)} ${point(20.5, 3)}`,
    `L${point(32, 9.5)}`,
    `Q${point(35.6, 11)} ${point(35.5, 17)}Z`,
  ].join('');
}

function drawBore(radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const top = formatPoint(radius, 0);
  return `M${top}${arc} ${formatPoint(radius, 180)}${arc} ${top}Z`;
}

/** A toothed chainring with five arms. Fill it with the `evenodd` rule. */
export const MARK_PATH = [
  drawTeeth(),
  ...getAnglesDeg(ARM_COUNT).map(drawCutout),
  drawBore(7.5),
].join('');
