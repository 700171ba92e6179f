import { useEffect, useMemo } from 'react';
import { LAST_DAY } from '../../../constants/limits';
import { useDueActions } from '../../../hooks/queries/actions';
import { useAgendaStretches } from '../../../hooks/queries/agenda';
import { monthRange } from '../../../hooks/queries/months';
import { addDays, toMonthNumber } from '../../../utils/days';
import { agendaRows } from './agendaRows';
import { useMonthOccurrences } from './useMonthOccurrences';

// The same list before and after a read that finds none, so that no row is drawn again.
const NONE = [];

/**
 * At least `count` `rows` from `day` on, where there are that many. They come from the month's own
 * read, and later days are read only when those run out. `end` is the last stretch once a year has
 * proved empty, and `failed` is a query that could not be read.
 */
export function useAgendaRows({ day, today, isFolded, count }) {
  const [, to] = monthRange(toMonthNumber(day));
  const occurrences = useMonthOccurrences(toMonthNumber(day)).data;
  // One read serves every coming month.
  const due = useDueActions(day < today ? day : today, LAST_DAY);
  const actions = due.data?.length > 0 ? due.data : NONE;
  // The compiler cannot keep these, since a hook comes between them.
  const own = useMemo(() => ({ from: day, to, occurrences }), [day, to, occurrences]);
  const listing = useMemo(() => ({ actions, isFolded, count }), [actions, isFolded, count]);
  const ownRows = useMemo(
    () => (own.occurrences ? agendaRows([own], listing) : NONE),
    [own, listing],
  );

  const runsOut = Boolean(occurrences) && ownRows.length < count;
  const later = useAgendaStretches(addDays(to, 1), runsOut);
  const stretches = runsOut ? later.data?.pages : undefined;
  const rows = stretches ? agendaRows([own, ...stretches], listing) : ownRows;

  const isShort = Boolean(stretches) && rows.length < count;
  const needsMore = isShort && later.hasNextPage && !later.isFetching && !later.isError;
  const { fetchNextPage } = later;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, stretches, fetchNextPage]);

  return {
    rows,
    end: isShort && !later.hasNextPage ? stretches.at(-1) : null,
    failed: [later, due].find(({ isError }) => isError),
  };
}
