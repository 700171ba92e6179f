import Chip from '../../../components/ui/Chip';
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
    return (
      <Tap aria-label={t('actions.count', { count: actionCount })} onPress={onShowActions}>
        <OpenCount
          count={actionCount}
          className={isRoomy ? 'px-3 py-1.5 text-[13px]' : 'px-1 py-1.5 text-[10px]'}
        />
      </Tap>
    );
  }
  return (
    <Chip
      aria-label={[t('notes.category'), category?.name].filter(Boolean).join(', ')}
      aria-expanded={isChoosing}
      color={category?.color}
      icon={!isRoomy && !category && 'folder-outline'}
      label={isRoomy ? (category?.name ?? t('notes.category')) : undefined}
      onPress={onChoose}
    />
  );
}
