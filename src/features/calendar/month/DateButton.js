/** @jsxImportSource react */
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { themedSheets } from '../../../hooks/useColors';
import { dayOfMonth } from '../../../utils/days';
import { remember } from '../../../utils/remember';
import { colorStyles } from '../utils/colorStyles';
import GridButton from '../ui/GridButton';
import { CELLS } from './monthGeometry';

const MAX_DOTS = 3;
const DOT_STEP = 9;

// Its props are plain values, `colors` too, so a cell redraws only for its own day.
function DateButton({ day, name, colors, isToday, isSelected, size, scale, scheme, onPress }) {
  const styles = sheetsAt(scale)[size][scheme];
  const dots = colors ? colors.split(',') : [];
  const count = Math.min(dots.length, MAX_DOTS + 1);
  const placeOf = (index) => PLACES[2 * index - count];
  return (
    <GridButton name={name} isToday={isToday} style={styles.cell} onPress={() => onPress(day)}>
      <Text
        allowFontScaling={false}
        style={isSelected ? styles.selected : isToday ? styles.today : styles.number}
      >
        {dayOfMonth(day)}
      </Text>
      {dots.slice(0, MAX_DOTS).map((color, index) => (
        <View key={index} style={[styles.dot, colorStyles(color).dot, placeOf(index)]} />
      ))}
      {dots.length > MAX_DOTS && (
        <Text allowFontScaling={false} style={[styles.more, placeOf(MAX_DOTS)]}>
          +
        </Text>
      )}
    </GridButton>
  );
}

export default memo(DateButton);

// The dots are stacked in the cell's own column and shifted into a row, which saves a view a day.
const PLACES = StyleSheet.create(
  Object.fromEntries(
    [-4, -3, -2, -1, 0, 1, 2].map((place) => [place, { left: ((place + 1) * DOT_STEP) / 2 }]),
  ),
);

const sheetsFor = ({ padding, circle, dot }, scale) =>
  themedSheets((colors) => {
    const number = {
      minWidth: circle * scale,
      marginBottom: 1,
      lineHeight: circle * scale,
      borderRadius: 20,
      overflow: 'hidden',
      textAlign: 'center',
      fontSize: Math.min(15, circle - 9) * scale,
      color: colors.ink,
    };
    return {
      cell: { flex: 1, minHeight: 44, alignItems: 'center', paddingTop: padding },
      number,
      today: { ...number, fontWeight: '800', color: colors.link },
      selected: {
        ...number,
        fontWeight: '700',
        color: colors.onAccent,
        backgroundColor: colors.accent,
      },
      dot: { width: dot, height: dot, marginBottom: -dot, borderRadius: 3 },
      more: {
        marginTop: -2,
        marginBottom: -8,
        fontSize: 10,
        lineHeight: 10,
        fontWeight: '700',
        color: colors.muted,
      },
    };
  });

const sheetsAt = remember((scale) => ({
  roomy: sheetsFor(CELLS.roomy, scale),
  compact: sheetsFor(CELLS.compact, scale),
}));
