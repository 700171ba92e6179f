import { readClock } from '../clock';
import { write } from '../db/connection';
import { replaceScheduledAlarms } from '../db/scheduledAlarms';
import { deleteSnoozesUpTo } from '../db/snoozes';
import { reminderScheduler } from '../device/reminderScheduler';
import { originalStartOf } from '../occurrences/series';
import { findUnwanted, readWanted } from './wanted';
import { hasChanged, noteCancelled, noteGiven, noteSet, writeLedger } from './ledger';
import { findUnchangedIds, startSwap } from './swap';
import { makeRoomInTray } from './tray';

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
 *
 * A force stop or the loss of exact alarms disarms a trigger and leaves it listed. So a rebuild that
 * `isThorough` sets every alarm again, where another sets only the next and those that have changed.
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
  const coming = [...first, ...list];
  const unchangedIds = findUnchangedIds(coming, wanted.pending);
  const isChanged = ({ id }) => !unchangedIds.has(id);
  const hasNewSnooze = !snoozes.every(swap.isHeld);
  await swap.set(first);
  noteSet(ledger, first.filter(swap.isSet));
  if (hasNewSnooze) await record();

  await makeRoomInTray(wanted.shown, dueNow, coming);
  const { failedIds: unshownIds } = await reminderScheduler.showAll(dueNow);
  const isShown = ({ id }) => !unshownIds.includes(id);
  noteGiven(ledger, dueNow.filter(isShown), now);
  if (dueNow.length > 0) await record();
  if (unshownIds.length === 0) await swap.cancel(overdue);

  // What has no older trigger behind it comes first.
  const [held, fresh] = [list.filter(swap.isHeld), list.filter((notice) => !swap.isHeld(notice))];
  await swap.set(fresh);
  await swap.set(
    held.filter((each) => request.isThorough || isChanged(each) || each.fireAt === held[0].fireAt),
  );
  await swap.cancel(handOver && !swap.isSet(handOver) ? wrong : [...beyond, ...wrong]);
  // Last, since a cancelled notice may have covered one of these alarms too.
  noteSet(ledger, coming.filter(swap.isSet));

  if (hasChanged(ledger) || list.filter(swap.isSet).some(isChanged)) {
    await record(async (db) => {
      const records = alarms.flatMap((alarm, index) =>
        alarm.occurrence && swap.isSet(list[index]) ? toRecord(alarm, list[index]) : [],
      );
      await replaceScheduledAlarms(db, records);
      if (wanted.hasSnoozeRows && unshownIds.length === 0) await deleteSnoozesUpTo(db, now);
    });
  }
  return {
    hasReminders: wanted.hasReminders,
    hasFailed: unshownIds.length > 0 || !coming.every(swap.isSet),
    scheduledThrough: (handOver ?? list.at(-1))?.fireAt ?? null,
  };
}
