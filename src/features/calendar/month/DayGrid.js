/** @jsxImportSource react */
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { dotColors, summarizeDays } from './dayDots';
import { textScale } from '../timeline/utils/timelineGeometry';
import DateButton from './DateButton';
import TouchGrid from '../ui/TouchGrid';

const countNames = new Map();

function nameCount(count) {
  if (!countNames.has(count)) countNames.set(count, t('calendar.eventCount', { count }));
  return countNames.get(count);
}

/**
 * A month, or one week over a timeline. `weeks` holds rows of `{ day, name }`, with null for a gap.
 * With `occurrences`, the days have their dots and counts.
 */
export default function DayGrid({
  weeks,
  occurrences,
  colorOf,
  today,
  selectedDay,
  style,
  onPressDay,
}) {
  const scheme = useScheme();
  const styles = SHEETS[scheme];
  const scale = textScale(useWindowDimensions().fontScale);
  const cells = weeks.flat().filter(Boolean);
  const summaries = occurrences && summarizeDays(occurrences, cells[0].day, cells.at(-1).day);

  function renderCell(cell, column) {
    if (!cell) return <View key={column} style={styles.gap} />;
    const summary = summaries?.get(cell.day);
    return (
      <DateButton
        key={column}
        day={cell.day}
        name={summaries ? `${cell.name}, ${nameCount(summary?.count ?? 0)}` : cell.name}
        colors={dotColors(summary, colorOf).join()}
        isToday={cell.day === today}
        isSelected={cell.day === selectedDay}
        scale={scale}
        scheme={scheme}
        onPress={onPressDay}
      />
    );
  }

  if (weeks.length === 1) {
    return <TouchGrid style={[styles.strip, style]}>{weeks[0].map(renderCell)}</TouchGrid>;
  }
  return (
    <TouchGrid style={styles.month}>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map(renderCell)}
        </View>
      ))}
    </TouchGrid>
  );
}

const SHEETS = themedSheets((colors) => ({
  strip: { flexDirection: 'row' },
  month: { flex: 1 },
  week: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  gap: { flex: 1 },
}));
