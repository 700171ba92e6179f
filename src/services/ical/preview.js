import { groupBy } from '../../utils/groupBy';
import { read } from '../db/connection';
import { linksOf } from '../events/parts';
import { describeConflict } from './conflictWords';
import { createRoll, findGone } from './gone';
import { unsplitUid } from './googleParts';
import { findMeetings } from './meetings';
import { openCalendarFile } from './read';
import { readAnswers, reconcile } from './reconcile';
import { NO_SPAN, joinSpans, spanOfParts, wantsReminder } from './span';
import { inSteps, shareOf, stepOf } from './steps';

const COUNTS = ['new', 'changed', 'unchanged', 'deleted', 'unreminded', 'deletedUnreminded'];

const NOTICE_KINDS = ['conflicts', 'removals', 'deleted', 'updates', 'leftOut', 'changed'];

// The source of a notice that shows whichever calendars are skipped.
const NO_SOURCE = -1;

const countDated = (parts) => linksOf(parts).filter(({ day }) => day).length;

// What the preview tells, kept apart for each set of a zip's calendars that a meeting can be in.
function createTallies() {
  const tallies = new Map();
  function tallyOf(sources) {
    const key = sources.join();
    if (!tallies.has(key)) {
      const counts = Object.fromEntries(COUNTS.map((name) => [name, 0]));
      tallies.set(key, { sources, counts, span: NO_SPAN, notices: [] });
    }
    return tallies.get(key);
  }
  return { tallyOf, summarize: (skipped = []) => sumUp([...tallies.values()], skipped) };
}

// Each is `{ kind, reason, title }`. A conflict adds its `fields`, and a removal its first
// `day` and whether it `hasMore`.
function noticesOf(meeting, outcome, answers) {
  const { kind, parts, conflicts, removedFrom: day } = outcome;
  const hasConflict = conflicts?.size > 0;
  const outcomes = hasConflict
    ? [outcome, reconcile(meeting, { ...answers, takesFile: true })]
    : [outcome];
  const isUndating = outcomes.some((each) => countDated(each.parts) < countDated(meeting.stored));
  const notices = [
    hasConflict && {
      kind: 'conflicts',
      reason: outcome.isRemembered ? 'both' : 'unknown',
      fields: [...conflicts.values()].map((each) => describeConflict(each, answers.clock)),
    },
    day && {
      kind: 'removals',
      reason: ['cancelled', 'gone'].includes(kind) ? kind : 'dates',
      day,
      hasMore: outcome.removedCount > 1,
    },
    kind === 'deleted' && { kind: 'deleted', reason: 'deleted' },
    kind === 'changed' && !hasConflict && !day && { kind: 'updates', reason: 'changed' },
    meeting.reusesUid && { kind: 'updates', reason: 'reused' },
    isUndating && { kind: 'updates', reason: 'undated' },
    ...[...(outcome.leftOut ?? [])].map((reason) => ({ kind: 'leftOut', reason })),
  ].filter(Boolean);
  const title = (meeting.stored.at(-1) ?? parts[0])?.event.title ?? meeting.arrivals[0].title;
  return notices.map((notice) => ({ ...notice, title }));
}

function sumUp(tallies, skipped) {
  const chosen = tallies.filter(({ sources }) =>
    sources.some((source) => !skipped.includes(source)),
  );
  const sum = (name) => chosen.reduce((total, { counts }) => total + counts[name], 0);
  const byKind = groupBy(
    chosen.flatMap(({ notices }) => notices),
    ({ kind }) => kind,
  );
  const noticesOfKind = (kind) =>
    [...groupBy(byKind.get(kind) ?? [], ({ reason }) => reason)].map(([reason, items]) => ({
      reason,
      items,
    }));
  return {
    count: sum('new') + sum('changed') + sum('unchanged'),
    counts: Object.fromEntries(COUNTS.map((name) => [name, sum(name)])),
    span: chosen.map(({ span }) => span).reduce(joinSpans, NO_SPAN),
    ...Object.fromEntries(NOTICE_KINDS.map((kind) => [kind, noticesOfKind(kind)])),
  };
}

function addMeeting(tally, meeting, outcome, answers) {
  const { kind, parts } = outcome;
  const arriving = meeting.arrivals.flatMap((arrival) => arrival.parts);
  tally.span = joinSpans(tally.span, spanOfParts(arriving, answers.clock.zone));
  if (kind in tally.counts) tally.counts[kind] += 1;
  if (meeting.stored.length === 0 && parts.some((part) => wantsReminder(part, answers.clock)))
    tally.counts[kind === 'new' ? 'unreminded' : 'deletedUnreminded'] += 1;
  if (kind !== 'new' || meeting.reusesUid)
    tally.notices.push(...noticesOf(meeting, outcome, answers));
}

/**
 * Reads a picked file and changes nothing. Its `calendars` have their `name`, `count` and, if it `isZip`, can
 * be skipped. `summarize(skipped)` gives the `count` of events, their `span`, the `counts` of each outcome, and
 * a list of `{ reason, items }` for each of `NOTICE_KINDS`.
 */
export async function previewImport(file, onProgress) {
  const answers = await read((db) =>
    readAnswers(db, { takesFile: false, removes: true, restores: true }),
  );
  const { isZip, sources, emptyFiles, batches } = await openCalendarFile(
    file,
    answers.clock,
    shareOf(onProgress, 0, 0.15),
  );
  const { tallyOf, summarize } = createTallies();
  const notify = (source, ...notices) => tallyOf([source]).notices.push(...notices);
  const rolls = sources.map(createRoll);
  const inFile = new Set();

  for (const [index, readBatch] of batches.entries()) {
    const onStep = stepOf(shareOf(onProgress, 0.15, 1), index, batches.length);
    const batch = await readBatch(shareOf(onStep, 0, 0.7));
    const removing = new Set();
    const meetings = await read((db) => findMeetings(db, batch));
    await inSteps(meetings, shareOf(onStep, 0.7, 1), (meeting) => {
      const outcome = reconcile(meeting, answers);
      addMeeting(tallyOf(meeting.sources), meeting, outcome, answers);
      if (outcome.kind !== 'cancelled' || outcome.said) rolls[meeting.sources[0]].add(meeting);
      if (meeting.memory) inFile.add(meeting.memory.meetingId);
      if (outcome.removedFrom) removing.add(meeting.name);
    });
    for (const { reason, title, uid = '', source } of batch.leftOut) {
      // An event that cannot be read has not gone, and one that is to be removed is named as such.
      inFile.add(unsplitUid(uid));
      if (reason !== 'cancelled' || !removing.has(unsplitUid(uid)))
        notify(source, { kind: 'leftOut', reason, title });
    }
    for (const { reason, title, source } of batch.changed)
      notify(source, { kind: 'changed', reason, title });
  }
  for (const title of emptyFiles) notify(NO_SOURCE, { kind: 'leftOut', reason: 'file', title });

  const calendars = [];
  for (const [source, { name }] of sources.entries()) {
    const { count, span } = summarize([...sources.keys()].filter((other) => other !== source));
    const { lacking, ...group } = await read((db) => rolls[source].close(db, inFile));
    const missing = await read((db) =>
      findGone(db, lacking, span, answers.clock, (meeting, outcome) => {
        inFile.add(meeting.id);
        notify(source, ...noticesOf(meeting, outcome, answers));
      }),
    );
    calendars.push({ name, count, ...missing, ...group });
  }
  return { isZip, calendars, batches, summarize };
}
