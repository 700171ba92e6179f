import { useTranslation } from 'react-i18next';
import LabelChips from '../../../components/domain/LabelChips';
import { useLabels } from '../../../hooks/queries/labels';
import FoldRow from './FoldRow';

// More than fit on a line.
const MAX_NAMES = 20;

/** The row of the category, or of the tags. */
export default function LabelRow({ kind, label, chosenIds, rows, onToggle }) {
  const { t } = useTranslation();
  const ids = new Set(chosenIds);
  const { data: labels = [] } = useLabels(kind, { enabled: ids.size > 0 });
  const chosen = labels.filter(({ id }) => ids.has(id)).slice(0, MAX_NAMES);
  return (
    <FoldRow
      holdsChips
      label={label}
      value={chosenIds.length > 0 ? chosen.map(({ name }) => name).join(', ') : t('common.none')}
      color={chosen[0]?.color}
      rows={rows}
    >
      {() => <LabelChips kind={kind} chosenIds={chosenIds} onToggle={onToggle} />}
    </FoldRow>
  );
}
