import { newId } from '../device/ids';
import { isSeriesDay } from '../occurrences/series';
import { trimOverrides } from './fields';

export const exceptionOf = ({ exceptions }, day) =>
  exceptions.find((exception) => exception.day === day);

/** The part without these dates and their links. Each keeps its overrides, in case it is brought back. */
export function cancelDates({ event, exceptions, links }, days) {
  const byDay = new Map(exceptions.map((exception) => [exception.day, exception]));
  const { allDay, timeZone } = event;
  for (const day of days) {
    const { id = newId(), overrides = null } = byDay.get(day) ?? {};
    // Its own times must keep their meaning, whatever becomes of the series meanwhile.
    const kept = overrides?.start ? { allDay, timeZone, ...overrides } : overrides;
    byDay.set(day, { id, day, kind: 'cancelled', overrides: kept });
  }
  return {
    event,
    exceptions: [...byDay.values()],
    links: links.filter(({ day }) => byDay.get(day)?.kind !== 'cancelled'),
  };
}

/** Gives one date these values. Those that the series has too, and a null `start`, rejoin it. */
export function overrideDate(part, day, values) {
  const old = exceptionOf(part, day);
  const overrides = { ...old?.overrides, ...values };
  const own = { id: old?.id ?? newId(), day, kind: 'modified', overrides };
  const others = part.exceptions.filter((exception) => exception !== old);
  return { ...part, exceptions: [...others, ...trimExceptions(part.event, [own])] };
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
