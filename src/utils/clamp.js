/** For numbers, and for days, which compare as text. */
export const clamp = (value, low, high) => (value < low ? low : value > high ? high : value);
