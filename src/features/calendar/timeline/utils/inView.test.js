import { openingMinute } from './inView';

const on = (dayIndex, ...hours) =>
  hours.map((hour) => ({ dayIndex, top: hour * 60, bottom: hour * 60 + 60 }));
const EVENINGS = [1, 2, 3].flatMap((dayIndex) => on(dayIndex, 16, 19, 23));

test.each([
  ['with no events, at the working day', [], null, 8],
  ['past a lone early event', on(0, 2, 11, 14, 19), null, 11 - 1 / 3],
  [
    "at the end of last night's event",
    [{ top: 0, bottom: 540, isContinued: true }],
    null,
    490 / 60,
  ],
  ['with no events today, a little before now', [], 19, 17],
  ['at now when the events fit below it', on(0, 9, 10, 14), 7, 7 - 1 / 3],
  ['at the morning, if now and the next event fit too', on(0, 9, 10, 14), 13, 9 - 1 / 3],
  ['at now, though the evenings have more', [...on(0, 14), ...EVENINGS], 13, 13 - 1 / 3],
  ['at now, though the mornings have more', on(0, 6, 7, 20), 19, 19 - 1 / 3],
  ['at now when nothing follows today', on(0, 6, 7), 19, 19 - 1 / 3],
  ['at the next event when the night is long', on(0, 10, 11), 1, 10 - 1 / 3],
])('ten hours of a page open %s', (_, blocks, nowHour, topHour) => {
  const present = nowHour && { dayIndex: 0, minute: nowHour * 60 };
  expect(openingMinute(blocks, present, 600)).toBeCloseTo(topHour * 60);
});
