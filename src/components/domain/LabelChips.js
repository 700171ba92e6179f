import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/queries/labels';
import Chip from '../ui/Chip';
import FieldError from '../ui/FieldError';
import LabelList from './LabelList';
import LabelSheet from './LabelSheet';

// Chips are all drawn at once, and an import can bring thousands of tags.
const MAX_CHIPS = 24;

/**
 * Chips for the first categories or tags and the chosen ones, a list of all where there are more,
 * and a chip that makes another and chooses it.
 */
export default function LabelChips({ kind, chosenIds, onToggle }) {
  const { t } = useTranslation();
  const { data: labels = [], isError } = useLabels(kind);
  const [sheet, setSheet] = useState(null);
  const chosen = new Set(chosenIds);
  const shown = labels
    .filter(({ id }, index) => index < MAX_CHIPS || chosen.has(id))
    .slice(0, 2 * MAX_CHIPS);
  const handleClose = () => setSheet(null);
  return (
    <>
      {isError && <FieldError message={t('common.readFailed')} />}
      {shown.map(({ id, name, color }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          color={color}
          isOn={chosen.has(id)}
          onPress={() => onToggle(id)}
        />
      ))}
      {shown.length < labels.length && (
        <Chip
          icon="search"
          label={t('editor.labels.all', { count: labels.length })}
          onPress={() => setSheet('list')}
        />
      )}
      <Chip
        icon="add"
        label={t(kind === 'tag' ? 'common.tag.new' : 'common.category.new')}
        onPress={() => setSheet('new')}
      />
      {sheet === 'list' && (
        <LabelList
          kind={kind}
          labels={labels}
          chosen={chosen}
          onToggle={onToggle}
          onClose={handleClose}
        />
      )}
      {sheet === 'new' && (
        <LabelSheet kind={kind} onSaved={({ id }) => onToggle(id)} onClose={handleClose} />
      )}
    </>
  );
}
