import { StyleSheet } from 'react-native';

const sheets = new Map();

/** A category colour as a `dot`, and as a block in the `light` and `dark` schemes. */
export function colorStyles(color) {
  // Parsing a colour again for each of a page's hundreds of dots and blocks is slow.
  if (!sheets.has(color)) {
    const tinted = (alpha) => ({ backgroundColor: color + alpha, borderLeftColor: color });
    const dot = { width: 6, height: 6, borderRadius: 3, backgroundColor: color };
    sheets.set(color, StyleSheet.create({ dot, light: tinted('2E'), dark: tinted('55') }));
  }
  return sheets.get(color);
}
