import { StyleSheet } from 'react-native';
import { PALETTES } from '../../../constants/colors';

const { light, dark } = PALETTES;
const sheets = new Map();

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

// A tint is opaque, so that no line shows through a block.
function mix(color, ground, share) {
  const under = channels(ground);
  const mixed = channels(color).map((value, at) => value * share + under[at] * (1 - share));
  return `rgb(${mixed.map(Math.round).join(', ')})`;
}

function isBright(color) {
  const [red, green, blue] = channels(color);
  return 0.3 * red + 0.59 * green + 0.11 * blue > 175;
}

function createSheet(color) {
  const block = (ground, share) => ({
    backgroundColor: mix(color, ground, share),
    borderLeftColor: color,
  });
  return StyleSheet.create({
    dot: { backgroundColor: color },
    light: block(light.card, 0.18),
    // Darkened yellow is olive, so a bright colour stays bright, under dark text.
    dark: block(dark.card, isBright(color) ? 0.9 : 0.33),
    ...(isBright(color) && { text: { color: light.ink } }),
  });
}

/** A category colour as a `dot`, as a block in the `light` and `dark` schemes, and its own `text` if it needs one. */
export function colorStyles(color) {
  // Parsing a colour again for each of a page's hundreds of dots and blocks is slow.
  if (!sheets.has(color)) sheets.set(color, createSheet(color));
  return sheets.get(color);
}
