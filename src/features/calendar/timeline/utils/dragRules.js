import { briefDate, formatTime } from '../../../../services/wording';
import { clamp } from '../../../../utils/clamp';
import { DAY_MINUTES, MINUTE_MS, addDays, isDay } from '../../../../utils/days';
import { dayAt, minuteAt, toWall, wallToInstant } from '../../../../utils/zones';
import { movedTimes, resizedTimes } from '../../../events';
import { MIN_BLOCK_MINUTES, blockFrame, minuteOf, slotAt } from './timelineGeometry';

const STEP_MINUTES = 15;
const END_GRIP_HEIGHT = 10;
const NEW_EVENT_MINUTES = 60;

// What a finger holds is a block or a bar with the `dayIndex` under the finger, and a `grip`: 'block',
// 'end', 'bar', or 'slot' for an event that is not there yet.

const dayIndexAt = (x, { gutter, dayWidth }) => Math.floor((x - gutter) / dayWidth);

/** What a hold at a point of the hours picks up, or null. */
export function pickUpBlock({ x, y }, days, blocks, geometry) {
  const dayIndex = dayIndexAt(x, geometry);
  if (!isDay(days[dayIndex])) return null;
  const block = blocks.findLast((each) => {
    const { top, height, left, width } = blockFrame(each, geometry);
    return (
      each.dayIndex === dayIndex &&
      y >= top &&
      y <= top + height + 1 &&
      x >= left - 1 &&
      x <= left + width + 1
    );
  });
  if (!block) {
    const top = slotAt(minuteOf(y, geometry));
    return { grip: 'slot', dayIndex, top, bottom: top + NEW_EVENT_MINUTES };
  }
  if (block.hidden) return null;
  const { top, height } = blockFrame(block, geometry);
  const isAtEnd = !block.continues && y > top + Math.max(height - END_GRIP_HEIGHT, height * 0.75);
  return { ...block, grip: isAtEnd ? 'end' : 'block' };
}

/** What a hold at a point of the strip's lanes picks up, or null. */
export function pickUpBar({ x, y }, bars, laneHeight, geometry) {
  const dayIndex = dayIndexAt(x, geometry);
  const bar = bars.find(
    ({ first, last, lane }) =>
      first <= dayIndex && dayIndex <= last && lane === Math.floor(y / laneHeight),
  );
  return bar ? { ...bar, dayIndex, grip: 'bar' } : null;
}

/** How far a drag of `x` and `y` takes what it holds, in days and 15-minute steps, within the page. */
export function dragShift({ grip, dayIndex, top, bottom, isContinued }, { x, y }, days, geometry) {
  const steps = (minutes, round) => round(minutes / STEP_MINUTES) * STEP_MINUTES + 0;
  const minutesWithin = (least, most) =>
    clamp(
      steps(y / geometry.minuteHeight, Math.round),
      Math.min(0, steps(least, Math.ceil)),
      Math.max(0, steps(most, Math.floor)),
    );
  if (grip === 'end') {
    return {
      days: 0,
      minutes: minutesWithin(top + MIN_BLOCK_MINUTES - bottom, DAY_MINUTES - bottom),
    };
  }
  const wanted = dayIndex + Math.round(x / geometry.dayWidth);
  // The part after midnight of an overnight event may move up until little of it is left.
  const earliest = isContinued ? STEP_MINUTES - bottom : -top;
  return {
    days: clamp(wanted, days.findIndex(isDay), days.findLastIndex(isDay)) - dayIndex,
    minutes: grip === 'bar' ? 0 : minutesWithin(earliest, DAY_MINUTES - 1 - top),
  };
}

function landingTimes({ grip, occurrence, dayIndex, top }, shift, days, zone) {
  if (grip !== 'slot') return (grip === 'end' ? resizedTimes : movedTimes)(occurrence, shift, zone);
  const start = wallToInstant(toWall(days[dayIndex + shift.days], top + shift.minutes), zone);
  return { start, end: start + NEW_EVENT_MINUTES * MINUTE_MS };
}

/** "Wed 13 Jan, 10:30 – 11:30": what a drop would save, also where the clocks change. */
export function describeLanding(held, shift, days, { zone, is24Hour }) {
  if (held.occurrence?.allDay) return briefDate(addDays(held.occurrence.firstDay, shift.days));
  const { start, end } = landingTimes(held, shift, days, zone);
  const time = (instant) => formatTime(minuteAt(instant, zone), is24Hour);
  return `${briefDate(dayAt(start, zone))}, ${time(start)} – ${time(end)}`;
}
