/** @jsxImportSource react */
import { memo } from 'react';
import { Text, View } from 'react-native';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { themedSheets } from '../../../hooks/useColors';
import { dayOfMonth } from '../../../utils/days';
import { colorStyles } from '../utils/colorStyles';
import { dayNumberStyles } from '../utils/dayNumberStyles';
import GridButton from './GridButton';

const MAX_DOTS = 3;

// Its props are plain values, `colors` too, so a cell redraws only for its own day.
function MonthCell({ day, name, colors, isToday, isSelected, scheme, onPress }) {
  const styles = SHEETS[scheme];
  const dots = colors ? colors.split(',') : [];
  return (
    <GridButton
      aria-label={name}
      aria-current={isToday ? 'date' : undefined}
      style={styles.cell}
      onPress={() => onPress(day)}
    >
      <Text
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        style={isSelected ? styles.selected : isToday ? styles.today : styles.number}
      >
        {dayOfMonth(day)}
      </Text>
      {dots.length > 0 && (
        <View style={styles.dots}>
          {dots.slice(0, MAX_DOTS).map((color) => (
            <View key={color} style={colorStyles(color).dot} />
          ))}
          {dots.length > MAX_DOTS && (
            <Text allowFontScaling={false} style={styles.more}>
              +
            </Text>
          )}
        </View>
      )}
    </GridButton>
  );
}

export default memo(MonthCell);

const SHEETS = themedSheets((colors) => ({
  cell: { flex: 1, alignItems: 'center', paddingTop: 3 },
  ...dayNumberStyles(colors),
  dots: { height: 10, flexDirection: 'row', alignItems: 'center', gap: 3 },
  more: { fontSize: 10, lineHeight: 10, fontWeight: '700', color: colors.muted },
}));
