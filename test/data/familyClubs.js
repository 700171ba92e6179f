import { eventRow, linkRow, noteRow, reminderRow } from './rows';

const weekly = { recurrence: 'weekly' };

/** Three weekly clubs and a daily dose, with a holiday from Saturday 13 to Friday 26 February 2027. */
export const FAMILY_CLUBS = {
  events: [
    eventRow('holiday', '2027-02-13', { title: 'Winter holiday', end: '2027-02-26' }),
    eventRow('Football', '2026-11-02T17:00', weekly),
    eventRow('Swimming', '2026-11-03T16:30', weekly),
    eventRow('Choir', '2026-11-05T18:00', weekly),
    eventRow('Tablets', '2026-11-01T08:00', { recurrence: 'daily', minutes: 5 }),
    eventRow('Dentist', '2027-02-17T11:00'),
  ],
  reminders: [reminderRow('Swimming', 30)],
  notes: [noteRow('Gala kit'), noteRow('Coach’s number')],
  noteEventLinks: [
    linkRow('Gala kit', 'Swimming', '2027-02-23T16:30:00+01:00'),
    linkRow('Coach’s number', 'Swimming'),
  ],
};
