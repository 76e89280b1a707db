import {DARK_COLORS, LIGHT_COLORS, ZONE_COLORS} from './colors';

/** The relative luminance of WCAG 2. */
function calculateLuminance(color: string) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors: string[]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each([
    ['textSecondary', 'background'],
    ['textSecondary', 'surfaceMuted'],
    ['textSecondary', 'primaryTint'],
    ['primary', 'primaryTint'],
    ['primary', 'surfaceMuted'],
    ['onPrimary', 'primary'],
    ['success', 'surface'],
    ['caution', 'surface'],
    ['danger', 'dangerTint'],
    ['onWarning', 'warningSurface'],
    ['onGradient', 'gradientMiddle'],
  ])('gives %s on %s a contrast of at least 4.5:1', (content, background) => {
    expect(
      calculateContrast(colors[content], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(ZONE_COLORS)(
  'gives text on the zone color %s a contrast of at least 4.5:1',
  color => {
    expect(
      calculateContrast(LIGHT_COLORS.onZone, color),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
