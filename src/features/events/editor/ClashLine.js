import { useTranslation } from 'react-i18next';
import Txt from '../../../components/ui/Txt';
import { useClashes } from '../../../hooks/queries/editor';
import { useClock } from '../../../hooks/useClock';
import { CLASH_WEEKS } from '../../../services/editor/clashes';
import { targetOf } from '../../../services/occurrences/find';
import { shownTimes } from '../../../services/wording';

// More than fit on a line.
const MAX_NAMES = 8;

/** Names what a valid timed draft overlaps. It keeps its line when empty, so no row below it moves. */
export default function ClashLine({ draft, occurrence }) {
  const { t } = useTranslation();
  const { is24Hour } = useClock();
  const edited = occurrence && {
    ...targetOf(occurrence),
    meetingId: occurrence.event.meetingId,
  };
  const { data: clashes = [], isError } = useClashes(draft, edited);
  const text =
    clashes.length > 0 &&
    t(draft.rule ? 'editor.clashes.repeating' : 'editor.clashes.once', {
      count: clashes.length,
      names: [...new Set(clashes.map(({ title }) => title))].slice(0, MAX_NAMES).join(', '),
      times: shownTimes(clashes[0], is24Hour),
      weeks: CLASH_WEEKS,
    });
  return (
    <Txt numberOfLines={1} className="min-h-[18px] px-4 text-[13px] leading-[18px] text-warning">
      {isError ? t('editor.clashes.failed') : text}
    </Txt>
  );
}
