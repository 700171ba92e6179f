import { parseClockTime, parseOffset } from './parseTyped';

test.each([
  ['14:30', 870],
  ['1430', 870],
  ['14.30', 870],
  [' 2:30 PM ', 870],
  ['14h30', 870],
  ['930', 570],
  ['9', 540],
  ['14', 840],
  ['12am', 0],
  ['12 p.m.', 720],
  ['０９：０５', 545],
  ['٠٩:٠٥', 545],
  ['24:00', null],
  ['14:3', null],
  ['13pm', null],
  ['', null],
])('the time "%s"', (text, minute) => expect(parseClockTime(text)).toBe(minute));

test.each([
  [' 45 ', 1, { minutes: 45 }],
  ['1,5', 60, { minutes: 90 }],
  ['0.1', 60, { minutes: 6 }],
  ['۳', 1440, { minutes: 4320 }],
  ['365', 1440, { minutes: 525_600 }],
  ['53', 10_080, { problem: 'tooFar' }],
  ['1.5', 1, { problem: 'notWhole' }],
  ['1,440', 1, { problem: 'notANumber' }],
  ['-5', 1, { problem: 'notANumber' }],
  ['', 1, { problem: 'notANumber' }],
])('the offset "%s" in units of %d minutes', (text, unit, result) =>
  expect(parseOffset(text, unit)).toEqual(result),
);
