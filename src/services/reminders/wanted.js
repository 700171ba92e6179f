import { read } from '../db/connection';
import { hasAnyReminder } from '../db/reminders';
import { reminderScheduler } from '../device/reminderScheduler';
import { findJustMissed, noticesDueNow, readOverdue } from './due';
import { readLedger } from './ledger';
import { handOverNotice, keysOf, noticeFor } from './notices';
import { MAX_ALARMS, planAlarms } from './plan';
import { readRuns, readSnoozeAlarms } from './source';
import { inheritIdsFrom } from './swap';

// iOS keeps 64 pending notifications, and one of them is the hand-over.
const MAX_PENDING = 63;

/** What to show now, and the snoozes, list and hand-over that the system should hold. */
export async function readWanted({ saves = [], reported = [], snoozed = [] }, clock) {
  const { now, zone } = clock;
  const pending = await reminderScheduler.listPending();
  const delivered = [...reported, ...(await reminderScheduler.listShown())];
  const { ledger, runs, allSnoozes, overdue, hasReminders } = await read(async (db) => {
    const stored = await readLedger(db, { pending, delivered }, now);
    return {
      ledger: stored,
      runs: await readRuns(db, clock.today),
      allSnoozes: await readSnoozeAlarms(db, [...stored.withdrawn, ...pending, ...snoozed], clock),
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
  const inheritId = inheritIdsFrom(
    pending.filter(({ id }) => !dueNow.some((due) => due.id === id)),
  );
  const toNotice = (alarm) => inheritId(noticeFor(alarm, zone));
  return {
    pending,
    ledger,
    dueNow,
    alarms,
    handOver: handOver.length > 0 ? inheritId(handOverNotice(handOver, zone)) : null,
    snoozes: snoozes.map(toNotice),
    list: alarms.map(toNotice),
    hasReminders: hasReminders || runs.length > 0,
  };
}

/**
 * The pending notices that `readWanted` has no place for. Those that the hand-over now stands for come
 * first. The others go nearest first, as the alarms that succeed them are set.
 */
export function findUnwanted({ pending, dueNow, handOver, snoozes, list }) {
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
