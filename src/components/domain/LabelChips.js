import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/queries/labels';
import Chip from '../ui/Chip';
import FieldError from '../ui/FieldError';
import LabelSheet from './LabelSheet';

/** A chip for each category or tag, and one that makes another and chooses it. */
export default function LabelChips({ kind, chosenIds, onToggle }) {
  const { t } = useTranslation();
  const labels = useLabels(kind);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {labels.isError && <FieldError message={t('common.readFailed')} />}
      {labels.data?.map(({ id, name, color }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          color={color}
          isOn={chosenIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      ))}
      <Chip
        icon="add"
        label={t(kind === 'tag' ? 'common.tag.new' : 'common.category.new')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <LabelSheet
          kind={kind}
          onSaved={({ id }) => onToggle(id)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
