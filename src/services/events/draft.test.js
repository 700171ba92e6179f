import { draftAt, minuteOf } from '../../../test/edit';
import {
  copyOf,
  draftDuration,
  moveStart,
  setAllDay,
  setDuration,
  setEndTime,
  validateDraft,
} from './draft';

test.each([
  [{ title: '  ' }, { title: 'Enter a title' }],
  [{ title: 'x'.repeat(201) }, { title: 'Use at most 200 characters' }],
  [{ title: '😀'.repeat(200) }, {}],
  [{ location: 'x'.repeat(501) }, { location: 'Use at most 500 characters' }],
  [{ description: 'x'.repeat(1_000_001) }, { description: 'Use at most 1,000,000 characters' }],
  [{ endMinute: minuteOf('14:00') }, { end: 'The end must be after the start' }],
  [{ allDay: true, endMinute: 0 }, {}],
  [
    { allDay: true, endDay: '2027-01-05' },
    { end: 'The end date must be on or after the start date' },
  ],
  [{ endDay: '2101-01-01' }, { end: 'Dates run from 1900 to 2100' }],
  [
    { rule: { kind: 'daily', until: '2027-01-05' } },
    { rule: 'The repeat cannot end before the event starts' },
  ],
  [
    { rule: { kind: 'weekly', byDay: ['FR'], until: '2027-01-07' } },
    { rule: 'The repeat cannot end before the event starts' },
  ],
  [
    { rule: { kind: 'yearly', byMonth: [2], byMonthDay: [30] } },
    { rule: 'This repeat never comes. Choose other days.' },
  ],
  [{ rule: { kind: 'daily', interval: 0 } }, { rule: 'Repeat every 1 to 999' }],
  [{ rule: { kind: 'daily', count: NaN } }, { rule: 'Repeat 1 to 99,999 times' }],
])('validation, case %#', (fields, errors) => {
  expect(validateDraft(draftAt('2027-01-06T14:00', fields))).toEqual(errors);
});

test('moving the start moves the end with it, over midnight too', () => {
  const moved = moveStart(draftAt('2027-01-06T14:00'), { startMinute: minuteOf('23:30') });
  expect(moved).toMatchObject({ endDay: '2027-01-07', endMinute: 30 });
});

test('an hour that runs over the clock going back is still an hour', () => {
  const moved = moveStart(draftAt('2027-10-31T00:00'), { startMinute: minuteOf('02:30') });
  expect([moved.endMinute, draftDuration(moved)]).toEqual([minuteOf('02:30'), 3_600_000]);
});

test('an evening that ends at midnight becomes one all-day date, and comes back the same', () => {
  const evening = draftAt('2027-01-06T23:00');
  expect(setAllDay(evening, true).endDay).toBe('2027-01-06');
  expect(setAllDay(setAllDay(evening, true), false)).toEqual(evening);
});

test.each([
  ['2027-01-06T23:45', {}, '2027-01-06'],
  ['2027-01-06T22:00', { endDay: '2027-01-07', endMinute: minuteOf('06:00') }, '2027-01-06'],
  ['2027-01-06T08:00', { endDay: '2027-01-08' }, '2027-01-08'],
])(
  '"All day" from %s keeps one day for an event under 24 hours, and comes back the same',
  (at, end, endDay) => {
    const timed = draftAt(at, end);
    expect(setAllDay(timed, true).endDay).toBe(endDay);
    expect(setAllDay(setAllDay(timed, true), false)).toEqual(timed);
  },
);

test('on the night that the clocks go back, no times that read backwards are made or accepted', () => {
  const backwards = draftAt('2027-10-31T02:30', { endMinute: minuteOf('02:00') });
  expect(validateDraft(backwards)).toEqual({ end: 'The end must be after the start' });
  // A series gave it, and the user changes only its title.
  expect(validateDraft({ ...backwards, title: 'Other' }, backwards)).toEqual({});
  const halfHour = draftAt('2027-10-31T00:00', { endMinute: 30 });
  expect(moveStart(halfHour, { startMinute: minuteOf('02:30') }).endMinute).toBe(minuteOf('03:00'));
});

test('a rule that is being built follows the start', () => {
  const review = draftAt('2027-01-04T14:00', { rule: { kind: 'monthly', byDay: ['1MO'] } });
  expect(moveStart(review, { startDay: '2027-01-12' }).rule.byDay).toEqual(['2TU']);
});

test('90 minutes that end in the repeated hour do not shrink to 30', () => {
  expect(setDuration(draftAt('2027-10-31T01:30'), 90 * 60_000).endMinute).toBe(minuteOf('03:00'));
});

test.each([
  ['22:00', '06:00', '2027-01-07'],
  ['20:00', '00:00', '2027-01-07'],
  ['23:00', '23:30', '2027-01-06'],
  ['14:00', '13:00', '2027-01-06'],
  ['14:00', '02:30', '2027-01-06'],
])('from %s on 6 January, an end at %s is on %s', (start, end, endDay) => {
  expect(setEndTime(draftAt(`2027-01-06T${start}`), minuteOf(end)).endDay).toBe(endDay);
});

test('a duplicate keeps its repeat, unless its date was moved past the end of it', () => {
  const rule = { kind: 'weekly', byDay: ['TU'], until: '2027-01-12' };
  expect(copyOf(draftAt('2027-01-05T14:00', { rule })).rule).toMatchObject(rule);
  expect(copyOf(draftAt('2027-01-13T14:00', { rule })).rule).toBeNull();
});
