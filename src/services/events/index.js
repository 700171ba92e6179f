import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { readClock, timestampNow } from '../clock';
import { read, write } from '../db/connection';
import { eventTable } from '../db/events';
import { exceptionTable, listExceptions, replaceExceptions } from '../db/exceptions';
import { linkTable, listEventLinks } from '../db/links';
import { listReminderOffsets, setReminderOffsets } from '../db/reminders';
import { listEventTagIds, setEventTagIds } from '../db/tags';
import { newId } from '../device/ids';
import { exceptionOn, findFirstOccurrence } from '../occurrences/find';
import { readOccurrence } from '../occurrences/load';
import { isSeries, originalDayOf, originalStartOf } from '../occurrences/series';
import { changedFields, draftDuration, draftOf, storedTimes, validateDraft } from './draft';
import { planEdit } from './planEdit';

async function readDetail(db, target, clock) {
  const occurrence = await readOccurrence(db, target, clock);
  return (
    occurrence && {
      occurrence,
      tagIds: await listEventTagIds(db, target.eventId),
      reminderOffsets: await listReminderOffsets(db, target.eventId),
    }
  );
}

/** `{ occurrence, tagIds, reminderOffsets }` for `{ eventId, day? }`, or null if it is gone. */
export const loadEventDetail = (target, clock) => read((db) => readDetail(db, target, clock));

function assertValid(draft, firstDay) {
  const [message] = Object.values(validateDraft(draft, firstDay));
  if (message) throw new UserError(message);
}

async function storeEvent(db, event, draft) {
  await eventTable.put(db, [event]);
  await setEventTagIds(db, event.id, draft.tagIds);
  await setReminderOffsets(db, event.id, draft.reminderOffsets);
}

/** Gives back the `{ eventId, day }` of the first occurrence. */
export async function createEvent(draft) {
  assertValid(draft);
  const createdAt = timestampNow();
  const event = {
    ...draft,
    ...storedTimes(draft, draftDuration(draft)),
    id: newId(),
    title: draft.title.trim(),
    location: draft.location.trim(),
    recurrenceUntil: draft.recurrence === 'none' ? null : draft.recurrenceUntil,
    createdAt,
    updatedAt: createdAt,
  };
  await write((db) => storeEvent(db, event, draft));
  return { eventId: event.id, day: draft.startDay };
}

async function readPlan(db, { eventId, day, draft, scope }) {
  const detail = await readDetail(db, { eventId, day }, readClock());
  if (!detail) throw new UserError(t('events.gone'));
  const before = draftOf(detail);
  if (changedFields(before, draft).length === 0) return null;
  // The plan checks the end date, once it knows where the series starts.
  assertValid(draft, '');
  const rows = {
    event: detail.occurrence.event,
    exceptions: await listExceptions(db, eventId),
    links: await listEventLinks(db, eventId),
  };
  return planEdit(rows, {
    day: detail.occurrence.day,
    before,
    after: draft,
    scope,
    exceptionId: newId(),
  });
}

/** What `updateEvent` would store, as `planEdit` gives it, or null if nothing changed. */
export const previewEdit = (edit) => read((db) => readPlan(db, edit));

/** Takes `{ eventId, day, draft, scope }`, and gives back where that occurrence now is. */
export const updateEvent = (edit) =>
  write(async (db) => {
    const plan = await readPlan(db, edit);
    if (plan) {
      await storeEvent(db, { ...plan.event, updatedAt: timestampNow() }, edit.draft);
      await replaceExceptions(db, edit.eventId, plan.exceptions);
      await linkTable.put(db, plan.links);
    }
    return { eventId: edit.eventId, day: (plan ?? edit).day };
  });

/** Links to what is deleted go with it. The notes stay. */
export const deleteEvent = ({ eventId, day, scope }) =>
  write(async (db) => {
    const event = await eventTable.get(db, eventId);
    if (!event || scope === 'all' || !isSeries(event)) {
      await eventTable.remove(db, eventId);
      return;
    }
    const own = exceptionOn(event, await listExceptions(db, eventId), day);
    await exceptionTable.put(db, [
      {
        id: own?.id ?? newId(),
        eventId,
        originalStart: originalStartOf(event, day),
        kind: 'cancelled',
        overrides: null,
      },
    ]);
    // A series with no date left could never be seen or deleted again.
    if (
      !findFirstOccurrence(
        { events: [event], exceptions: await listExceptions(db, eventId) },
        'UTC',
      )
    )
      await eventTable.remove(db, eventId);
    for (const { id, occurrenceStart } of await listEventLinks(db, eventId)) {
      if (occurrenceStart && originalDayOf(event, occurrenceStart) === day) {
        await linkTable.remove(db, id);
      }
    }
  });
