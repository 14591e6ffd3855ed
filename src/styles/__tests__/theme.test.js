import { assignColorIndexes } from '../drugColorIndexes.js';
import { darkTheme, lightTheme } from '../theme.js';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/[0-9A-F]{2}/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = ['text', 'textMuted', 'brand', 'caution', 'danger', 'info'];
const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap((token) => [
    [token, 'canvas'],
    [token, 'surface'],
  ]),
  ...['caution', 'danger', 'info'].flatMap((tone) => [
    [tone, `${tone}Surface`],
    ['textMuted', `${tone}Surface`],
  ]),
  ['onBrand', 'brand'],
  ['onBrandSurface', 'brandSurface'],
];

it('defines the same tokens in both themes', () => {
  expect(Object.keys(darkTheme.colors)).toEqual(Object.keys(lightTheme.colors));
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, drugColors }) => {
  it.each(TEXT_PAIRS)('keeps %s on %s at 4.5:1 or more', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps every drug colour at 3:1 or more on a card', () => {
    expect(drugColors.filter((color) => getContrast(color, colors.surface) < 3)).toEqual([]);
  });

  it('gives 16 active ingredients 16 different colours', () => {
    const indexes = assignColorIndexes([...'acegikmoqsuwyACE']).values();

    expect(new Set([...indexes].map((index) => drugColors[index])).size).toBe(16);
  });
});
