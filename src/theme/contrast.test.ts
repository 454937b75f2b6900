import { palettes } from './colors';
import { categoryLooks } from './icons';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(palettes))(
  '%s: text and field outlines meet WCAG AA',
  (_scheme, colors) => {
    const { ground, surface, raised } = colors;
    const pairs = [
      ...['text', 'quiet', 'accentText', 'danger'].flatMap((name) =>
        [ground, surface, raised].map((behind) => [colors[name], behind]),
      ),
      ...Object.values(categoryLooks).map(({ fill }) => [colors.ink, fill]),
      [colors.ink, colors.accent],
      [colors.onAlarm, colors.alarm],
    ];
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
    expect(contrast(colors.outline, ground)).toBeGreaterThanOrEqual(3);
  },
);
