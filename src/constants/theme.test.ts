import { darkTheme, lightTheme } from './theme';

function computeLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground: string, background: string): number {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  test.each(Object.entries(tones))('%s text has a contrast of 4.5', (_tone, { text, tint }) => {
    for (const background of [tint, colors.card, colors.page]) {
      expect(computeContrast(text, background)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('muted text has a contrast of 4.5 on the fill colour', () => {
    expect(computeContrast(colors.muted, colors.fill)).toBeGreaterThanOrEqual(4.5);
  });

  test('a selected segment has a contrast of 4.5', () => {
    expect(computeContrast(colors.primary, colors.thumb)).toBeGreaterThanOrEqual(4.5);
  });

  test('a control outline has a contrast of 3 on a card', () => {
    expect(computeContrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
