import { readClock } from '../src/services/clock';
import { deleteEvent, loadEventDetail, updateEvent } from '../src/services/events';
import { shownTimes } from '../src/services/wording';
import { draftOf, moveStart, newDraft } from '../src/services/events/draft';
import { compareOccurrences } from '../src/services/occurrences/find';
import { loadOccurrences } from '../src/services/occurrences/load';
import { makeRule } from '../src/services/occurrences/rule';
import { device } from './fakes/device';

export const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

// A test may give a `rule` by its kind alone, or by just the parts that it changes.
function withFields(draft, { rule, ...fields } = {}) {
  if (rule === undefined) return { ...draft, ...fields };
  const parts = typeof rule === 'string' ? { kind: rule } : rule;
  const whole = parts && makeRule(parts.kind ? parts : { ...draft.rule, ...parts }, draft.startDay);
  return { ...draft, ...fields, rule: whole };
}

/** A new event's draft, an hour long from `at` (`2027-01-06T14:00`). */
export function draftAt(at, fields) {
  const [day, minute] = [at.slice(0, 10), minuteOf(at.slice(11))];
  const draft = newDraft({ day, minute, timeZone: device.zone, defaultReminder: null });
  return withFields(draft, { title: 'Meeting', ...fields });
}

/** Waits for a change or an undo, and for the alarms that follow it. */
export async function settled(changing) {
  const change = await changing;
  await change.alarmsSet;
  return change;
}

export const openDraft = async (eventId, day) =>
  draftOf(await loadEventDetail({ eventId, day }, readClock()));

/** Edits as the form does: a new `startDay` or `startMinute` takes the end along. */
export async function editOf(eventId, day, scope, { startDay, startMinute, ...fields }) {
  const opened = await openDraft(eventId, day);
  const start = {
    startDay: startDay ?? opened.startDay,
    startMinute: startMinute ?? opened.startMinute,
  };
  return { eventId, day, scope, draft: withFields(moveStart(opened, start), fields) };
}

export const edit = async (...args) => settled(updateEvent(await editOf(...args)));

export const remove = (eventId, day, scope) => settled(deleteEvent({ eventId, day, scope }));

/** What the calendar shows, as lines such as "2027-01-06 14:00 – 15:00 Meeting". */
export const shown = async (from, to) =>
  (await loadOccurrences(from, to, device.zone))
    .sort(compareOccurrences)
    .map((each) => `${each.firstDay} ${shownTimes(each, true)} ${each.title}`);
