import { device } from '../../../test/fakes/device';
import { findDueDay } from './dueDay';

// A Wednesday.
const clock = { today: '2027-01-06', weekStart: 1 };

test.each([
  ['Send the scorecard by tomorrow', 'by tomorrow', '2027-01-07'],
  ['Priya: budget by Friday, then tell Sam', 'by Friday', '2027-01-08'],
  ['Budget BY FRI', 'BY FRI', '2027-01-08'],
  ['Budget by Wednesday', 'by Wednesday', '2027-01-06'],
  ['Budget by next Friday', 'by next Friday', '2027-01-15'],
  ['Report due 15 Jan', 'due 15 Jan', '2027-01-15'],
  ['Report (due Jan 15)', 'due Jan 15', '2027-01-15'],
  ['Report due on Fri 15th', 'due on Fri 15th', '2027-01-15'],
  ['Report due by the 3rd', 'due by the 3rd', '2027-02-03'],
  ['Report due: 5/3', 'due: 5/3', '2027-03-05'],
  ['Invoices by end of month', 'by end of month', '2027-01-31'],
  ['🎉 Call İlker tomorrow', 'tomorrow', '2027-01-07'],
  ['Budget by 5pm Friday', 'by 5pm Friday', '2027-01-08'],
  ['Budget by end of week', 'by end of week', '2027-01-08'],
  ['Budget (15 Jan)', '15 Jan', '2027-01-15'],
  ['Budget next Friday', 'next Friday', '2027-01-15'],
  ['Chase in 2 weeks', 'in 2 weeks', '2027-01-20'],
  ['Chase by Friday in 2 weeks', 'by Friday in 2 weeks', '2027-01-22'],
  ['Book the room on 20 Jan by Friday', 'by Friday', '2027-01-08'],
])('"%s" is due', (line, words, day) => {
  const start = line.indexOf(words);
  expect(findDueDay(line, clock)).toEqual({ day, start, end: start + words.length });
});

test.each([
  'Send the scorecard',
  'Review the draft by May',
  'Plan the Friday club',
  'Read Friday’s minutes',
  'Turn on sat nav',
  'Review the draft by Sun Li',
  'Answer the mail sent yesterday',
  'Report due 31 Feb',
  'Report by Friday after next',
  'Report due:2027-01-15',
  'Report DUE: 2027-01-15',
])('"%s" names no due day', (line) => expect(findDueDay(line, clock)).toBeNull());

test('numbers follow the region', () => {
  device.region = 'US';
  expect(findDueDay('Report by 5/3', clock).day).toBe('2027-05-03');
});
