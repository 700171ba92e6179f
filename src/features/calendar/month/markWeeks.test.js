import { eventRow } from '../../../../test/data/rows';
import { expandEvents } from '../../../services/occurrences/expand';
import { weekRow } from '../../../utils/monthWeeks';
import { markWeeks } from './markWeeks';
import { measureMonth } from './monthGeometry';

const named = (name, at, fields) => eventRow(name, at, { categoryId: name, ...fields });

function markWeek(events, laneCount) {
  const found = expandEvents(
    { events, exceptions: [] },
    '2027-02-08',
    '2027-02-14',
    'Europe/Berlin',
  );
  const [{ bars, cells }] = markWeeks([weekRow('2027-02-08')], found, (id) => id, laneCount);
  return {
    bars: bars.map(({ occurrence, first, last }) => `${occurrence.title} ${first}-${last}`),
    dots: cells.map(({ colors }) => colors.join()),
  };
}

test('with one lane the shortest wins each day, and what it covers is a dot unless it is a term', () => {
  const events = [
    named('Term', '2027-01-04', { end: '2027-03-26' }),
    named('Visit', '2027-02-09', { end: '2027-02-13' }),
    named('Trip', '2027-02-10', { end: '2027-02-12' }),
  ];
  expect(markWeek(events, 1)).toEqual({
    bars: ['Term 0-0', 'Visit 1-1', 'Trip 2-4', 'Visit 5-5', 'Term 6-6'],
    dots: ['', '', 'Visit', 'Visit', 'Visit', '', ''],
  });
});

test('a weekend away is a bar, and a night shift or a single day is not', () => {
  const events = [
    named('Night', '2027-02-08T22:00', { minutes: 8 * 60 }),
    named('Fair', '2027-02-10'),
    named('Away', '2027-02-12T18:00', { minutes: 44 * 60 }),
  ];
  expect(markWeek(events, 2)).toEqual({
    bars: ['Away 4-6'],
    dots: ['Night', 'Night', 'Fair', '', '', '', ''],
  });
});

test.each([1, 1.15, 1.3, 2])(
  'every month has room for a bar with text at %d times',
  (fontScale) => {
    for (const height of [480, 568, 667, 844]) {
      for (const weekCount of [4, 5, 6]) {
        expect(measureMonth(weekCount, { height, fontScale }).laneCount).toBeGreaterThan(0);
      }
    }
  },
);
