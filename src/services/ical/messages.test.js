import { byReason, exportText, importText } from '../../../test/calendarFile';
import { valarm, vcalendar, vevent } from '../../../test/data/calendarText';
import { draftAt, edit, settled, shown } from '../../../test/edit';
import { pending } from '../../../test/reminding';
import { storedRows } from '../../../test/store';
import { createEvent } from '../events';

const event = (title, start, ...lines) =>
  vevent('UID:sync', `SUMMARY:${title}`, `DTSTART:202701${start}00`, 'DURATION:PT1H', ...lines);
const TWICE = 'RRULE:FREQ=WEEKLY;COUNT=2';
const take = (...lines) => importText(vcalendar(...lines));
const january = () => shown('2027-01-01', '2027-01-31');

test.each(['REPLY', 'COUNTER'])('a guest’s %s does not change the event', async (method) => {
  await take(event('Sync', '11T0900'));
  const { leftOut } = await take(`METHOD:${method}`, event('Tentative: Sync', '11T1500'));
  expect(byReason(leftOut)).toEqual({ reply: ['Sync'] });
  expect(await january()).toEqual(['2027-01-11 09:00 – 10:00 Sync']);
});

test.each([
  ['the series', event('Sync', '11T1000', TWICE, 'SEQUENCE:1')],
  ['one date', event('Sync', '18T1000', 'RECURRENCE-ID:20270118T090000', 'SEQUENCE:1')],
])('an invitation that updates %s, and has no alarm, silences nothing', async (_, update) => {
  await take(event('Sync', '11T0900', TWICE, 'CATEGORIES:Work', valarm(':-PT15M')));
  await take('METHOD:REQUEST', update);
  expect(await january()).toContain('2027-01-18 10:00 – 11:00 Sync');
  expect(await pending()).toHaveLength(2);
  expect((await storedRows()).eventTags).toHaveLength(1);
});

const fromThenOn = (start, sequence) =>
  take(
    event(
      'Sync',
      start,
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270118T090000',
      `SEQUENCE:${sequence}`,
    ),
  );
const starts = async () => (await january()).map((line) => line.slice(8, 16));

test('a lone change from a date on moves every later date, once', async () => {
  await take(event('Sync', '11T0900', 'RRULE:FREQ=WEEKLY'));
  await fromThenOn('19T1000', 1);
  expect(await fromThenOn('19T1000', 1)).toMatchObject({ counts: { unchanged: 1 } });
  expect(await starts()).toEqual(['11 09:00', '19 10:00', '26 10:00']);
  await fromThenOn('20T1100', 2);
  expect(await starts()).toEqual(['11 09:00', '20 11:00', '27 11:00']);
});

test('such a change that no rule can give is named', async () => {
  await take(event('Sync', '18T0900', 'RRULE:FREQ=WEEKLY;BYDAY=MO,FR;COUNT=3'));
  expect(byReason((await fromThenOn('19T1000', 1)).leftOut)).toEqual({ laterDates: ['Sync'] });
  expect(await starts()).toEqual(['19 10:00', '22 09:00', '25 09:00']);
});

test('an event that was made and sent from here comes back after a change', async () => {
  const { eventId } = await settled(createEvent(draftAt('2027-01-11T09:00')));
  const sent = await exportText();
  await edit(eventId, '2027-01-11', 'all', { title: 'Renamed' });
  expect(byReason((await importText(sent)).conflicts)).toEqual({ unknown: ['Renamed'] });
  expect(await january()).toEqual(['2027-01-11 09:00 – 10:00 Renamed']);
});
