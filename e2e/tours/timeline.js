import { BUSY_MONTH } from '../../test/data/busyMonth';
import { MEETING_WEEK } from '../../test/data/meetingWeek';
import { eventRow, linkRow, noteRow } from '../../test/data/rows';

const ACTIONS = [
  'Book the room due:2027-01-11',
  'Send the scorecard to Priya due:2027-01-13',
  'Sign off the press text due:2027-01-13',
  'Order the banners for the stand due:2027-01-13',
  'Pay the deposit due:2027-01-15',
];
const dueNote = noteRow('Launch', { body: ACTIONS.map((words) => `- [ ] ${words}`).join('\n') });

const FULL_WEEK = {
  ...MEETING_WEEK,
  events: [
    ...MEETING_WEEK.events,
    eventRow('Hospital shift', '2027-01-09T07:00', { minutes: 25 * 60 }),
    eventRow('Run', '2027-01-05T06:00'),
    eventRow('Swimming', '2027-01-09T10:00', { categoryId: 'sage' }),
    eventRow('Football', '2027-01-09T10:00', { categoryId: 'grape' }),
    eventRow('Cinema', '2027-01-08T21:00'),
  ],
  notes: [noteRow('Sketches')],
  noteEventLinks: [linkRow('Sketches', 'Design review 2027-01-05')],
};

export default async function tour({ app, stop }) {
  const notes = [...BUSY_MONTH.notes, dueNote];
  await app.seed({ ...BUSY_MONTH, notes }, '/calendar/week/2027-01-13');
  await stop('week', app.button(/^3 actions due/));
  await stop('day', app.control('checkbox', /^Send/), '/calendar/day/2027-01-13');
  await app.seed(FULL_WEEK, '/calendar/week/2027-01-06');
  await stop('week-full', app.button(/^Swimming/));
}
