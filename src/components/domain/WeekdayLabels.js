import { Text, View } from 'react-native';
import { DENSE_FONT_SCALE } from '../../constants/layout';
import { themedSheets, useScheme } from '../../hooks/useColors';
import { SHORT_WEEKDAYS } from '../../utils/monthWeeks';

/** The token for a weekday's label: Sundays are red and Saturdays blue, in whichever column. */
export const weekdayTone = (weekday) => ({ 0: 'error', 6: 'link' })[weekday] ?? 'muted';

export default function WeekdayLabels({ weekStart }) {
  const styles = SHEETS[useScheme()];
  return (
    <View aria-hidden style={styles.row}>
      {SHORT_WEEKDAYS.map((_, column) => (column + weekStart) % 7).map((weekday) => (
        <Text
          key={weekday}
          maxFontSizeMultiplier={DENSE_FONT_SCALE}
          style={[styles.label, styles[weekdayTone(weekday)]]}
        >
          {SHORT_WEEKDAYS[weekday]}
        </Text>
      ))}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  row: { flexDirection: 'row', paddingVertical: 6 },
  label: { flex: 1, textAlign: 'center', fontSize: 11, fontWeight: '700' },
  muted: { color: colors.muted },
  error: { color: colors.error },
  link: { color: colors.link },
}));
