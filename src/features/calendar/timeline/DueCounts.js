/** @jsxImportSource react */
import { Text, View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { fullDate } from '../../../services/wording';
import GridButton from '../ui/GridButton';
import TouchGrid from '../ui/TouchGrid';

/** How many actions are due on each of a week's `days`. A count opens its day, where they tick. */
export default function DueCounts({ actions, days, today, gutter, onPressDay }) {
  const styles = SHEETS[useScheme()];

  function renderDay(day) {
    const count = actions.filter(({ due, isDone }) => due === day && !isDone).length;
    if (count === 0) return <View key={day} style={styles.cell} />;
    const isLate = day < today;
    return (
      <GridButton
        key={day}
        name={t(isLate ? 'timeline.overdue' : 'timeline.due', { count, date: fullDate(day) })}
        style={[styles.cell, styles.chip, isLate && styles.late]}
        onPress={() => onPressDay(day)}
      >
        <Icon
          name={isLate ? 'alert-circle' : 'checkbox-outline'}
          size={13}
          color={isLate ? 'warning' : 'mutedStrong'}
        />
        <Text maxFontSizeMultiplier={DENSE_FONT_SCALE} style={styles.count}>
          {count}
        </Text>
      </GridButton>
    );
  }

  return (
    <TouchGrid style={styles.row}>
      <Text
        aria-hidden
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        style={[styles.label, { width: gutter }]}
      >
        {t('timeline.dueLabel')}
      </Text>
      {days.map(renderDay)}
    </TouchGrid>
  );
}

const SHEETS = themedSheets((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: 2 },
  label: { paddingLeft: 3, fontSize: 10, color: colors.muted },
  cell: { flex: 1, marginLeft: 1 },
  chip: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: 4,
    backgroundColor: colors.input,
  },
  late: { backgroundColor: colors.warningTint },
  count: { fontSize: 11, fontWeight: '600', color: colors.ink },
}));
