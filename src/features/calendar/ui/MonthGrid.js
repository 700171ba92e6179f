/** @jsxImportSource react */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { dayInMonth } from '../../../utils/days';
import { dotColors, summarizeDays } from '../utils/dayDots';
import { monthWeeks } from '../../../utils/monthWeeks';
import MonthCell from './MonthCell';

/** One month of days with their dots. Until `occurrences` arrive, the days show without. */
export default function MonthGrid({
  month,
  weekStart,
  occurrences,
  colorOf,
  today,
  selectedDay,
  onPressDay,
}) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const styles = SHEETS[scheme];
  const summaries =
    occurrences && summarizeDays(occurrences, dayInMonth(month, 1), dayInMonth(month, 31));
  const countNames = new Map();

  function renderCell(cell, column) {
    if (!cell) return <View key={column} style={styles.blank} />;
    const summary = summaries?.get(cell.day);
    const count = summary?.count ?? 0;
    if (!countNames.has(count)) countNames.set(count, t('calendar.eventCount', { count }));
    return (
      <MonthCell
        key={column}
        day={cell.day}
        name={summaries ? `${cell.name}, ${countNames.get(count)}` : cell.name}
        colors={dotColors(summary, colorOf).join()}
        isToday={cell.day === today}
        isSelected={cell.day === selectedDay}
        scheme={scheme}
        onPress={onPressDay}
      />
    );
  }

  return (
    <View style={styles.grid}>
      {monthWeeks(month, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  grid: { flex: 1 },
  week: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  blank: { flex: 1 },
}));
