import { MAX_REMINDER_MINUTES } from '../constants/limits';

// Arabic, Persian and Devanagari keypads type their own digits. NFKC covers full-width ones.
export const toPlainDigits = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[\u0966-\u096f]/g, (digit) => digit.charCodeAt(0) - 0x966)
    .trim();

/** `{ minutes }` for "90" or "1,5" of a unit, or else the `problem`. */
export function parseOffset(text, unitMinutes) {
  const typed = toPlainDigits(text).replace(/[,\u066b]/, '.');
  // Three digits after the mark could be thousands or a fraction.
  if (!/^(\d+|\d*\.\d{1,2})$/.test(typed)) return { problem: 'notANumber' };
  const hundredths = Math.round(Number(typed) * 100) * unitMinutes;
  if (hundredths > MAX_REMINDER_MINUTES * 100) return { problem: 'tooFar' };
  return hundredths % 100 === 0 ? { minutes: hundredths / 100 } : { problem: 'notWhole' };
}

/** A whole number, or 0 for anything else. */
export function parseCount(text) {
  const typed = toPlainDigits(text);
  return /^\d+$/.test(typed) ? Number(typed) : 0;
}

/**
 * The minute of the day for "14:30", "1430", "14.30", "9" or "2:30 pm", or null. On a 12-hour
 * clock, `shownHalf` is the 'a' or 'p' that "2:30" means, while "02:30" stays in the night.
 */
export function parseClockTime(text, shownHalf) {
  const match = /^(\d{1,2}?)(?:[:.h ]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i.exec(
    toPlainDigits(text),
  );
  if (!match) return null;
  const [, hour, minute = 0, typedHalf] = match;
  const half = typedHalf ?? (/^([1-9]|1[0-2])$/.test(hour) && shownHalf);
  if (half ? hour < 1 || hour > 12 : hour > 23) return null;
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return hourOfDay * 60 + Number(minute);
}
