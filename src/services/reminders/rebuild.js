import { DAY_MS, MINUTE_MS } from '../../utils/days';
import { readClock } from '../clock';
import { read, write } from '../db/connection';
import { readDeviceState, writeDeviceState } from '../db/deviceState';
import { hasAnyReminder } from '../db/reminders';
import { replaceScheduledAlarms } from '../db/scheduledAlarms';
import { deleteSnoozesUpTo } from '../db/snoozes';
import { reminderScheduler } from '../device/reminderScheduler';
import { originalStartOf } from '../occurrences/series';
import { handOverNotice, noticeFor } from './notices';
import { MAX_ALARMS, alarmsBetween, planAlarms } from './plan';
import { readAlarmSource, readSnoozeAlarms, readTargetAlarm } from './source';

// iOS keeps 64 pending notifications, and one of them is the hand-over.
const MAX_PENDING = 63;

// The ledger maps each alarm's key to the time it was, or will be, given. It outlasts any
// difference between zones, so travel cannot repeat an all-day reminder.
const LEDGER = 'alarmLedger';
const LEDGER_MS = 3 * DAY_MS;

// An all-day alarm follows the device zone, so after travel one set this far ahead may be due.
const TRAVEL_MS = 26 * 60 * MINUTE_MS;

/** The alarms that the system still holds although their time has come. */
async function readOverdue(db, pending, snoozes, clock) {
  const overdue = [];
  for (const notice of pending.filter(({ fireAt }) => fireAt <= clock.now + TRAVEL_MS)) {
    for (const [index, target] of notice.targets.entries()) {
      if (notice.fireAt > clock.now && !target.allDay) continue;
      const alarm =
        snoozes.find(({ key }) => key === target.key) ?? (await readTargetAlarm(db, target, clock));
      // Under its trigger's id, a late delivery by the system replaces it instead of doubling it.
      if (alarm && alarm.fireAt <= clock.now)
        overdue.push({ ...alarm, id: index ? null : notice.id });
    }
  }
  return overdue;
}

/** "A reminder saved within the past minute fires at once." */
const findJustMissed = (source, saves, { now, zone }) =>
  saves.flatMap(({ eventId, savedAt }) => {
    const reminders = source.reminders.filter((reminder) => reminder.eventId === eventId);
    return alarmsBetween({ ...source, reminders }, savedAt - MINUTE_MS, now, zone);
  });

const toRecord = ({ key, occurrence, reminder, fireAt }, notice) => ({
  id: key,
  reminderId: reminder.id,
  occurrenceStart: originalStartOf(occurrence.event, occurrence.day),
  fireAt: new Date(fireAt).toISOString(),
  osNotificationId: notice.id,
});

/**
 * Replaces the pending notifications with the current plan. `saves` are the events just saved, and
 * `deliveredIds` the notifications that the system has reported, but may still list as pending.
 * `isUnattended` marks a run that a notification started, perhaps with the app closed.
 */
export async function rebuildAlarms({ saves, deliveredIds, isUnattended }) {
  const clock = readClock();
  const { now, zone } = clock;
  const pending = (await reminderScheduler.listPending()).filter(({ id }) => !deliveredIds.has(id));
  const { source, snoozes, overdue, ledger, hasReminders } = await read(async (db) => {
    const snoozeAlarms = await readSnoozeAlarms(db, clock);
    return {
      source: await readAlarmSource(db, clock.today),
      snoozes: snoozeAlarms.filter(({ fireAt }) => fireAt > now).slice(0, MAX_PENDING),
      overdue: await readOverdue(db, pending, snoozeAlarms, clock),
      ledger: (await readDeviceState(db, LEDGER)) ?? {},
      hasReminders: await hasAnyReminder(db),
    };
  });

  const pendingIds = new Map(
    pending.flatMap(({ id, targets }) => targets.map(({ key }) => [key, id])),
  );
  const given = new Map(
    Object.entries(ledger).filter(
      ([key, at]) => at <= now && at > now - LEDGER_MS && !pendingIds.has(key),
    ),
  );

  const dueNow = [];
  for (const alarm of [...overdue, ...findJustMissed(source, saves, clock)]) {
    if (given.has(alarm.key)) continue;
    given.set(alarm.key, now);
    const notice = noticeFor({ ...alarm, fireAt: now }, zone);
    dueNow.push({ ...notice, id: alarm.id ?? notice.id });
  }

  const limit = Math.min(MAX_ALARMS, MAX_PENDING - snoozes.length);
  const { alarms, handOver } = planAlarms(source, clock, { limit, alerted: given });
  const notices = [
    ...[...alarms, ...snoozes].map((alarm) => noticeFor(alarm, zone)),
    ...(handOver.length > 0 ? [handOverNotice(handOver, zone)] : []),
  ].map((notice) => ({ ...notice, previousId: pendingIds.get(notice.targets[0].key) }));

  const shown = await reminderScheduler.showAll(dueNow);
  const { failedIds } = await (isUnattended
    ? reminderScheduler.replaceAll(notices)
    : reminderScheduler.cancelAll().then(() => reminderScheduler.scheduleAll(notices)));

  const isSet = (notice) => !failedIds.includes(notice.id);
  for (const { targets, fireAt } of notices.filter(isSet)) {
    for (const { key } of targets) given.set(key, fireAt);
  }
  await write(async (db) => {
    await replaceScheduledAlarms(
      db,
      alarms.flatMap((alarm, index) =>
        isSet(notices[index]) ? toRecord(alarm, notices[index]) : [],
      ),
    );
    await writeDeviceState(db, LEDGER, Object.fromEntries(given));
    await deleteSnoozesUpTo(db, now);
  });

  return {
    hasReminders,
    hasFailed: failedIds.length + shown.failedIds.length > 0,
    scheduledThrough: (handOver[0] ?? alarms.at(-1))?.fireAt ?? null,
  };
}
