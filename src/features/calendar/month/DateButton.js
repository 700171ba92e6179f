/** @jsxImportSource react */
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { themedSheets } from '../../../hooks/useColors';
import { dayOfMonth } from '../../../utils/days';
import { colorStyles } from '../utils/colorStyles';
import GridButton from '../ui/GridButton';

const CIRCLE = 30;
const MAX_DOTS = 3;
const DOT_STEP = 9;

// Its props are plain values, `colors` too, so a cell redraws only for its own day.
function DateButton({ day, name, colors, isToday, isSelected, scale, scheme, onPress }) {
  const styles = SHEETS[scheme];
  const dots = colors ? colors.split(',') : [];
  const count = Math.min(dots.length, MAX_DOTS + 1);
  const placeOf = (index) => PLACES[2 * index - count];
  return (
    <GridButton name={name} isToday={isToday} style={styles.cell} onPress={() => onPress(day)}>
      <Text
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        style={
          isSelected
            ? [styles.selected, { minWidth: CIRCLE * scale }]
            : isToday
              ? styles.today
              : styles.number
        }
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

const SHEETS = themedSheets((colors) => {
  const number = {
    minWidth: CIRCLE,
    marginBottom: 2,
    lineHeight: CIRCLE,
    borderRadius: 20,
    overflow: 'hidden',
    textAlign: 'center',
    fontSize: 15,
    color: colors.ink,
  };
  return {
    cell: { flex: 1, alignItems: 'center', paddingTop: 3, paddingBottom: 9 },
    number,
    today: { ...number, fontWeight: '800', color: colors.link },
    selected: {
      ...number,
      fontWeight: '700',
      color: colors.onAccent,
      backgroundColor: colors.accent,
    },
    dot: { width: 6, height: 6, marginBottom: -6, borderRadius: 3 },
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
