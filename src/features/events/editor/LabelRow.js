import { useTranslation } from 'react-i18next';
import LabelChips from '../../../components/domain/LabelChips';
import { useLabels } from '../../../hooks/queries/labels';
import FoldRow from './FoldRow';

/** The row of the category, or of the tags. */
export default function LabelRow({ kind, label, chosenIds, rows, onToggle }) {
  const { t } = useTranslation();
  const chosen = useLabels(kind).data?.filter(({ id }) => chosenIds.includes(id)) ?? [];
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
