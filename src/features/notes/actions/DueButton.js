import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { useClock } from '../../../hooks/useClock';
import { t } from '../../../locales';
import { describeDue } from '../../../services/actions/listed';
import DueChip from './DueChip';

/** Says an action's due day, and changes it while the action is open. It is an icon unless `isChip`. */
export default function DueButton({ action: { words, due, isDone }, isChip, onPress }) {
  const { today } = useClock();
  const isFixed = isDone || !onPress;
  const isLate = due && !isDone && due < today;
  const label = due && describeDue(due, today);
  const state = isLate ? t('actions.due.late', { due: label }) : label;
  const name = t(due ? 'actions.due.change' : 'actions.due.set', { state, words });
  return (
    <Tap
      aria-label={isFixed && due ? state : name}
      disabled={isFixed}
      className={isChip ? '' : 'w-11 items-center'}
      onPress={onPress}
    >
      {isChip ? (
        <DueChip label={label} isLate={isLate} />
      ) : (
        <Icon name="calendar-outline" size={18} color={isFixed ? 'track' : 'muted'} />
      )}
    </Tap>
  );
}
