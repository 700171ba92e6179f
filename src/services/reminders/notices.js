import { t } from '../../locales';
import { formatMinute } from '../../utils/days';
import { shorten } from '../../utils/text';
import { dayAt } from '../../utils/zones';
import { meetingIdOf } from '../db/events';
import { newId } from '../device/ids';
import { briefDate } from '../wording';

// A notice is what ReminderScheduler takes: `{ id, title, subtitle, body, fireAt, hasButtons,
// covers }`. It covers one alarm or several, each as `{ key, eventId, meetingId, day, allDay,
// offset }`. A snooze has no offset, and a day's due actions have no event.

const MAX_NAMED = 5;
// An action can be as long as its note.
const MAX_ACTION_LENGTH = 80;

function toCovered({ key, occurrence, dueActions, offset = null }) {
  if (dueActions) return { key, day: dueActions.day, allDay: true, offset: 0 };
  const { event, day, allDay } = occurrence;
  return { key, eventId: event.id, meetingId: meetingIdOf(event), day, allDay, offset };
}

export const isSnooze = (covered) => covered.offset === null;

export const isForActions = (covered) => covered.eventId === undefined;

export const keysOf = (notice) => notice.covers.map(({ key }) => key);

function listTitles(titles, separator = ', ') {
  const unnamed = titles.length - MAX_NAMED;
  const rest = unnamed > 0 ? [t('reminders.more', { count: unnamed })] : [];
  return [...titles.slice(0, MAX_NAMED), ...rest].join(separator);
}

const titleOf = ({ occurrence, dueActions }) =>
  dueActions ? t('reminders.actionsDue', { count: dueActions.texts.length }) : occurrence.title;

const briefly = (text) => shorten(text, MAX_ACTION_LENGTH);

function describe({ occurrence, dueActions, fireAt }, zone) {
  if (dueActions) return { subtitle: null, body: listTitles(dueActions.texts.map(briefly), ' · ') };
  const { allDay, firstDay, startMinute } = occurrence;
  return {
    subtitle: firstDay === dayAt(fireAt, zone) ? null : briefDate(firstDay),
    body: allDay
      ? t('events.allDay')
      : t('reminders.startsAt', { time: formatMinute(startMinute) }),
    hasButtons: true,
  };
}

export const noticeFor = (alarm, zone) => ({
  id: newId(),
  title: titleOf(alarm),
  ...describe(alarm, zone),
  fireAt: alarm.fireAt,
  covers: [toCovered(alarm)],
});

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
    hasButtons: first.hasButtons && notices.length === 1,
    covers: alarms.map(toCovered),
  };
}

/** Counts the alarms that never came, and whose events are over. A tap opens the latest. */
export function missedNotice(alarms, now) {
  const latestFirst = [...alarms].sort((a, b) => b.fireAt - a.fireAt);
  return {
    id: newId(),
    title: t('reminders.missed', { count: alarms.length }),
    body: listTitles([...new Set(latestFirst.map(titleOf))]),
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
  hasButtons: true,
  covers: [covered],
});
