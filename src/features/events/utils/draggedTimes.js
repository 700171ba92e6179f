import { DAY_MINUTES } from '../../../utils/days';
import { toWall, wallToInstant } from '../../../utils/zones';

// Each gives the instants `{ start, end }` of a timed occurrence after a drag on the clock of `zone`.

export function movedTimes({ firstDay, startMinute, start, end }, { days, minutes }, zone) {
  const moved = wallToInstant(toWall(firstDay, startMinute + days * DAY_MINUTES + minutes), zone);
  return { start: moved, end: moved + end - start };
}

export const resizedTimes = ({ lastDay, endMinute, start }, { minutes }, zone) => ({
  start,
  end: wallToInstant(toWall(lastDay, endMinute + minutes), zone),
});
