import { draftAt, minuteOf } from '../../../test/edit';
import { draftDuration, moveStart, setAllDay, validateDraft } from './draft';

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
    { recurrence: 'daily', recurrenceUntil: '2027-01-05' },
    { recurrenceUntil: 'The repeat cannot end before the event starts' },
  ],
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
