import { t } from '../../locales';
import { formatDay, formatMinute } from '../../utils/days';
import { dayAt } from '../../utils/zones';
import { newId } from '../device/ids';

// A notice is what ReminderScheduler takes: `{ id, title, subtitle, body, fireAt, hasActions,
// targets }`. Each target is the `{ key, eventId, day, allDay, offset }` of an alarm behind it.

const MAX_NAMED_EVENTS = 5;

const noticeTarget = ({ key, occurrence, reminder }) => ({
  key,
  eventId: occurrence.event.id,
  day: occurrence.day,
  allDay: occurrence.allDay,
  offset: reminder?.offsetMinutes ?? null,
});

export function noticeFor(alarm, zone) {
  const { title, allDay, firstDay, startMinute } = alarm.occurrence;
  return {
    // Android deletes a cancelled trigger's row late, and would take a reused id with it.
    id: newId(),
    title,
    subtitle: firstDay === dayAt(alarm.fireAt, zone) ? null : formatDay(firstDay, 'ddd D MMM'),
    body: allDay
      ? t('events.allDay')
      : t('reminders.startsAt', { time: formatMinute(startMinute) }),
    fireAt: alarm.fireAt,
    hasActions: true,
    targets: [noticeTarget(alarm)],
  };
}

/** Stands in for the alarms that did not fit, so that reminders never run out silently. */
export function handOverNotice(alarms, zone) {
  const notices = alarms.map((alarm) => noticeFor(alarm, zone));
  const [first] = notices;
  const titles = notices.slice(0, MAX_NAMED_EVENTS).map((notice) => notice.title);
  const unnamed = notices.length - titles.length;
  const isShared = (field) => notices.every((notice) => notice[field] === first[field]);
  return {
    ...first,
    title: [...titles, ...(unnamed ? [t('reminders.more', { count: unnamed })] : [])].join(', '),
    subtitle: isShared('subtitle') ? first.subtitle : null,
    body: [...(isShared('body') ? [first.body] : []), t('reminders.handOver')].join('. '),
    hasActions: notices.length === 1,
    targets: alarms.map(noticeTarget),
  };
}
