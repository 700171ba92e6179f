import { DAY_MS } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { read } from '../db/connection';
import { readEventRows, readNoteHeadings } from '../db/eventRows';
import { meetingIdOf } from '../db/events';
import { expandEvents } from '../occurrences/expand';
import { compareOccurrences, targetOf } from '../occurrences/find';
import { loadOccurrences } from '../occurrences/load';
import { isSeries } from '../occurrences/series';
import { applyPlan } from './applyPlan';
import { isLone, linksOf, meetingOf, toParts } from './parts';
import { withoutDates } from './planDelete';

/** Whether an occurrence lasts two days or more. A night shift only touches two. */
export const canBeHoliday = ({ allDay, firstDay, lastDay, start, end }) =>
  allDay ? firstDay < lastDay : end - start > DAY_MS;

const startsDuring = (holiday, date) =>
  holiday.allDay || date.allDay
    ? date.firstDay >= holiday.firstDay
    : date.start >= holiday.start && date.start < holiday.end;

// For each meeting among `all`: its `parts`, its `dates` in the holiday, and the parts `left` without them.
function planSkips(all, holiday, zone) {
  const meetings = groupBy(all, ({ event }) => meetingIdOf(event));
  return [...meetings].map(([meetingId, parts]) => {
    const dates = expandEvents(meetingOf(parts), holiday.firstDay, holiday.lastDay, zone)
      .filter((date) => startsDuring(holiday, date))
      .sort(compareOccurrences);
    return { meetingId, parts, dates, left: withoutDates(parts, dates.map(targetOf)) };
  });
}

function listUnlinkedIds({ parts, left }) {
  const stillLinked = new Set(linksOf(left).map(({ noteId }) => noteId));
  return linksOf(parts).flatMap(({ noteId }) => (stillLinked.has(noteId) ? [] : noteId));
}

/**
 * The other series with `dates` in the occurrence `holiday`, the soonest first. Each has its
 * `meetingId`, the headings of the notes that skipping would leave `unlinked`, and `leavesNoDate` if it
 * has no other date.
 */
export async function loadSkippable(holiday, zone) {
  const during = await loadOccurrences(holiday.firstDay, holiday.lastDay, zone);
  const meetingIds = new Set(
    during.flatMap(({ event }) => (isSeries(event) || event.meetingId ? meetingIdOf(event) : [])),
  );
  meetingIds.delete(meetingIdOf(holiday.event));
  const rows = await read((db) => readEventRows(db, [...meetingIds]));
  const skips = planSkips(toParts(rows), holiday, zone)
    .filter(({ parts, dates }) => dates.length > 0 && !isLone(parts))
    .sort((a, b) => compareOccurrences(a.dates[0], b.dates[0]));
  const headings = await read((db) => readNoteHeadings(db, skips.flatMap(listUnlinkedIds)));
  return skips.map((skip) => ({
    meetingId: skip.meetingId,
    dates: skip.dates,
    unlinked: listUnlinkedIds(skip).map((id) => headings.get(id)),
    leavesNoDate: skip.left.length === 0,
  }));
}

/** Deletes the dates that these meetings have in a holiday. Resolves as `applyPlan` does. */
export const skipHoliday = (holiday, meetingIds, zone) =>
  applyPlan(
    (db) => readEventRows(db, meetingIds),
    (parts) => ({ parts: planSkips(parts, holiday, zone).flatMap(({ left }) => left) }),
  );
