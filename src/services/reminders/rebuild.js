import { readClock } from '../clock';
import { read, write } from '../db/connection';
import { hasAnyReminder } from '../db/reminders';
import { replaceScheduledAlarms } from '../db/scheduledAlarms';
import { deleteSnoozesUpTo } from '../db/snoozes';
import { reminderScheduler } from '../device/reminderScheduler';
import { originalStartOf } from '../occurrences/series';
import { findJustMissed, noticesDueNow, readOverdue } from './due';
import { noteCancelled, noteGiven, noteSet, readLedger, writeLedger } from './ledger';
import { handOverNotice, keysOf, noticeFor } from './notices';
import { MAX_ALARMS, planAlarms } from './plan';
import { readRuns, readSnoozeAlarms } from './source';
import { inheritIds, startSwap } from './swap';

// iOS keeps 64 pending notifications, and one of them is the hand-over.
const MAX_PENDING = 63;

/** What to show now, and the snoozes, list and hand-over that the system should hold. */
async function readPlan({ saves = [], reported = [], snoozed = [] }, clock) {
  const { now, zone } = clock;
  const pending = await reminderScheduler.listPending();
  const delivered = [...reported, ...(await reminderScheduler.listShown())];
  const { ledger, runs, allSnoozes, overdue, hasReminders } = await read(async (db) => {
    const stored = await readLedger(db, { pending, delivered }, now);
    return {
      ledger: stored,
      runs: await readRuns(db, clock.today),
      allSnoozes: await readSnoozeAlarms(db, [...pending, ...snoozed], clock),
      overdue: await readOverdue(db, [...pending, ...stored.withdrawn], clock),
      hasReminders: await hasAnyReminder(db),
    };
  });

  const late = [
    ...overdue,
    ...allSnoozes.filter(({ fireAt }) => fireAt <= now),
    ...findJustMissed(runs, saves, clock),
  ];
  const { given } = ledger;
  const snoozes = allSnoozes
    .filter(({ key, fireAt }) => fireAt > now && !given.has(key))
    .slice(0, MAX_PENDING);
  const limit = Math.min(MAX_ALARMS, MAX_PENDING - snoozes.length);
  const { alarms, handOver } = planAlarms(runs, clock, { limit, given });
  const dueNow = noticesDueNow(late, { pending, given }, clock);
  const notices = inheritIds(
    [
      ...(handOver.length > 0 ? [handOverNotice(handOver, zone)] : []),
      ...[...snoozes, ...alarms].map((alarm) => noticeFor(alarm, zone)),
    ],
    pending.filter(({ id }) => !dueNow.some((notice) => notice.id === id)),
  );
  return {
    pending,
    ledger,
    dueNow,
    alarms,
    handOver: handOver.length > 0 ? notices.shift() : null,
    snoozes: notices.slice(0, snoozes.length),
    list: notices.slice(snoozes.length),
    hasReminders: hasReminders || runs.length > 0,
  };
}

/**
 * The pending notices that the plan has no place for. Those that the hand-over now stands for come
 * first. The others go nearest first, as the alarms that succeed them are set.
 */
function findUnwanted({ pending, dueNow, handOver, snoozes, list }) {
  const wantedIds = new Set([handOver, ...snoozes, ...list].map((notice) => notice?.id));
  const dueKeys = new Set(dueNow.flatMap(keysOf));
  const unwanted = pending
    .filter(({ id }) => !wantedIds.has(id))
    .sort((a, b) => a.fireAt - b.fireAt);
  const isDue = (notice) => keysOf(notice).some((key) => dueKeys.has(key));
  const isBeyond = ({ fireAt }) => fireAt >= handOver?.fireAt;
  const rest = unwanted.filter((notice) => !isDue(notice));
  return {
    overdue: unwanted.filter(isDue),
    beyond: rest.filter(isBeyond).reverse(),
    wrong: rest.filter((notice) => !isBeyond(notice)),
  };
}

const toRecord = ({ key, occurrence, offset, fireAt }, notice) => ({
  id: key,
  eventId: occurrence.event.id,
  offset,
  occurrenceStart: originalStartOf(occurrence.event, occurrence.day),
  fireAt: new Date(fireAt).toISOString(),
  osNotificationId: notice.id,
});

/**
 * Brings the pending notifications in line with the stored events. It may be stopped at any step:
 * nothing is cancelled before what replaces it is set. `saves` are the events just saved, `reported`
 * the notices just delivered, and `snoozed` the `{ fireAt, covers }` of the snoozes just asked for.
 */
export async function rebuildAlarms(request = {}) {
  const clock = readClock();
  const { now } = clock;
  const plan = await readPlan(request, clock);
  const { ledger, dueNow, alarms, handOver, snoozes, list } = plan;
  const { overdue, beyond, wrong } = findUnwanted(plan);
  const swap = startSwap(plan.pending, [...beyond, ...wrong], (notices) =>
    noteCancelled(ledger, notices, now),
  );
  // A full disk must not keep the alarms from being set.
  const record = (more) =>
    write((db) => writeLedger(db, ledger, now).then(() => more?.(db))).catch((error) =>
      console.error('The alarms could not be recorded', error),
    );

  // The hand-over leads, so that whatever must make room is covered. A new snooze follows at once.
  const first = [...(handOver ? [handOver] : []), ...snoozes];
  const hasNewSnooze = !snoozes.every(swap.isHeld);
  const firstSet = await swap.set(first);
  noteSet(ledger, firstSet);
  if (hasNewSnooze) await record();

  const { failedIds: unshownIds } = await reminderScheduler.showAll(dueNow);
  const isShown = ({ id }) => !unshownIds.includes(id);
  noteGiven(ledger, dueNow.filter(isShown), now);
  if (dueNow.length > 0) await record();
  if (unshownIds.length === 0) await swap.cancel(overdue);

  // What has no older trigger behind it comes first. The rest is set again too, since a force stop
  // or the loss of exact alarms disarms a trigger and leaves it listed.
  const [held, fresh] = [list.filter(swap.isHeld), list.filter((notice) => !swap.isHeld(notice))];
  const listSet = [...(await swap.set(fresh)), ...(await swap.set(held))];
  await swap.cancel(swap.failedIds.has(handOver?.id) ? wrong : [...beyond, ...wrong]);
  // Last, since a cancelled notice may have covered one of these alarms too.
  noteSet(ledger, [...firstSet, ...listSet]);

  await record(async (db) => {
    const records = alarms.map((alarm, index) => toRecord(alarm, list[index]));
    await replaceScheduledAlarms(
      db,
      records.filter(({ osNotificationId }) => !swap.failedIds.has(osNotificationId)),
    );
    if (unshownIds.length === 0) await deleteSnoozesUpTo(db, now);
  });
  return {
    hasReminders: plan.hasReminders,
    hasFailed: swap.failedIds.size + unshownIds.length > 0,
    scheduledThrough: (handOver ?? list.at(-1))?.fireAt ?? null,
  };
}
