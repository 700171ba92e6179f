import { dayAt } from '../../utils/zones';
import { readAlarmRows } from '../db/alarmRows';
import { read } from '../db/connection';
import { reminderScheduler } from '../device/reminderScheduler';
import { findJustMissed, noticesDueNow, readOverdue } from './due';
import { openLedger } from './ledger';
import { handOverNotice, keysOf, noticeFor } from './notices';
import { MAX_ALARMS, alarmsBetween, planAlarms } from './plan';
import { readSnoozeAlarms, toSources } from './source';
import { inheritIdsFrom } from './swap';

// iOS keeps 64 pending notifications, and one of them is the hand-over.
const MAX_PENDING = 63;

/** Everything that a rebuild takes from the database. `late` holds the alarms whose time has come. */
async function readStored(db, held, { saves = [], snoozed = [] }, clock) {
  const { now, today, zone } = clock;
  const rows = await readAlarmRows(db, today);
  const ledger = openLedger(rows.states, held, now);
  const { withdrawn, dropped } = ledger;
  const wasDropped = ({ key }) => dropped.has(key);
  const since = Math.min(now, ...dropped.values());
  const firstDay = dayAt(since, zone);
  const sources = toSources(firstDay < today ? await readAlarmRows(db, firstDay) : rows, zone);
  const { runs, actionAlarms } = sources;
  const refused = held.reported.filter(({ covers }) => covers.some(wasDropped));
  const allSnoozes = await readSnoozeAlarms(
    db,
    rows.snoozes,
    [...refused, ...withdrawn, ...held.pending, ...snoozed],
    clock,
  );
  const late = [
    ...(await readOverdue(db, [...held.pending, ...withdrawn], clock)),
    ...(dropped.size > 0 ? alarmsBetween(sources, since - 1, now, zone).filter(wasDropped) : []),
    ...allSnoozes.filter(({ fireAt }) => fireAt <= now),
    ...findJustMissed(runs, saves, clock),
  ];
  const hasReminders = runs.length + actionAlarms.length + rows.anyReminder.length > 0;
  const hasSnoozeRows = rows.snoozes.length > 0;
  return { ledger, sources, allSnoozes, late, hasReminders, hasSnoozeRows };
}

/** What to show now, and the snoozes, list and hand-over that the system should hold. */
export async function readWanted({ reported = [], ...request }, clock) {
  const { now, zone } = clock;
  const pending = await reminderScheduler.listPending();
  const shown = await reminderScheduler.listShown();
  const { ledger, sources, allSnoozes, late, ...facts } = await read((db) =>
    readStored(db, { pending, shown, reported }, request, clock),
  );

  const { given } = ledger;
  const snoozes = allSnoozes
    .filter(({ key, fireAt }) => fireAt > now && !given.has(key))
    .slice(0, MAX_PENDING);
  const limit = Math.min(MAX_ALARMS, MAX_PENDING - snoozes.length);
  const { alarms, handOver } = planAlarms(sources, clock, { limit, given });
  const dueNow = noticesDueNow(late, { pending, given }, clock);
  const inheritId = inheritIdsFrom(
    pending.filter(({ id }) => !dueNow.some((due) => due.id === id)),
  );
  const toNotice = (alarm) => inheritId(noticeFor(alarm, zone));
  return {
    pending,
    shown,
    ledger,
    dueNow,
    alarms,
    handOver: handOver.length > 0 ? inheritId(handOverNotice(handOver, zone)) : null,
    snoozes: snoozes.map(toNotice),
    list: alarms.map(toNotice),
    ...facts,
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
