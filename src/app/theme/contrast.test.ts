import { toneColors } from './colors';
import { darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineValues(firstValues, secondValues) {
  return firstValues.flatMap(first => secondValues.map(second => [first, second]));
}

const TEXT_TOKENS = ['textPrimary', 'textSecondary', 'textAccent', 'warning', 'error', 'info'];
const TINT_TOKENS = Object.values(toneColors).map(tone => tone.background);

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, gradients }) => {
  test.each([
    ...combineValues(TEXT_TOKENS, ['background', 'surface', 'surfaceRaised', 'surfaceMuted']),
    ...combineValues(['textPrimary', 'textSecondary'], TINT_TOKENS),
    ...Object.values(toneColors).map(tone => [tone.foreground, tone.background]),
    ['textAccent', 'surfaceSelected'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'errorSolid'],
    ['onAccent', 'accent'],
  ])('%s on %s meets WCAG AA', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each([
    ...combineValues(TEXT_TOKENS, ['page']),
    ...combineValues(['onPrimary', 'onPrimaryMuted'], ['brand', 'neutral']),
    ['onPrimary', 'action'],
  ])('%s on every stop of the %s gradient meets WCAG AA', (foreground, gradient) => {
    const contrasts = gradients[gradient].colors.map(stop => getContrast(colors[foreground], stop));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('an inactive switch track is distinguishable from its card', () => {
    expect(getContrast(colors.borderStrong, colors.surfaceRaised)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
