import { BUSY_MONTH } from '../../test/data/busyMonth';
import { vcalendar, vevent } from '../../test/data/calendarText';

const CLUB_CALENDAR = vcalendar(
  vevent(
    'SUMMARY:Training',
    'DTSTART:20270119T183000',
    'DURATION:PT90M',
    'RRULE:FREQ=WEEKLY;COUNT=20',
  ),
  vevent('SUMMARY:Spring cup', 'DTSTART:20270417', 'ATTENDEE:mailto:team@example.com'),
  vevent('SUMMARY:Winter friendly', 'DTSTART:20270206', 'STATUS:CANCELLED'),
  ['BEGIN:VTODO', 'SUMMARY:Pay the club fee', 'END:VTODO'],
);

export default async function tour({ app, stop }) {
  await app.seed(BUSY_MONTH, '/settings');
  await app.chooseFiles('Import calendar', {
    name: 'club.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(CLUB_CALENDAR),
  });
  await stop('import-calendar', app.chip('Clients'));
}
