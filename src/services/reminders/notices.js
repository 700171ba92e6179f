import { t } from '../../locales';
import { formatMinute } from '../../utils/days';
import { dayAt } from '../../utils/zones';
import { meetingIdOf } from '../db/events';
import { newId } from '../device/ids';
import { briefDate } from '../wording';

// A notice is what ReminderScheduler takes: `{ id, title, subtitle, body, fireAt, hasActions,
// covers }`. It covers one alarm or several, each as `{ key, eventId, meetingId, day, allDay,
// offset }`. A snooze has no offset.

const MAX_NAMED_EVENTS = 5;

const toCovered = ({ key, occurrence, offset = null }) => ({
  key,
  eventId: occurrence.event.id,
  meetingId: meetingIdOf(occurrence.event),
  day: occurrence.day,
  allDay: occurrence.allDay,
  offset,
});

export const isSnooze = (covered) => covered.offset === null;

export const keysOf = (notice) => notice.covers.map(({ key }) => key);

function listTitles(titles) {
  const unnamed = titles.length - MAX_NAMED_EVENTS;
  const rest = unnamed > 0 ? [t('reminders.more', { count: unnamed })] : [];
  return [...titles.slice(0, MAX_NAMED_EVENTS), ...rest].join(', ');
}

export function noticeFor(alarm, zone) {
  const { title, allDay, firstDay, startMinute } = alarm.occurrence;
  return {
    id: newId(),
    title,
    subtitle: firstDay === dayAt(alarm.fireAt, zone) ? null : briefDate(firstDay),
    body: allDay
      ? t('events.allDay')
      : t('reminders.startsAt', { time: formatMinute(startMinute) }),
    fireAt: alarm.fireAt,
    hasActions: true,
    covers: [toCovered(alarm)],
  };
}

/** Stands in for the alarms that did not fit, so that reminders never run out silently. */
export function handOverNotice(alarms, zone) {
  const notices = alarms.map((alarm) => noticeFor(alarm, zone));
  const [first] = notices;
  const isShared = (field) => notices.every((notice) => notice[field] === first[field]);
  return {
    ...first,
    title: listTitles(notices.map((notice) => notice.title)),
    subtitle: isShared('subtitle') ? first.subtitle : null,
    body: [...(isShared('body') ? [first.body] : []), t('reminders.handOver')].join('. '),
    hasActions: notices.length === 1,
    covers: alarms.map(toCovered),
  };
}

/** Counts the alarms that never came, and whose events are over. A tap opens the latest. */
export function missedNotice(alarms, now) {
  const latestFirst = [...alarms].sort((a, b) => b.fireAt - a.fireAt);
  return {
    id: newId(),
    title: t('reminders.missed', { count: alarms.length }),
    body: listTitles([...new Set(latestFirst.map(({ occurrence }) => occurrence.title))]),
    fireAt: now,
    covers: latestFirst.map(toCovered),
  };
}

/** Android takes a pressed notification away, so this one offers its actions again. */
export const snoozeFailedNotice = (covered, now) => ({
  id: newId(),
  title: t('reminders.snoozeFailed'),
  body: t('reminders.snoozeFailedHint'),
  fireAt: now,
  hasActions: true,
  covers: [covered],
});
