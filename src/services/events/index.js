import { UserError } from '../../utils/UserError';
import { readClock } from '../clock';
import { read } from '../db/connection';
import { newId } from '../device/ids';
import { firstDayOf, isSeries } from '../occurrences/series';
import { applyPlan } from './applyPlan';
import { readEditOf, readOpenDate } from './detail';
import { changedFields, redoChanges, validateDraft } from './draft';
import { detailsOf, scheduleOf } from './fields';
import { listOutcomes, scopesFor } from './outcomes';
import { toParts, toRows } from './parts';
import { planDelete } from './planDelete';
import { assertStorable, planEdit, startPart } from './planEdit';
import { rowsAround } from './rowsAround';

export { loadEventDetail, loadOpenDate } from './detail';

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
  const saved = {
    eventId: event.id,
    day: firstDayOf(event),
    hasReminders: draft.reminderOffsets.length > 0,
  };
  return applyPlan({
    readRows: rowsAround(event.id),
    plan: () => ({ rows: toRows([part]), ...saved }),
  });
}

async function readEdit(db, { draft, opened, scope, ...target }) {
  const open = await readOpenDate(db, target);
  const after = opened ? redoChanges(opened, draft, open.before) : draft;
  assertValid(after, open.before);
  return { ...(await readEditOf(db, open, after)), scope };
}

const isLone = (parts) => parts.length === 1 && !isSeries(parts[0].event);

/** For `{ eventId, day, draft }`, what `listOutcomes` gives, or null if there is nothing to ask. */
export const previewEdit = (request) =>
  read(async (db) => {
    const edit = await readEdit(db, request);
    const parts = toParts(await rowsAround(edit.eventId)(db));
    return isLone(parts) ? null : listOutcomes(parts, edit, readClock().zone);
  });

/**
 * Takes `{ eventId, day, draft, scope }`, where `scope` is 'one', 'following' or 'all'. A form adds the
 * draft that it `opened` with, since another form may have been saved meanwhile.
 */
export const updateEvent = (request) =>
  applyPlan({
    readRows: rowsAround(request.eventId),
    async plan(rows, db) {
      const edit = await readEdit(db, request);
      const { eventId, day, before, after } = edit;
      if (changedFields(before, after).length === 0) return { rows, eventId, day };
      const plan = planEdit(toParts(rows), edit);
      return {
        rows: toRows(plan.parts, rows),
        eventId: plan.own.event.id,
        day: plan.day,
        hasReminders: after.reminderOffsets.length > 0,
      };
    },
  });

/** The scopes in which `{ eventId, day }` can be deleted, or null if it stands alone. */
export const previewDelete = (target) =>
  read(async (db) => {
    const parts = toParts(await rowsAround(target.eventId)(db));
    return isLone(parts) ? null : scopesFor(parts, await readOpenDate(db, target));
  });

/** Takes `{ eventId, day, scope }`. */
export const deleteEvent = ({ scope, ...target }) =>
  applyPlan({
    readRows: rowsAround(target.eventId),
    async plan(rows, db) {
      const open = scope === 'all' ? target : await readOpenDate(db, target);
      return { rows: toRows(planDelete(toParts(rows), { ...open, scope }), rows) };
    },
  });
