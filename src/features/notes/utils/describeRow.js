import { t } from '../../../locales';
import { shortDate } from '../../../services/wording';

/** "2 of 5 done", or null for a note with no actions. */
export const describeProgress = ({ actionCount, openCount }) =>
  actionCount > 0
    ? t('actions.progress', { done: actionCount - openCount, count: actionCount })
    : null;

/** The date of a note's event, and its name where the note has another. Null with no link. */
export function describeLink({ heading, linkedTitle, day }) {
  if (linkedTitle === null) return null;
  const when = day ? shortDate(day) : t('noteList.wholeSeries');
  return linkedTitle === heading ? when : `${when} · ${linkedTitle}`;
}
