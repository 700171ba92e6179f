import { StyleSheet } from 'react-native';
import { PALETTES } from '../../../constants/colors';

const { light, dark } = PALETTES;
const sheets = new Map();

// Where black and white text have the same contrast, 4.58 to 1.
const EVEN_LUMINANCE = 0.179;
const BRIGHT_LUMINANCE = 0.45;

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

// A tint is opaque, so that no line shows through a block.
function mix(color, ground, share) {
  const under = channels(ground);
  const mixed = channels(color).map((value, at) => value * share + under[at] * (1 - share));
  return `rgb(${mixed.map(Math.round).join(', ')})`;
}

// By WCAG's measure, from 0 to 1.
function luminanceOf(color) {
  const [red, green, blue] = channels(color).map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function createSheet(color) {
  const luminance = luminanceOf(color);
  const isBright = luminance > BRIGHT_LUMINANCE;
  const block = (ground, share) => ({
    backgroundColor: mix(color, ground, share),
    borderLeftColor: color,
  });
  return StyleSheet.create({
    dot: { backgroundColor: color },
    solid: { backgroundColor: color, color: luminance > EVEN_LUMINANCE ? '#000000' : '#FFFFFF' },
    faint: { backgroundColor: `${color}24` },
    light: block(light.card, 0.18),
    // Darkened yellow is olive, so a bright colour stays bright, under dark text.
    dark: block(dark.card, isBright ? 0.9 : 0.33),
    ...(isBright && { text: { color: light.ink } }),
  });
}

/**
 * A category colour as a `dot`, as a `solid` or `faint` bar, and as a block in the `light` and `dark`
 * schemes, with its own `text` if it needs one.
 */
export function colorStyles(color) {
  // Parsing a colour again for each of a page's hundreds of dots and blocks is slow.
  if (!sheets.has(color)) sheets.set(color, createSheet(color));
  return sheets.get(color);
}
