/** @jsxImportSource react */
import { Text, View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { useClock } from '../../../hooks/useClock';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { briefDate } from '../../../services/wording';

/** The due day of the action with this `text`. With no day it is an icon, if it can be pressed. */
export default function DueChip({ due, text, isDone = false, isBrief = false, onPress }) {
  const styles = SHEETS[useScheme()];
  const { today } = useClock();
  const isFixed = isDone || !onPress;
  if (!due && isFixed) return null;
  if (!due) {
    return (
      <Tap aria-label={t('actions.due.set', { words: text })} style={styles.bare} onPress={onPress}>
        <Icon name="calendar-outline" size={18} />
      </Tap>
    );
  }

  const isLate = !isDone && due < today;
  const date = briefDate(due, today);
  const label = t('actions.due.on', { date });
  const state = isLate ? t('actions.due.late', { due: label }) : label;
  return (
    <Tap
      aria-label={isFixed ? state : t('actions.due.change', { state, words: text })}
      disabled={isFixed}
      onPress={onPress}
    >
      <View style={[styles.chip, isLate && styles.lateChip]}>
        {isLate && <Icon name="alert-circle" size={14} color="warning" />}
        <Text
          maxFontSizeMultiplier={DENSE_FONT_SCALE}
          style={[styles.date, isLate && styles.lateDate]}
        >
          {isBrief ? date : label}
        </Text>
      </View>
    </Tap>
  );
}

const SHEETS = themedSheets((colors) => ({
  bare: { width: 44, alignItems: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: 6,
    backgroundColor: colors.input,
  },
  lateChip: { backgroundColor: colors.warningTint },
  date: { fontSize: 12, lineHeight: 16, fontWeight: '500', color: colors.mutedStrong },
  lateDate: { fontWeight: '700', color: colors.warning },
}));
