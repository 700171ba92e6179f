import { CATEGORY_SWATCHES, NO_CATEGORY_COLOR, PALETTES } from '../../../constants/colors';
import { colorStyles } from './colorStyles';

const channels = (color) =>
  color.startsWith('#')
    ? color.match(/\w\w/g).map((pair) => parseInt(pair, 16))
    : color
        .match(/^rgb\((\d+), (\d+), (\d+)\)$/)
        .slice(1)
        .map(Number);

function luminance(color) {
  const [red, green, blue] = channels(color).map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(['light', 'dark'])('every %s block is opaque, and its text can be read', (scheme) => {
  const faint = [...Object.values(CATEGORY_SWATCHES), NO_CATEGORY_COLOR].filter((color) => {
    const { text, [scheme]: block } = colorStyles(color);
    return contrast(block.backgroundColor, text?.color ?? PALETTES[scheme].mutedStrong) < 4.5;
  });
  expect(faint).toEqual([]);
});

test('the name on every solid bar can be read', () => {
  const bars = Object.values(CATEGORY_SWATCHES).map((color) => colorStyles(color).solid);
  expect(
    bars.filter(({ backgroundColor, color }) => contrast(backgroundColor, color) < 4.5),
  ).toEqual([]);
});

test('yellow stays yellow in the dark', () => {
  const [red, green, blue] = channels(colorStyles(CATEGORY_SWATCHES.banana).dark.backgroundColor);
  expect([red > 200, green > 160, blue < 80]).toEqual([true, true, true]);
});
