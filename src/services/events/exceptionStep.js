import { newId } from '../device/ids';
import { isSeriesDay } from '../occurrences/series';
import { trimOverrides } from './fields';

export const exceptionOf = ({ exceptions }, day) =>
  exceptions.find((exception) => exception.day === day);

const withException = (part, day, kind, overrides) => ({
  ...part,
  exceptions: [
    ...part.exceptions.filter((exception) => exception.day !== day),
    ...(kind ? [{ id: exceptionOf(part, day)?.id ?? newId(), day, kind, overrides }] : []),
  ],
});

export const cancelDate = (part, day) => withException(part, day, 'cancelled', null);

/** Gives one date these values. Those that the series has too, and a null `start`, rejoin it. */
export function overrideDate(part, day, values) {
  const overrides = trimOverrides(part.event, day, {
    ...exceptionOf(part, day)?.overrides,
    ...values,
  });
  return withException(part, day, Object.keys(overrides).length > 0 && 'modified', overrides);
}

/** The exceptions with only what differs from `event`. One with nothing left goes. */
export const trimExceptions = (event, exceptions, defaults) =>
  exceptions.flatMap((exception) => {
    if (exception.kind === 'cancelled') return exception;
    const overrides = trimOverrides(event, exception.day, { ...defaults, ...exception.overrides });
    return Object.keys(overrides).length > 0 ? { ...exception, overrides } : [];
  });

/**
 * The part's exceptions under its new `event`, where `follow(day)` says where each date went. `dropped`
 * counts the edited dates that cease to exist.
 */
export function followExceptions({ event: previous, exceptions }, event, follow, openDay) {
  const followed = new Map();
  let dropped = 0;
  for (const exception of exceptions.filter(({ day }) => isSeriesDay(previous, day))) {
    const day = follow(exception.day);
    // The date that is open wins its new day, whatever else went there.
    const isTaken = followed.has(day) || (exception.day !== openDay && day === follow(openDay));
    if (day && !isTaken) followed.set(day, { ...exception, day });
    else if (exception.kind === 'modified') dropped += 1;
  }
  // A date with its own times keeps them in the zone that they were given in.
  const kept = trimExceptions(event, [...followed.values()], { timeZone: previous.timeZone });
  return { exceptions: kept, dropped };
}
