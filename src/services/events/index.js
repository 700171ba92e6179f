import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { readClock } from '../clock';
import { read } from '../db/connection';
import { newId } from '../device/ids';
import { firstDayOf } from '../occurrences/series';
import { addPlan, applyPlan } from './applyPlan';
import { changedFields, validateDraft } from './draft';
import { exceptionOf, overrideDate } from './exceptionStep';
import { detailsOf, scheduleOf } from './fields';
import { listOutcomes, scopesFor } from './outcomes';
import { isLone, partOf } from './parts';
import { withoutDates, withoutFollowing } from './planDelete';
import { assertStorable, planEdit, startPart } from './planEdit';
import { redoChanges } from './redoChanges';
import { openDate, readEditOf, readParts, rowsAround } from './stored';

export { loadEventDetail } from './detail';

// Each change resolves as `applyPlan` does. A save adds the `eventId` and `day` of the date to show.

function assertValid(draft, initial) {
  const [message] = Object.values(validateDraft(draft, initial));
  if (message) throw new UserError(message);
}

export async function createEvent(draft) {
  assertValid(draft);
  const event = { id: newId(), ...detailsOf(draft), ...scheduleOf(draft) };
  const part = startPart(event, draft);
  assertStorable(part);
  return addPlan({
    parts: [part],
    eventId: event.id,
    day: firstDayOf(event),
    hasReminders: draft.reminderOffsets.length > 0,
  });
}

/** What `openDate` gives for `{ eventId, day }`. */
export const loadOpenDate = (target) =>
  read(async (db) => openDate(await readParts(db, target), target));

async function readEdit(db, parts, { draft, opened, scope, ...target }) {
  const open = openDate(parts, target);
  const after = opened ? redoChanges(opened, draft, open.before) : draft;
  assertValid(after, open.before);
  return { ...(await readEditOf(db, open, after)), scope };
}

/** For `{ eventId, day, draft }`, what `listOutcomes` gives, or null if there is nothing to ask. */
export const previewEdit = (request) =>
  read(async (db) => {
    const parts = await readParts(db, request);
    const edit = await readEdit(db, parts, request);
    return isLone(parts) ? null : listOutcomes(parts, edit, readClock().zone);
  });

/**
 * Takes `{ eventId, day, draft, scope }`, where `scope` is 'one', 'following' or 'all'. A form adds the
 * draft that it `opened` with, since another form may have been saved meanwhile.
 */
export const updateEvent = (request) =>
  applyPlan(rowsAround(request.eventId), async (parts, db) => {
    const edit = await readEdit(db, parts, request);
    const { eventId, day, before, after } = edit;
    if (changedFields(before, after).length === 0) return { eventId, day };
    const plan = planEdit(parts, edit);
    return {
      parts: plan.parts,
      eventId: plan.own.event.id,
      day: plan.day,
      hasReminders: after.reminderOffsets.length > 0,
    };
  });

/** The scopes in which `{ eventId, day }` can be deleted, or null if it stands alone. */
export const previewDelete = (target) =>
  read(async (db) => {
    const parts = await readParts(db, target);
    return isLone(parts) ? null : scopesFor(parts, openDate(parts, target));
  });

const DELETES = { one: (parts, date) => withoutDates(parts, [date]), following: withoutFollowing };

/** Takes `{ eventId, day, scope }`. */
export const deleteEvent = ({ scope, ...target }) =>
  applyPlan(rowsAround(target.eventId), (parts) => ({
    parts: scope === 'all' ? [] : DELETES[scope](parts, openDate(parts, target)),
  }));

/** Brings back a deleted `{ eventId, day }`, with whatever it had of its own. */
export const restoreDate = ({ eventId, day }) =>
  applyPlan(rowsAround(eventId), (parts) => {
    const own = partOf(parts, { eventId });
    if (!own) throw new UserError(t('events.gone'));
    const { reminderOffsets } = { ...own.event, ...exceptionOf(own, day)?.overrides };
    const next = parts.map((part) => (part === own ? overrideDate(part, day, {}) : part));
    return { parts: next, hasReminders: reminderOffsets.length > 0 };
  });
