import { buttonColors } from '../button/buttonColors';
import { badgeColors } from '../tile/badgeColors';
import { darkColors, lightColors, toneColors } from './colors';

/** Returns the WCAG relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background }))
  );
}

const textColors = ['text', 'textSecondary', 'textMuted'];
const tonePairs = Object.values(toneColors);

const colorPairs = [
  ...createPairs(
    [...textColors, 'accent', 'error', 'success', 'warning'],
    ['background', 'surface', 'surfaceRaised']
  ),
  ...createPairs(
    textColors,
    tonePairs.map(({ background }) => background)
  ),
  ...tonePairs,
  ...Object.values(badgeColors),
  ...Object.values(buttonColors).filter(
    ({ background }) => background !== 'transparent'
  ),
  { foreground: 'text', background: 'surfaceSelected' },
];

test('calculates a contrast of 21 for black on white', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(colorPairs)(
    '$foreground on $background has a contrast of at least 4.5',
    ({ foreground, background }) => {
      expect(
        calculateContrast(colors[foreground], colors[background])
      ).toBeGreaterThanOrEqual(4.5);
    }
  );
});
