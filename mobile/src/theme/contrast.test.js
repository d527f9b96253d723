import { darkTheme, lightTheme } from './themes';

const MINIMUM_CONTRAST = 4.5;
const SURFACES = ['background', 'backgroundMiddle', 'card', 'sheet', 'input', 'control', 'tabBar'];
const TINTED_COLORS = ['accent', 'feed', 'sleep', 'diaper', 'mood', 'med', 'note', 'safety'];
const TEXT_COLORS = ['text', 'textSecondary', 'danger', ...TINTED_COLORS];

function parseHexColor(color) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Returns the channels of `colors` painted over each other, the last one on top. */
function blendColors(colors) {
  return colors
    .map(parseHexColor)
    .reduce(
      (below, { channels, alpha }) =>
        channels.map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    );
}

// The relative luminance and contrast ratio of WCAG 2.
function calculateLuminance(colors) {
  const [red, green, blue] = blendColors(colors).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, ...backgroundColors) {
  const luminances = [calculateLuminance([textColor]), calculateLuminance(backgroundColors)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrasts(contrastsByName) {
  return contrastsByName.filter(([, contrast]) => contrast < MINIMUM_CONTRAST);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, gradients, tints }) => {
  test.each(SURFACES)('has readable text on %s', (surface) => {
    const contrasts = TEXT_COLORS.map((name) => [
      name,
      calculateContrast(colors[name], colors[surface]),
    ]);

    expect(listLowContrasts(contrasts)).toEqual([]);
  });

  test.each(['background', 'backgroundMiddle', 'card', 'sheet'])(
    'has readable tags on %s',
    (surface) => {
      const contrasts = TINTED_COLORS.map((name) => [
        name,
        calculateContrast(colors[name], colors[surface], tints[name]),
      ]);

      expect(listLowContrasts(contrasts)).toEqual([]);
    },
  );

  test('has readable text on every gradient and filled button', () => {
    const fills = [...Object.values(gradients).flat(2), colors.primary, colors.dangerFill];
    const contrasts = fills.map((fill) => [fill, calculateContrast(colors.onPrimary, fill)]);

    expect(listLowContrasts(contrasts)).toEqual([]);
  });

  test.each([
    ['safety', 'safetyBackground'],
    ['text', 'safetyBackground'],
    ['onToast', 'toast'],
    ['onPrimaryAccent', 'onPrimary'],
  ])('has readable %s on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MINIMUM_CONTRAST,
    );
  });
});
