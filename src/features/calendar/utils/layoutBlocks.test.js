import * as fc from 'fast-check';
import { eventRow } from '../../../../test/data/rows';
import { expandEvents } from '../../../services/occurrences/expand';
import { addDays, formatMinute, listDays } from '../../../utils/days';
import { layoutBars, layoutBlocks } from './layoutBlocks';
import { blockFrame, dragShift, measureTimeline, pickUp } from './timelineGeometry';

const DAY = '2027-03-28';
const geometry = measureTimeline(390, 1, 1);
const expand = (events, from = DAY, to = from) =>
  expandEvents({ events, exceptions: [] }, from, to, 'Europe/Berlin');
const timed = (time, minutes, day = DAY, id = `${time}+${minutes}`) =>
  eventRow(id, `${day}T${time}`, { minutes });
const layout = (events, day = DAY) => layoutBlocks(expand(events, day), day, geometry);
const pairsOf = (items) => items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b]));

test('overlapping events share the width by cluster', () => {
  const blocks = layout([
    timed('09:00', 240),
    timed('09:00', 60),
    timed('11:00', 60),
    timed('15:00', 60),
  ]);
  expect(blocks.map(({ column, columns }) => `${column}/${columns}`)).toEqual([
    '0/2',
    '1/2',
    '1/2',
    '0/1',
  ]);
});

test('an overnight event is on both days, and a day with a clock change keeps to its labels', () => {
  const night = [timed('23:00', 7 * 60, '2027-03-27')];
  expect(layout(night, '2027-03-27')).toMatchObject([{ top: 23 * 60, bottom: 24 * 60 }]);
  expect(layout(night)).toMatchObject([{ top: 0, bottom: 7 * 60 }]);
});

test('a 5-minute event is tall enough to read, at the end of the day too', () => {
  expect(layout([timed('23:55', 5)])).toMatchObject([{ top: 1410, bottom: 1440 }]);
});

test('no two blocks cover each other and none is dropped', () => {
  const events = fc.array(
    fc.record({
      minute: fc.nat(1439),
      minutes: fc.integer({ min: 1, max: 600 }),
      daysBefore: fc.nat(1),
    }),
    { maxLength: 45, size: 'max' },
  );
  fc.assert(
    fc.property(
      events,
      fc.constantFrom(320, 390, 520),
      fc.constantFrom(1, 7),
      fc.constantFrom(DAY, '2027-10-31'),
      (specs, width, dayCount, day) => {
        const sizes = measureTimeline(width, dayCount, 1);
        const rows = specs.map(({ minute, minutes, daysBefore }, id) =>
          timed(formatMinute(minute), minutes, addDays(day, -daysBefore), `${id}`),
        );
        const occurrences = expand(rows, day);
        const blocks = layoutBlocks(occurrences, day, sizes);
        const titles = (list) => list.map(({ title }) => title).sort();
        expect(titles(blocks.flatMap((block) => block.hidden ?? block.occurrence))).toEqual(
          titles(occurrences),
        );

        const frames = blocks.map((block) => blockFrame(block, sizes));
        const covers = ([a, b]) =>
          a.left < b.left + b.width &&
          b.left < a.left + a.width &&
          a.top < b.top + b.height &&
          b.top < a.top + a.height;
        expect(pairsOf(frames).filter(covers)).toEqual([]);
        expect(
          frames.filter(
            (f) =>
              f.width < 14 ||
              f.height < 28 ||
              f.left + f.width > sizes.dayWidth ||
              f.top + f.height > 1440,
          ),
        ).toEqual([]);
      },
    ),
    { seed: 20270106, numRuns: 300 },
  );
});

test('spans are bars across days, cut at the edges of the week', () => {
  const span = (id, start, end) => eventRow(id, start, { end });
  const events = [
    span('a', '2026-12-30', '2027-01-05'),
    span('b', '2027-01-05', '2027-01-20'),
    span('c', '2027-01-06', '2027-01-06'),
  ];
  const bars = layoutBars(expand(events, '2027-01-04', '2027-01-10'), listDays('2027-01-04', 7));
  expect(bars.map(({ first, last, lane }) => [first, last, lane])).toEqual([
    [0, 1, 0],
    [1, 6, 1],
    [2, 2, 0],
  ]);
});

test('a drag moves in 15-minute steps and stays on the page', () => {
  const week = measureTimeline(392, 7, 1);
  const blocksByDay = [
    [],
    layoutBlocks(expand([timed('09:10', 60)]), DAY, week),
    [],
    [],
    [],
    [],
    [],
  ];
  const held = pickUp({ x: 110, y: 570 }, blocksByDay, week);
  expect(held).toMatchObject({ dayIndex: 1, occurrence: { startMinute: 550 } });
  expect(dragShift(held, { translationX: 110, translationY: 38 }, 7, week)).toEqual({
    days: 2,
    minutes: 45,
  });
  expect(dragShift(held, { translationX: -900, translationY: -900 }, 7, week)).toEqual({
    days: -1,
    minutes: -540,
  });
});
