import { getContrastRatio, getTintColor, themes } from './index';

const TEXT_CONTRAST = 4.5;
const CONTROL_CONTRAST = 3;
const BACKGROUNDS = ['background', 'surface', 'surfaceMuted'];
const STATUS_COLORS = ['primary', 'accent', 'success', 'warning', 'danger'];
const TEXT_PAIRS = ['text', 'textSecondary', ...STATUS_COLORS].flatMap((foreground) =>
  BACKGROUNDS.map((background) => [foreground, background]),
);

describe.each(Object.values(themes))('$name', (theme) => {
  const { colors } = theme;

  test.each([...TEXT_PAIRS, ['onPrimary', 'primary'], ['onPrimary', 'danger']])(
    '%s text is readable on %s',
    (foreground, background) => {
      const ratio = getContrastRatio(colors[foreground], colors[background]);
      expect(ratio).toBeGreaterThanOrEqual(TEXT_CONTRAST);
    },
  );

  test.each(STATUS_COLORS)('%s text is readable on its own tint', (colorName) => {
    const ratio = getContrastRatio(colors[colorName], getTintColor(theme, colorName));
    expect(ratio).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test.each(['background', 'surface'])('the border of an input is visible on %s', (background) => {
    const ratio = getContrastRatio(colors.inputBorder, colors[background]);
    expect(ratio).toBeGreaterThanOrEqual(CONTROL_CONTRAST);
  });
});
