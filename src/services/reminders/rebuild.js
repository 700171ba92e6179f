import { readClock } from '../clock';
import { write } from '../db/connection';
import { replaceScheduledAlarms } from '../db/scheduledAlarms';
import { deleteSnoozesUpTo } from '../db/snoozes';
import { reminderScheduler } from '../device/reminderScheduler';
import { originalStartOf } from '../occurrences/series';
import { findUnwanted, readWanted } from './wanted';
import { noteCancelled, noteGiven, noteSet, writeLedger } from './ledger';
import { findUnchangedIds, startSwap } from './swap';

// A force stop or the loss of exact alarms disarms a trigger and leaves it listed, so an open app
// sets them all again. A rebuild in the background must be short, and sets only the next again.
function worthSetting(held, pending) {
  const unchangedIds = findUnchangedIds(held, pending);
  return held.filter(({ id, fireAt }) => !unchangedIds.has(id) || fireAt === held[0].fireAt);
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
 * `isAfterDelivery` says that deliveries alone have asked for it.
 */
export async function rebuildAlarms(request = {}) {
  const clock = readClock();
  const { now } = clock;
  const wanted = await readWanted(request, clock);
  const { ledger, dueNow, alarms, handOver, snoozes, list } = wanted;
  const { overdue, beyond, wrong } = findUnwanted(wanted);
  const swap = startSwap(wanted.pending, [...beyond, ...wrong], (notices) =>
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
  await swap.set(first);
  noteSet(ledger, first.filter(swap.isSet));
  if (hasNewSnooze) await record();

  const { failedIds: unshownIds } = await reminderScheduler.showAll(dueNow);
  const isShown = ({ id }) => !unshownIds.includes(id);
  noteGiven(ledger, dueNow.filter(isShown), now);
  if (dueNow.length > 0) await record();
  if (unshownIds.length === 0) await swap.cancel(overdue);

  // What has no older trigger behind it comes first.
  const [held, fresh] = [list.filter(swap.isHeld), list.filter((notice) => !swap.isHeld(notice))];
  await swap.set(fresh);
  await swap.set(request.isAfterDelivery ? worthSetting(held, wanted.pending) : held);
  await swap.cancel(handOver && !swap.isSet(handOver) ? wrong : [...beyond, ...wrong]);
  // Last, since a cancelled notice may have covered one of these alarms too.
  noteSet(ledger, [...first, ...list].filter(swap.isSet));

  await record(async (db) => {
    const records = alarms.flatMap((alarm, index) =>
      swap.isSet(list[index]) ? toRecord(alarm, list[index]) : [],
    );
    await replaceScheduledAlarms(db, records);
    if (unshownIds.length === 0) await deleteSnoozesUpTo(db, now);
  });
  return {
    hasReminders: wanted.hasReminders,
    hasFailed: unshownIds.length > 0 || ![...first, ...list].every(swap.isSet),
    scheduledThrough: (handOver ?? list.at(-1))?.fireAt ?? null,
  };
}
