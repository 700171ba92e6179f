/** @jsxImportSource react */
import ReadError from '../../../components/ui/ReadError';
import { useDueActions } from '../../../hooks/queries/actions';
import { monthRange } from '../../../hooks/queries/months';
import DueCounts from './DueCounts';
import DueOnDay from './DueOnDay';

/** What is due on a page's `days`. The pages of one `month` share one read. */
export default function DueActions({ month, days, ...week }) {
  const [from, to] = monthRange(month);
  const due = useDueActions(from, to);
  if (due.isError) return <ReadError query={due} />;
  const actions = due.data?.filter((action) => days.includes(action.due)) ?? [];
  if (actions.length === 0) return null;
  if (days.length === 1) return <DueOnDay actions={actions} />;
  return <DueCounts actions={actions} days={days} {...week} />;
}
