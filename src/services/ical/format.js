import { t } from '../../locales';
import { UserError } from '../../utils/UserError';

export const MAX_CALENDAR_BYTES = 100 * 2 ** 20;

export const PRODUCT_ID = '-//Calendar Notes//EN';
/** Joins the parts of a split series again, which other calendars see as events of their own. */
export const MEETING_PROPERTY = 'x-calendar-notes-meeting';
/** Says which date of its meeting an event is, when that date was shared alone. */
export const DAY_PROPERTY = 'x-calendar-notes-day';

/** `cause` is a key under `calendarFiles.causes`. */
export const invalidCalendar = (cause) =>
  new UserError(t('calendarFiles.invalid'), { detail: t(`calendarFiles.causes.${cause}`) });

/** Stops one event, and not the file. `reason` is a key under `calendarFiles.leftOut`. */
export class LeftOut extends Error {
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}

/** The parts of the app's rule that an RRULE has under the same names. */
export const RULE_LISTS = ['byDay', 'byMonthDay', 'byMonth', 'bySetPos'];

/** An event's name in a file. */
export const uidOf = (event) => event.uid ?? event.id;

/** Letters and digits mix like this in a UID that was drawn at random, and in none that was counted. */
export const isRandomUid = (uid) => uid.match(/\d[a-z]/gi)?.length >= 3;

/** A wall as ical.js takes it: `2027-03-15T09:00:00`. */
export const clockText = (wall) => new Date(wall).toISOString().slice(0, 19);

/** The name of one date that travels without its series. `original` starts with its original day. */
export const loneDateUid = (uid, original) => `${uid}_on_${original}`;

/** The original day in such a name, or undefined for any other name. */
export const dayInUid = (uid) => /_on_(\d{4}-\d\d-\d\d)(T\d\d:\d\d:00)?$/.exec(uid)?.[1];

/** The name of a date that no rule gives. It holds the start by which the date is known after a move. */
export const extraDateUid = (uid, start) => `${uid}_at_${start.slice(0, 16)}`;

const ORIGIN = /_(?:on|at)_(\d{4}-\d\d-\d\d(?:T\d\d:\d\d)?)(?::00)?$/;

/** Where an event that does not repeat first was: a day, and for most a clock time. */
export const originOf = ({ uid, start }) => ORIGIN.exec(uid)?.[1] ?? start.slice(0, 16);

/** The name of the VEVENT that a part came from. */
export const sourceUidOf = (event) => uidOf(event).replace(/_at_[\dT:-]{10,16}$/, '');

// The format allows no control character, and a name must come back from an export as it was.
export const toWrittenName = (name) => name.replace(/[\0-\x1f\x7f]/g, encodeURIComponent);
export const fromWrittenName = (name) =>
  name.replace(/%(?:0[1-9A-F]|1[\dA-F]|7F)/g, decodeURIComponent);
