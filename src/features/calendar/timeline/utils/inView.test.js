import { openingMinute } from './inView';

const at = (...hours) => hours.map((hour) => ({ top: hour * 60, bottom: hour * 60 + 60 }));

test.each([
  ['with no events, at the working day', [], null, 8 * 60],
  ['with no events today, a little before now', [], 19 * 60, 17 * 60],
  ['at the events when now is too late to fit', at(9, 10, 16), 21 * 60, 9 * 60 - 20],
  ['at now when the events fit below it', at(9, 10, 14), 7 * 60, 7 * 60 - 20],
  ['past a lone early event', at(2, 11, 14, 19), null, 11 * 60 - 20],
  ['at the equal choice that has now', at(1, 20), 21 * 60, 20 * 60 - 20],
  ["at the end of last night's event", [{ top: 0, bottom: 540, isContinued: true }], null, 490],
])('ten hours of a page open %s', (_, blocks, nowMinute, top) => {
  expect(openingMinute(blocks, nowMinute, 600)).toBe(top);
});
