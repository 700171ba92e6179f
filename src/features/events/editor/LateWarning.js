import Txt from '../../../components/ui/Txt';
import { useComingDates } from '../../../hooks/queries/editor';
import { useClock, useNow } from '../../../hooks/useClock';
import { draftInstants } from '../../../services/events/draft';
import { describeLateness } from './describeLateness';

function ForDates({ draft, dates }) {
  const warning = describeLateness(draft, dates, { ...useClock(), now: useNow() });
  if (!warning) return null;
  return <Txt className="px-4 pb-2.5 text-[13px] leading-[18px] text-warning">{warning}</Txt>;
}

function ForSeries({ draft, target }) {
  return <ForDates draft={draft} dates={useComingDates(draft, target).data?.dates ?? []} />;
}

/** Shows when none of a valid draft's reminders can come in time for its next date. */
export default function LateWarning({ draft, target }) {
  const { rule, allDay, startDay } = draft;
  if (rule) return <ForSeries draft={draft} target={target} />;
  return (
    <ForDates draft={draft} dates={[{ allDay, firstDay: startDay, ...draftInstants(draft) }]} />
  );
}
