import {darkColors, dataColors, lightColors, ON_DATA_COLOR} from './colors';

// Relative luminance and contrast ratio as defined by WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ON_GROUND = [
  ...['text', 'textMuted', 'primary', 'success', 'warning', 'error'].flatMap(
    text =>
      ['background', 'surface', 'surfaceMuted'].map(ground => [text, ground]),
  ),
  ['onPrimary', 'primary'],
  ['primary', 'primaryMuted'],
  ['success', 'successMuted'],
  ['warning', 'warningMuted'],
  ['error', 'errorMuted'],
  ['onHeaderMuted', 'header'],
  ['onHeader', 'gradientStart'],
  ['onHeader', 'gradientEnd'],
  ['surface', 'text'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_name, colors) => {
  it.each(TEXT_ON_GROUND)('%s on %s has a contrast of 4.5', (text, ground) => {
    expect(
      calculateContrast(colors[text], colors[ground]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(['grey', 'blue', 'green', 'yellow', 'orange', 'red', 'purple'])(
  'text on the %s zone colour has a contrast of 4.5',
  name => {
    expect(
      calculateContrast(ON_DATA_COLOR, dataColors[name]),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
