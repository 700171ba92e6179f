import { t } from '../../../locales';
import { allDayReminderHint } from '../../../services/events/describe';
import { fireTimeOf } from '../../../services/reminders/plan';
import { briefDate } from '../../../services/wording';
import { MINUTE_MS } from '../../../utils/days';

/**
 * Ten minutes before an event, the usual reminder of fifteen would silently never come. Says so for
 * the first of `dates` that is still ahead, or gives null.
 */
export function describeLateness({ rule, reminderOffsets }, dates, { now, today, zone, is24Hour }) {
  const isPast = (date, offset) => fireTimeOf(date, offset, zone) < now - MINUTE_MS;
  const next = dates.find((date) => (date.allDay ? date.firstDay >= today : !isPast(date, 0)));
  if (!next || reminderOffsets.length === 0) return null;
  if (!reminderOffsets.every((offset) => isPast(next, offset))) return null;
  const warning = rule
    ? t('events.tooLate.series', { date: briefDate(next.firstDay) })
    : t('events.tooLate.single');
  return `${warning} ${isPast(next, 0) ? allDayReminderHint(is24Hour) : t('events.tooLate.advice')}`;
}
