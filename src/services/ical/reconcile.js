import { readClock } from '../clock';
import { readSettings } from '../db/settings';
import { WEEKDAY_CODES } from '../occurrences/rule';
import { isSameJson, recall, remember, saySame, sequencesOf, spellerOf } from './memory';
import { endMeeting, mergeMeeting } from './merge';
import { nextVersion } from './version';

const NOTHING_SAID = { parts: [], sequences: new Map(), isRemembered: false };

/** The user's `choices`, with what else a merge depends on. */
export const readAnswers = async (db, choices) => ({
  ...choices,
  clock: readClock(),
  weekStart: WEEKDAY_CODES[(await readSettings(db)).weekStart],
});

const isCancellation = ({ parts }) => parts.length === 0;

function merge({ stored, arrivals }, base, theirs, answers) {
  if (theirs.length === 0) return endMeeting(stored, answers);
  const spell = spellerOf([...stored, ...theirs]);
  // A cancellation needs no memory: it speaks of nothing else.
  const known = base ?? (arrivals.every(isCancellation) ? stored : null);
  return mergeMeeting(
    { base: known && spell(known), mine: stored, theirs: spell(theirs) },
    answers,
  );
}

const toMemory = ({ id }, { parts, sequences }, isKnown = true) => ({
  sequences: Object.fromEntries(sequences),
  parts: isKnown ? remember(parts, id) : null,
});

// For a meeting that is not in the calendar. The user may have deleted it.
function arrive(meeting, base, version, { restores }) {
  const own = base ? nextVersion(meeting.id, NOTHING_SAID, meeting.arrivals) : version;
  const wasDeleted = base?.length > 0;
  if (own.parts.length === 0 || version.parts.length === 0) {
    const { leftOut } = version;
    return {
      kind: leftOut.size > 0 ? 'leftOut' : 'cancelled',
      leftOut,
      parts: [],
      said: meeting.memory && toMemory(meeting, version),
    };
  }
  const comes = !wasDeleted || restores;
  return {
    kind: wasDeleted ? 'deleted' : 'new',
    parts: comes ? own.parts : [],
    said: toMemory(meeting, comes ? own : version),
  };
}

/**
 * What becomes of a meeting from `findMeetings`, given the `answers` of `mergeMeeting` and whether the user
 * `restores` what they deleted. Gives its `parts`, what the file has now `said` if that is to be remembered,
 * why anything is `leftOut`, and the `kind`: 'new', 'changed', 'unchanged', 'leftOut', 'cancelled' or
 * 'deleted'. A merge adds its report.
 */
export function reconcile(meeting, answers) {
  const { id, arrivals, stored, memory, isOwnExport } = meeting;
  if (stored.length > 0 && arrivals.every(({ calendar }) => calendar.isReply)) {
    return { kind: 'leftOut', leftOut: ['reply'], parts: stored };
  }
  const base = memory?.parts ? recall(memory.parts, id) : null;
  const earlier = {
    parts: base ?? stored,
    sequences: sequencesOf(memory),
    isRemembered: Boolean(base),
  };
  const version = nextVersion(id, earlier, arrivals);
  if (!version) return { kind: 'leftOut', leftOut: ['older'], parts: stored };
  if (stored.length === 0) return arrive(meeting, base, version, answers);

  const isCancelled = version.parts.length === 0;
  const said = toMemory(meeting, version, Boolean(base) || version.replacesAll);
  const unchanged = {
    kind: isCancelled ? 'cancelled' : 'unchanged',
    parts: stored,
    said,
    leftOut: version.leftOut,
  };
  if (base && isSameJson(said.parts, memory.parts)) return unchanged;
  // The user's own export, which must not pass for what someone else last sent.
  if (saySame(stored, version.parts)) return { ...unchanged, said: isOwnExport ? undefined : said };

  const merged = merge(meeting, base, version.parts, answers);
  // A merge also tidies how dates are stored, which alone is no change.
  const tidied = mergeMeeting({ base: stored, mine: stored, theirs: stored }, answers).parts;
  const parts = saySame(tidied, merged.parts) ? stored : merged.parts;
  const isChanged = !isCancelled && (parts !== stored || merged.conflicts.size > 0);
  return {
    ...unchanged,
    ...merged,
    parts,
    isRemembered: Boolean(base),
    ...(isChanged && { kind: 'changed' }),
  };
}
