const parseStrictly = Date.parse;
const ISO =
  /^(\d{4})-(\d\d)-(\d\d)(?:T(\d\d):(\d\d)(?::(\d\d(?:\.\d+)?))?(?:Z|([+-])(\d\d):(\d\d)))?$/;

/** `Date.parse` as Hermes has it: month 13, day 0 and 25:00 roll over, where Node gives NaN. */
export function parseDate(text) {
  const instant = parseStrictly(text);
  const match = Number.isNaN(instant) && ISO.exec(text);
  if (!match) return instant;
  const [, year, month, day, hour = 0, minute = 0, second = 0, sign, hours = 0, minutes = 0] =
    match;
  const offset = (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
  return Date.UTC(year, month - 1, day, hour, minute - offset, 0, second * 1000);
}
