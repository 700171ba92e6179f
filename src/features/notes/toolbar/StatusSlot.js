/** @jsxImportSource react */
import Chip from '../../../components/ui/Chip';
import IconButton from '../../../components/ui/IconButton';
import Tap from '../../../components/ui/Tap';
import { useAppWidth } from '../../../hooks/useLayout';
import { t } from '../../../locales';
import OpenCount from '../actions/OpenCount';

// Below this, six buttons leave no room for a word beside them.
const ROOMY_WIDTH = 360;

/** The note's category, or the count of the open actions that have given way to the keyboard. */
export default function StatusSlot({ category, isChoosing, actionCount, onChoose, onShowActions }) {
  const isRoomy = useAppWidth() >= ROOMY_WIDTH;
  if (actionCount > 0) {
    const label = t('actions.count', { count: actionCount });
    return isRoomy ? (
      <Tap aria-label={label} onPress={onShowActions}>
        <OpenCount count={actionCount} />
      </Tap>
    ) : (
      <IconButton icon="list-circle" color="warning" label={label} onPress={onShowActions} />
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
