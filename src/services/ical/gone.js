import { importedMeetingTable, listMeetingsFrom } from '../db/importedMeetings';
import { readStored } from './meetings';
import { hashOf, recall } from './memory';
import { endMeeting } from './merge';
import { overlap, reaches, spanOfParts } from './span';
import { inBatches } from './steps';

// A file does not say what was deleted from its calendar. That shows only beside the meetings that came
// together last time, which share a `sourceId`.

/** Follows which meetings one of a file's calendars holds. */
export function createRoll({ isMessage }) {
  const held = new Map();
  let [count, hash] = [0, 0];
  return {
    add({ id, memory }) {
      count += 1;
      hash += hashOf(id);
      if (memory?.sourceId) held.set(memory.sourceId, (held.get(memory.sourceId) ?? 0) + 1);
    },
    /**
     * Resolves to the `sourceId` of these meetings, the earlier ones that they are only an `excerptOf` and
     * stay with, and those `lacking` of the earlier ones that they hold most of, as `[meetingId, sourceId]`.
     */
    async close(db, inFile) {
      const isInvitation = isMessage && count === 1;
      const [excerptOf, lacking] = [new Set(), []];
      for (const [sourceId, holds] of held) {
        const members = await listMeetingsFrom(db, sourceId);
        if (isInvitation || members.length > 2 * count) excerptOf.add(sourceId);
        else if (holds > (members.length - 1) / 2)
          lacking.push(members.filter((id) => !inFile.has(id)).map((id) => [id, sourceId]));
      }
      const sourceId = isInvitation ? null : `${count}.${hash.toString(36)}`;
      return { sourceId, excerptOf, lacking: lacking.flat() };
    },
  };
}

/** The `{ id, stored, memory }` of each of `[meetingId, sourceId]`. */
export async function readLacking(db, lacking) {
  const sources = new Map(lacking);
  const stored = await readStored(db, [...sources.keys()]);
  const rows = await importedMeetingTable.listIn(db, 'meetingId', [...sources.keys()]);
  return rows
    .filter(
      ({ meetingId, sourceId, parts }) => sourceId === sources.get(meetingId) && parts?.length > 0,
    )
    .map((memory) => ({
      id: memory.meetingId,
      stored: stored.get(memory.meetingId) ?? [],
      memory,
    }));
}

/**
 * Sorts those `lacking` that have coming dates into the `gone`, which lie within a calendar's `span`, and
 * the `unspanned`, which a later file may span. Calls `onGone(meeting, outcome)` for each of the first.
 */
export async function findGone(db, lacking, span, clock, onGone) {
  const [gone, unspanned] = [[], []];
  await inBatches(lacking, async (batch) => {
    for (const meeting of await readLacking(db, batch)) {
      const own = spanOfParts(recall(meeting.memory.parts), clock.zone);
      const key = [meeting.id, meeting.memory.sourceId];
      if (overlap(span, own) && reaches(span, clock.today)) {
        const outcome = endMeeting(meeting.stored, { removes: true, clock });
        if (!outcome.removedFrom) continue;
        gone.push(key);
        onGone(meeting, { ...outcome, kind: 'gone' });
      } else if (reaches(own, clock.today)) unspanned.push(key);
    }
  });
  return { gone, unspanned };
}
