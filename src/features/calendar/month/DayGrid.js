/** @jsxImportSource react */
import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { remember } from '../../../utils/remember';
import TouchGrid from '../ui/TouchGrid';
import DateButton from './DateButton';
import LongBar from './LongBar';
import { markWeeks } from './markWeeks';
import { measureMonth } from './monthGeometry';

const nameCount = remember((count) => t('calendar.eventCount', { count }));

/**
 * A month, or one week over a timeline. `weeks` holds rows of `{ day, name }`, with null for a gap.
 * With `occurrences`, the days have their dots and counts, and a month has its bars.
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
  const geometry = measureMonth(weeks.length, useWindowDimensions());
  const isStrip = weeks.length === 1;
  const laneCount = isStrip ? 0 : geometry.laneCount;
  // Kept apart from the cells, which the end of a swipe draws again for the selected day.
  const rows = useMemo(
    () =>
      occurrences
        ? markWeeks(weeks, occurrences, colorOf, laneCount)
        : weeks.map((cells) => ({ cells, bars: [] })),
    [weeks, occurrences, colorOf, laneCount],
  );

  function renderCell(cell, column) {
    if (!cell) return <View key={column} style={styles.gap} />;
    return (
      <DateButton
        key={column}
        day={cell.day}
        name={occurrences ? `${cell.name}, ${nameCount(cell.count)}` : cell.name}
        colors={cell.colors?.join()}
        isToday={cell.day === today}
        isSelected={cell.day === selectedDay}
        size={geometry.size}
        scale={geometry.scale}
        scheme={scheme}
        onPress={onPressDay}
      />
    );
  }

  if (isStrip) {
    return <TouchGrid style={[styles.strip, style]}>{rows[0].cells.map(renderCell)}</TouchGrid>;
  }
  return (
    <TouchGrid style={{ height: geometry.height }}>
      {rows.map(({ cells, bars }, row) => (
        <View key={row} style={styles.week}>
          {bars.map((bar) => (
            <LongBar
              key={`${bar.lane}/${bar.first}`}
              bar={bar}
              cells={cells}
              color={colorOf(bar.occurrence.event.categoryId)}
              geometry={geometry}
              scheme={scheme}
            />
          ))}
          {cells.map(renderCell)}
        </View>
      ))}
    </TouchGrid>
  );
}

const SHEETS = themedSheets((colors) => ({
  strip: { flexDirection: 'row' },
  week: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  gap: { flex: 1 },
}));
