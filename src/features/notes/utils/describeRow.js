import { t } from '../../../locales';
import { shortDate } from '../../../services/wording';
import { formatDay } from '../../../utils/days';

/** "Mon 4 Jan", with the year where it is not that of `nearDay`. */
export const briefDate = (day, nearDay) =>
  day.slice(0, 4) === nearDay.slice(0, 4) ? formatDay(day, 'ddd D MMM') : shortDate(day);

/** "2 of 5 done", or null for a note with no actions. */
export const describeProgress = ({ actionCount, openCount }) =>
  actionCount > 0
    ? t('notes.actions.progress', { done: actionCount - openCount, count: actionCount })
    : null;

/** The date of a note's event, and its name where the note has another. Null with no link. */
export function describeLink({ heading, linkedTitle, day }) {
  if (linkedTitle === null) return null;
  const when = day ? shortDate(day) : t('notes.link.wholeSeriesShort');
  return linkedTitle === heading ? when : `${when} · ${linkedTitle}`;
}
