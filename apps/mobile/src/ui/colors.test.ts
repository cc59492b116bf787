import { bandColors, darkColors, lightColors } from './colors.ts';

const MIN_CONTRAST = 4.5;

const TEXT_ON_BACKGROUND_PAIRS = [
  ...['text', 'secondaryText', 'brand'].flatMap((text) =>
    ['background', 'surface', 'tile', 'brandTint'].map((background) => [text, background]),
  ),
  ...['safe', 'caution', 'avoid', 'unknown'].flatMap((bucket) => [
    [`${bucket}Text`, `${bucket}Tint`],
    [`${bucket}Text`, 'surface'],
    ['text', `${bucket}Tint`],
  ]),
  ['text', 'selectedSegment'],
  ['onBrand', 'brand'],
  ['brandTint', 'text'],
  ['heartRate', 'surface'],
  ['hrv', 'surface'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text in the %s theme has enough contrast', (_themeName, colors) => {
  const weakPairs = TEXT_ON_BACKGROUND_PAIRS.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_CONTRAST,
  );

  expect(weakPairs).toEqual([]);
});

test.each(Object.entries(bandColors))(
  'text on the %s band has enough contrast',
  (_bandName, { text, background }) => {
    expect(getContrast(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
