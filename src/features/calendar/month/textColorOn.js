// Where black and white have the same contrast by WCAG's measure, 4.58 to 1.
const EVEN_LUMINANCE = 0.179;

function light(hex, at) {
  const value = parseInt(hex.slice(at, at + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Black or white, whichever is easier to read on a category's colour. */
export function textColorOn(hex) {
  const luminance = 0.2126 * light(hex, 1) + 0.7152 * light(hex, 3) + 0.0722 * light(hex, 5);
  return luminance > EVEN_LUMINANCE ? 'black' : 'white';
}
