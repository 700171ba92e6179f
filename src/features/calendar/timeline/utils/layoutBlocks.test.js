import * as fc from 'fast-check';
import { MEETING_WEEK } from '../../../../../test/data/meetingWeek';
import { eventRow } from '../../../../../test/data/rows';
import { expandEvents } from '../../../../services/occurrences/expand';
import { addDays, formatMinute, listDays } from '../../../../utils/days';
import { foldBars, layoutBars } from './layoutBars';
import { layoutBlocks } from './layoutBlocks';
import { blockFrame, columnLeft, gridHeight, measureTimeline } from './timelineGeometry';

const DAY = '2027-01-06';
const WEEK = measureTimeline(390, 7, 1, 60);
const expand = (events, from = DAY, to = from) =>
  expandEvents({ events, exceptions: [] }, from, to, 'Europe/Berlin');
const timed = (time, minutes, day = DAY, id = `${time}+${minutes}`) =>
  eventRow(id, `${day}T${time}`, { minutes });
const layout = (events, day = DAY) => layoutBlocks(expand(events, day), day, WEEK);
const pairsOf = (items) => items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b]));
const titles = (occurrences) => occurrences.map(({ title }) => title).sort();

test('a later start lies over the earlier one, and both keep most of the column', () => {
  const [, review, interview] = layout(MEETING_WEEK.events);
  expect(review).toMatchObject({ left: 0, clearUntil: 630, isRaised: false });
  expect(interview).toMatchObject({ left: 3, isRaised: true });
  expect(interview.width / WEEK.dayWidth).toBeGreaterThan(0.9);
});

test('an overnight event is on both days, and a day with a clock change keeps to its labels', () => {
  const night = [timed('23:00', 7 * 60, '2027-03-27')];
  expect(layout(night, '2027-03-27')).toMatchObject([{ top: 23 * 60, bottom: 24 * 60 }]);
  expect(layout(night, '2027-03-28')).toMatchObject([{ top: 0, bottom: 7 * 60 }]);
});

test('every event is drawn or counted, with its first line clear and no false overlap', () => {
  const minute = fc.oneof(
    fc.nat(1439),
    fc.nat(95).map((quarter) => quarter * 15),
  );
  const minutes = fc.oneof(fc.integer({ min: 1, max: 600 }), fc.constantFrom(15, 30));
  const specs = fc.array(fc.record({ minute, minutes, daysBefore: fc.constantFrom(0, 0, 1) }), {
    maxLength: 60,
    size: 'max',
  });
  const geometries = fc
    .tuple(
      fc.constantFrom(320, 390, 520),
      fc.constantFrom(1, 7),
      fc.constantFrom(1, 2),
      fc.constantFrom(40, 60, 160),
    )
    .map((sizes) => measureTimeline(...sizes));
  const seen = { raised: 0, gathered: 0 };

  function check(events, geometry) {
    const occurrences = expand(
      events.map((each, id) =>
        timed(formatMinute(each.minute), each.minutes, addDays(DAY, -each.daysBefore), `${id}`),
      ),
    );
    const blocks = layoutBlocks(occurrences, DAY, geometry);
    expect(titles(blocks.flatMap((block) => block.hidden ?? block.occurrence))).toEqual(
      titles(occurrences),
    );
    seen.raised += blocks.some(({ isRaised }) => isRaised);
    seen.gathered += blocks.some(({ hidden }) => hidden);

    const drawn = blocks.map((block) => ({ ...block, ...blockFrame(block, geometry) }));
    const sharesRows = (a, b, height = a.height) =>
      a.top < b.top + b.height && b.top < a.top + height;
    const sharesColumns = (a, b) => a.left < b.left + b.width && b.left < a.left + a.width;
    const coversFirstLine = ([under, over]) =>
      sharesColumns(under, over) &&
      sharesRows(under, over, Math.min(under.height, geometry.lineHeight - 0.01));
    expect(pairsOf(drawn).filter(coversFirstLine)).toEqual([]);

    const long = drawn.filter(({ occurrence: each }) => each && each.end - each.start >= 900_000);
    const isApart = ({ occurrence: a }, { occurrence: b }) => a.end <= b.start || b.end <= a.start;
    expect(pairsOf(long).filter(([a, b]) => isApart(a, b) && sharesRows(a, b))).toEqual([]);

    const isMisplaced = ({ top, height, left, width }) =>
      width < 9 ||
      top < 0 ||
      top + height > gridHeight(geometry) ||
      left + width > columnLeft(1, geometry) + 0.01;
    expect(drawn.filter(isMisplaced)).toEqual([]);
  }

  fc.assert(fc.property(specs, geometries, check), { seed: 20270106, numRuns: 400 });
  expect(seen.raised).toBeGreaterThan(200);
  expect(seen.gathered).toBeGreaterThan(30);
});

test('four quarters of an hour in a row each have the whole column', () => {
  const blocks = layout(['09:00', '09:15', '09:30', '09:45'].map((time) => timed(time, 15)));
  expect(blocks.map(({ top, bottom, width }) => [bottom - top, width])).toEqual(
    Array(4).fill([15, WEEK.dayWidth]),
  );
});

test('on each of its days, every bar is drawn or counted, and no count lies on a bar', () => {
  const days = listDays('2027-01-04', 7);
  const spans = fc.array(fc.tuple(fc.integer({ min: -3, max: 6 }), fc.nat(5)), { maxLength: 14 });
  function check(list) {
    const events = list.map(([start, length], id) =>
      eventRow(`${id}`, addDays(days[0], start), { end: addDays(days[0], start + length) }),
    );
    const { shown, counts } = foldBars(layoutBars(expand(events, days[0], days[6]), days), 7, 3);
    days.forEach((day, index) => {
      const lanes = shown
        .filter((bar) => bar.first <= index && index <= bar.last)
        .map((bar) => bar.lane);
      expect(lanes.length + counts[index]).toBe(expand(events, day).length);
      const taken = counts[index] > 0 ? [...lanes, 2] : lanes;
      expect(new Set(taken.filter((lane) => lane < 3)).size).toBe(taken.length);
    });
  }
  fc.assert(fc.property(spans, check), { seed: 20270106, numRuns: 200 });
});
