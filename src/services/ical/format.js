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

/** A wall as ical.js takes it: `2027-03-15T09:00:00`. */
export const clockText = (wall) => new Date(wall).toISOString().slice(0, 19);

/** The name of one date that travels without its series. `original` starts with its original day. */
export const loneDateUid = (uid, original) => `${uid}_on_${original}`;

/** The original day in such a name, or undefined for any other name. */
export const dayInUid = (uid) => /_on_(\d{4}-\d\d-\d\d)(T\d\d:\d\d:00)?$/.exec(uid)?.[1];
