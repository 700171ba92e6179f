import { readClock } from '../../../services/clock';
import { newDraft } from '../../../services/events/draft';
import { DAY_MINUTES, isDay } from '../../../utils/days';
import { minuteAt } from '../../../utils/zones';

const MORNING = 9 * 60;

/** A new event on `day`: at `minute` if given, at the next full hour today, or else at 09:00. */
export function startingDraft(params, defaultReminder) {
  const { now, zone, today } = readClock();
  const day = isDay(params.day) ? params.day : today;
  const asked = Number(params.minute);
  const nextHour = (Math.floor(minuteAt(now, zone) / 60) + 1) * 60;
  const usual = day === today ? Math.min(nextHour, DAY_MINUTES - 15) : MORNING;
  const minute = Number.isInteger(asked) && asked >= 0 && asked < DAY_MINUTES ? asked : usual;
  return newDraft({ day, minute, timeZone: zone, defaultReminder });
}
