import { newId } from '../device/ids';
import { readLacking } from './gone';
import { openLabels } from './labels';
import { findMeetings } from './meetings';
import { isSameJson, mapValues } from './memory';
import { endMeeting } from './merge';
import { readAnswers, reconcile } from './reconcile';
import { wantsReminder } from './span';
import { inBatches, inSteps, shareOf, stepOf } from './steps';
import { storeInBatches } from './store';

// Gives new parts and exceptions their ids, and tags theirs in place of their names.
function toStorable(parts, meetingId, labels) {
  const withTagIds = (values) =>
    values.tagIds?.length
      ? { ...values, tagIds: [...new Set(values.tagIds.map(labels.tagId))] }
      : values;
  const uids = new Set(parts.map(({ event }) => !event.uid && event.id));
  return mapValues(parts, withTagIds).map(({ event, exceptions, links }) => {
    const own = {
      ...event,
      id: event.id ?? newId(),
      uid: (!uids.has(event.uid) && event.uid) || null,
    };
    if (parts.length > 1 || own.id !== meetingId) own.meetingId = meetingId;
    uids.add(event.uid);
    return {
      event: own,
      exceptions: exceptions.map((each) => ({ ...each, id: each.id ?? newId() })),
      links,
    };
  });
}

function toMemoryRow({ id, name, isOwnExport, memory }, said, { sourceId, excerptOf }) {
  const source = excerptOf.has(memory?.sourceId) ? memory.sourceId : sourceId;
  return { meetingId: id, isOwnExport, uid: name, sourceId: source, ...said };
}

const NO_CHOICES = {
  skipped: [],
  takesFile: false,
  removes: true,
  restores: false,
  namesCategories: false,
  categoryId: null,
  reminder: null,
};

async function importAll(db, store, { calendars, batches }, choices, onProgress) {
  const answers = await readAnswers(db, choices);
  const labels = await openLabels(db);
  const isChosen = (source) => !choices.skipped.includes(source);

  function dressNew(part, calendar) {
    const categoryId = choices.namesCategories
      ? labels.categoryId(calendar.name)
      : choices.categoryId;
    const event = { ...part.event, categoryId };
    if (choices.reminder !== null && wantsReminder(part, answers.clock))
      event.reminderOffsets = [choices.reminder];
    return { ...part, event };
  }

  // Each change is `{ meeting, parts, memory }`.
  function storeChanges(changes) {
    const altered = changes.filter(({ meeting, parts }) => parts !== meeting.stored);
    const parts = altered.flatMap((change) => toStorable(change.parts, change.meeting.id, labels));
    return store({
      meetingIds: altered.map(({ meeting }) => meeting.id),
      parts,
      memories: changes.flatMap(({ meeting, memory }) =>
        !memory || isSameJson(memory, meeting.memory) ? [] : memory,
      ),
      labels: labels.takeNew(),
    });
  }

  for (const [index, readBatch] of batches.entries()) {
    const onStep = stepOf(onProgress, index, batches.length);
    const batch = await readBatch(shareOf(onStep, 0, 0.4));
    const changes = [];
    await inSteps(await findMeetings(db, batch), shareOf(onStep, 0.4, 1), (meeting) => {
      const calendar = calendars[meeting.sources.find(isChosen)];
      if (!calendar) return;
      const { parts, said } = reconcile(meeting, answers);
      changes.push({
        meeting,
        parts: meeting.stored.length > 0 ? parts : parts.map((part) => dressNew(part, calendar)),
        memory: said && toMemoryRow(meeting, said, calendar),
      });
    });
    await storeChanges(changes);
  }

  const changeLacking = (lacking, partsOf, said) =>
    inBatches(lacking, async (batch) => {
      await onProgress(1);
      const changes = (await readLacking(db, batch)).map((meeting) => ({
        meeting,
        parts: partsOf(meeting.stored),
        memory: { ...meeting.memory, ...said },
      }));
      await storeChanges(changes);
    });
  for (const { gone, unspanned, sourceId } of calendars.filter((_, source) => isChosen(source))) {
    await changeLacking(unspanned, (stored) => stored, { sourceId });
    if (choices.removes)
      await changeLacking(gone, (stored) => endMeeting(stored, answers).parts, { parts: [] });
  }
}

/**
 * Stores a preview's events, and resolves as `applyPlan` does. The `choices` are the calendars that are
 * `skipped`, and the answers of `reconcile`. New events get the `categoryId`, or one named after their
 * calendar if it `namesCategories`, and the upcoming ones that bring none get the offset `reminder`.
 */
export const importCalendar = (preview, choices, onProgress) =>
  storeInBatches((db, store) =>
    importAll(db, store, preview, { ...NO_CHOICES, ...choices }, onProgress),
  );
