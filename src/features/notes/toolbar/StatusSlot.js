/** @jsxImportSource react */
import Chip from '../../../components/ui/Chip';
import IconButton from '../../../components/ui/IconButton';
import { useAppWidth } from '../../../hooks/useLayout';
import { t } from '../../../locales';

// Below this, six buttons leave no room for a word beside them.
const ROOMY_WIDTH = 360;

/** The note's category, or the count of the open actions that have given way to the keyboard. */
export default function StatusSlot({ category, isChoosing, actionCount, onChoose, onShowActions }) {
  const isRoomy = useAppWidth() >= ROOMY_WIDTH;
  if (actionCount > 0) {
    const label = t('actions.count', { count: actionCount });
    return isRoomy ? (
      <Chip
        aria-label={label}
        label={t('actions.short', { count: actionCount })}
        onPress={onShowActions}
      />
    ) : (
      <IconButton icon="list-circle" color="link" label={label} onPress={onShowActions} />
    );
  }
  const chooser = {
    'aria-label': [t('notes.category'), category?.name].filter(Boolean).join(', '),
    'aria-expanded': isChoosing,
    onPress: onChoose,
  };
  return isRoomy ? (
    <Chip {...chooser} color={category?.color} label={category?.name ?? t('notes.category')} />
  ) : (
    <IconButton {...chooser} icon={category ? 'folder' : 'folder-outline'} size={22} color="link" />
  );
}
