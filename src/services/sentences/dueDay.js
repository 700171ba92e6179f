import { isDay } from '../../utils/days';
import { findDates } from './dates';
import { phrasesOf } from './dayPhrases';
import { asTyped, endsPhrase, plainly } from './spans';

// A longer line is a pasted paragraph, and reading it at each key would slow typing.
const LONGEST_LINE = 1000;
const DUE = /\b(due|before|deadline|by (eod|cob|end of day|noon|[\d:.]+ ?([ap]m)?))(: ?| )$/;

/**
 * The `{ day, start, end }` that words such as "by Friday", "due 15 Jan" or "tomorrow" give an
 * action, or null. `start` and `end` span the words. A day already set as `due:2027-01-15` is not one.
 * `clock` is `{ today, weekStart }`.
 */
export function findDueDay(line, clock) {
  if (line.length > LONGEST_LINE) return null;
  const text = plainly(line);
  const { today } = clock;
  const found = phrasesOf(text, findDates(text, clock).days, clock).flatMap((phrase) => {
    const { start, end, lead, isVague, lastFrom } = phrase;
    const [due = ''] = DUE.exec(text.slice(0, start)) ?? [];
    const isSet = /^due: ?\d{4}-\d\d-\d\d$/.test(text.slice(start - due.length, end));
    const isDeadline = Boolean(due) || lead === 'by';
    const isLast = !isVague && endsPhrase(text, phrase);
    const isMeant =
      isDeadline || lead === 'on' || ((phrase.isFromToday || isLast) && lead !== 'from');
    const day = phrase.from(today);
    return isMeant && !isSet && !lastFrom && isDay(day) && (isDeadline || day >= today)
      ? { isDeadline, words: { day, ...asTyped(line, [{ start: start - due.length, end }])[0] } }
      : [];
  });
  return (found.find(({ isDeadline }) => isDeadline) ?? found[0])?.words ?? null;
}
