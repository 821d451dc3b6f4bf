import { colors, memberColors } from '.';

/** Relative luminance of a `#RRGGBB` colour, as WCAG defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(lightColor: string, darkColor: string): number {
  return (getLuminance(lightColor) + 0.05) / (getLuminance(darkColor) + 0.05);
}

const TEXT_COLOR_NAMES = ['text', 'textSecondary', 'primary', 'transmitting', 'success', 'warning', 'error'] as const;

it.each(TEXT_COLOR_NAMES)('gives %s text a contrast of 7 on the background', (colorName) => {
  expect(getContrastRatio(colors[colorName], colors.background)).toBeGreaterThanOrEqual(7);
});

it.each([...memberColors, colors.inactive])('gives an initial a contrast of 4.5 on the avatar colour %s', (color) => {
  expect(getContrastRatio(color, colors.onAccent)).toBeGreaterThanOrEqual(4.5);
});
