import { isDay } from '../../utils/days';
import { regionalWeekStart } from '../device/region';
import { findDates } from './dates';
import { phrasesOf } from './dayPhrases';
import { asTyped, plainly } from './spans';

// A longer line is a pasted paragraph, and reading it at each key would slow typing.
const LONGEST_LINE = 1000;

/**
 * The `{ day, start, end }` that words such as "by Friday", "due 15 Jan" or "tomorrow" give an
 * action, or null. `start` and `end` span the words. A day already set as `due:2027-01-15` is not one.
 */
export function findDueDay(line, { today, weekStart = regionalWeekStart() }) {
  if (line.length > LONGEST_LINE) return null;
  const text = plainly(line);
  const { days } = findDates(text, { today, weekStart });
  const found = phrasesOf(text, days, today).flatMap((phrase) => {
    const { start, end, lead, isFromToday, lastFrom } = phrase;
    const [due = ''] = /\b(due|before|deadline)(: ?| )$/.exec(text.slice(0, start)) ?? [];
    const isSet = /^due: ?\d{4}-\d\d-\d\d$/.test(text.slice(start - due.length, end));
    const isDeadline = Boolean(due) || lead === 'by';
    const isMeant = isDeadline || lead === 'on' || (isFromToday && lead !== 'from');
    const day = phrase.from(today);
    return isMeant && !isSet && !lastFrom && isDay(day)
      ? { isDeadline, words: { day, ...asTyped(line, [{ start: start - due.length, end }])[0] } }
      : [];
  });
  return (found.find(({ isDeadline }) => isDeadline) ?? found[0])?.words ?? null;
}
