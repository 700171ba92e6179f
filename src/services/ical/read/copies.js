import { LeftOut } from '../format';

// A date that no rule gives is stored as a copy of its event, so a few bytes of a file can ask for much.
export const MAX_EXTRA_DATES = 2000;
// For a whole file, in characters. A row counts as so many besides its text.
const MAX_COPIED = 20_000_000;
const ROW_COST = 500;

const costOf = ({ event }) =>
  event.description.length + ROW_COST * (1 + event.tagIds.length + event.reminderOffsets.length);

/**
 * Gives `copiesIn(batch)`, a function that passes on the parts of each event in that batch, or throws if
 * their copies are too much for the file. A batch that is read again gets the same answers.
 */
export function limitCopies() {
  const totals = [];
  return (batch) => {
    totals[batch] = totals[batch - 1] ?? 0;
    return (parts) => {
      const total = parts.slice(1).reduce((sum, part) => sum + costOf(part), totals[batch]);
      if (total > MAX_COPIED) throw new LeftOut('extraDates');
      totals[batch] = total;
      return parts;
    };
  };
}
