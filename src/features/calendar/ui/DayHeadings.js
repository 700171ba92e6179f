/** @jsxImportSource react */
import { Text, View } from 'react-native';
import { weekdayTone } from '../../../components/domain/WeekdayLabels';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { themedSheets, useColors, useScheme } from '../../../hooks/useColors';
import { fullDate } from '../../../services/wording';
import { dayOfMonth, weekdayOf } from '../../../utils/days';
import { SHORT_WEEKDAYS } from '../../../utils/monthWeeks';
import { dayNumberStyles } from '../utils/dayNumberStyles';
import GridButton from './GridButton';

/** A week's dates. Over the week view they head its columns, and over the day view they pick. */
export default function DayHeadings({ days, today, selectedDay, indent = 0, onPress }) {
  const styles = SHEETS[useScheme()];
  const colors = useColors();
  return (
    <View style={[styles.row, { paddingLeft: indent }]}>
      {days.map((day) => (
        <GridButton
          key={day}
          aria-label={fullDate(day)}
          aria-current={day === today ? 'date' : undefined}
          style={styles.heading}
          onPress={() => onPress(day)}
        >
          <Text
            maxFontSizeMultiplier={DENSE_FONT_SCALE}
            style={[styles.weekday, { color: colors[weekdayTone(weekdayOf(day))] }]}
          >
            {SHORT_WEEKDAYS[weekdayOf(day)]}
          </Text>
          <Text
            maxFontSizeMultiplier={DENSE_FONT_SCALE}
            style={
              day === selectedDay ? styles.selected : day === today ? styles.today : styles.number
            }
          >
            {dayOfMonth(day)}
          </Text>
        </GridButton>
      ))}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  row: { flexDirection: 'row' },
  heading: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: 4 },
  weekday: { fontSize: 11, fontWeight: '700' },
  ...dayNumberStyles(colors),
}));
