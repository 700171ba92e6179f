import { briefDate, formatTime } from '../../../../services/wording';
import { clamp } from '../../../../utils/clamp';
import { DAY_MINUTES, addDays, isDay } from '../../../../utils/days';
import { MIN_BLOCK_MINUTES, blockFrame, minuteOf, slotAt } from './timelineGeometry';

const STEP_MINUTES = 15;
const END_GRIP_HEIGHT = 10;
const NEW_EVENT_MINUTES = 60;

// What a finger holds is a block or a bar with the `dayIndex` under the finger, and a `grip`: 'block',
// 'end', 'bar', or 'slot' for an event that is not there yet.

const dayIndexAt = (x, { gutter, dayWidth }) => Math.floor((x - gutter) / dayWidth);

/** What a hold at a point of the hours picks up, or null. */
export function pickUpBlock({ x, y }, days, blocksByDay, geometry) {
  const dayIndex = dayIndexAt(x, geometry);
  if (!isDay(days[dayIndex])) return null;
  const block = blocksByDay[dayIndex].findLast((each) => {
    const { top, height, left, width } = blockFrame(each, dayIndex, geometry);
    return y >= top && y <= top + height + 1 && x >= left - 1 && x <= left + width + 1;
  });
  if (!block) {
    const top = slotAt(minuteOf(y, geometry));
    return { grip: 'slot', dayIndex, top, bottom: top + NEW_EVENT_MINUTES };
  }
  if (block.hidden) return null;
  const { top, height } = blockFrame(block, dayIndex, geometry);
  const isAtEnd = !block.continues && y > top + Math.max(height - END_GRIP_HEIGHT, height * 0.75);
  return { ...block, dayIndex, grip: isAtEnd ? 'end' : 'block' };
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

/** "Wed 13 Jan, 10:30 – 11:30": where what is held would land. */
export function describeLanding(
  { grip, occurrence, dayIndex, top, bottom },
  shift,
  days,
  is24Hour,
) {
  const { firstDay, startMinute, endMinute, allDay } = occurrence ?? {
    firstDay: days[dayIndex],
    startMinute: top,
    endMinute: bottom,
  };
  const start = startMinute + (grip === 'end' ? 0 : shift.minutes);
  const date = briefDate(addDays(firstDay, shift.days + Math.floor(start / DAY_MINUTES)));
  const time = (minute) => formatTime(minute + DAY_MINUTES, is24Hour);
  return allDay ? date : `${date}, ${time(start)} – ${time(endMinute + shift.minutes)}`;
}
