import { LAST_DAY } from '../../constants/limits';
import { addDays, daysBetween } from '../../utils/days';
import { foldText } from '../../utils/text';
import { defineTable } from './table';

/** What the calendar needs to draw an event: everything but its long text and timestamps. */
export const EVENT_SUMMARY_FIELDS = [
  'id',
  'title',
  'location',
  'allDay',
  'start',
  'end',
  'timeZone',
  'recurrence',
  'recurrenceUntil',
  'categoryId',
];

export const eventTable = defineTable('events', {
  fields: [...EVENT_SUMMARY_FIELDS, 'description', 'createdAt', 'updatedAt'],
  booleans: ['allDay'],
  derived: ['firstDay', 'lastDay', 'spanDays', 'foldedTitle'],
  derive({ title, start, end, recurrence, recurrenceUntil }) {
    const firstDay = start.slice(0, 10);
    const spanDays = daysBetween(firstDay, end.slice(0, 10));
    const lastStart = recurrence === 'none' ? firstDay : (recurrenceUntil ?? LAST_DAY);
    const lastDay = addDays(lastStart, spanDays);
    return { firstDay, lastDay, spanDays, foldedTitle: foldText(title) };
  },
});

/** Events whose title holds every folded word, those nearest to `today` first. */
export const searchEvents = (db, words, today, limit) =>
  eventTable.list(
    db,
    `WHERE ${words.map((_, index) => `instr(folded_title, ?${index + 3}) > 0`).join(' AND ')}
     ORDER BY max(0, julianday(first_day) - julianday(?1), julianday(?1) - julianday(last_day))
     LIMIT ?2`,
    [today, limit, ...words],
    EVENT_SUMMARY_FIELDS,
  );
