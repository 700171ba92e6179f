/** @jsxImportSource react */
import { StyleSheet } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { useClock } from '../../../hooks/useClock';
import { t } from '../../../locales';
import { briefDate } from '../../../services/wording';
import DueChip from './DueChip';

/** Says an action's due day, and changes it while the action is open. It is an icon unless `isChip`. */
export default function DueButton({ action: { words, due, isDone }, isChip, onPress }) {
  const { today } = useClock();
  const isFixed = isDone || !onPress;
  const isLate = due && !isDone && due < today;
  const label = due && t('actions.due.on', { date: briefDate(due, today) });
  const state = isLate ? t('actions.due.late', { due: label }) : label;
  const name = t(due ? 'actions.due.change' : 'actions.due.set', { state, words });
  return (
    <Tap
      aria-label={isFixed && due ? state : name}
      disabled={isFixed}
      style={!isChip && styles.icon}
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

const styles = StyleSheet.create({ icon: { width: 44, alignItems: 'center' } });
