import { eventRow } from '../../../../../test/data/rows';
import { expandEvents } from '../../../../services/occurrences/expand';
import { blockText } from './blockText';
import { measureTimeline } from './timelineGeometry';

jest.mock('../../../../services/device/systemFont', () => ({ FONT_WIDTH: 1 }));

function textOf(title, dayCount, width, lineCount, fields) {
  const events = [eventRow(title, '2027-01-06T15:00', fields)];
  const [occurrence] = expandEvents(
    { events, exceptions: [] },
    '2027-01-06',
    '2027-01-06',
    'Europe/Berlin',
  );
  const text = blockText({ occurrence }, width, lineCount, {
    ...measureTimeline(390, dayCount, 1, 60),
    is24Hour: true,
  });
  return text.title + text.detail;
}

test.each([
  ['Design review', 4, 'Design\nreview\n15:00'],
  ['Design review', 2, 'Design\nreview'],
  ['Team standup', 1, 'Team s…'],
  ['Unternehmensberatung call', 3, 'Untern…\ncall\n15:00'],
  ['四半期の予算会議', 3, '四半期の\n予算会議\n15:00'],
  ['🎂🎂🎂🎂🎂🎂', 1, '🎂🎂…'],
])('in a week, "%s" in %d lines keeps its words whole', (title, lineCount, text) => {
  expect(textOf(title, 7, 50, lineCount)).toBe(text);
});

test.each([
  [350, 1, 'Quarterly budget planning  15:00 – 16:00'],
  [110, 1, 'Quarte…  15:00'],
  [110, 2, 'Quarterly bu…\n15:00 – 16:00'],
  [350, 2, 'Quarterly budget planning\n15:00 – 16:00 · Room 4'],
  [350, 3, 'Quarterly budget planning\n15:00 – 16:00\nRoom 4'],
])('in the day view, a block %d wide with %d lines shows its time', (width, lineCount, text) => {
  expect(textOf('Quarterly budget planning', 1, width, lineCount, { location: 'Room 4' })).toBe(
    text,
  );
});

test('in half a column a title keeps whole letters, and spends no room on "…"', () => {
  expect(textOf('Swimming', 7, 24, 1)).toBe('Swi');
});

test('a narrow block says that its event goes on', () => {
  expect(textOf('Shift', 7, 48, 2, { minutes: 900 })).toBe('Shift\n15:00→');
});
