/** @jsxImportSource react */
import { Text, View } from 'react-native';
import { DENSE_FONT_SCALE } from '../../constants/layout';
import { themedSheets, useScheme } from '../../hooks/useColors';
import { SHORT_WEEKDAYS } from '../../utils/monthWeeks';

/** The token for a weekday's label: Sundays are red and Saturdays blue, in whichever column. */
const weekdayTone = (weekday) => ({ 0: 'error', 6: 'link' })[weekday] ?? 'muted';

export default function WeekdayLabels({ weekStart, indent = 0 }) {
  const styles = SHEETS[useScheme()];
  return (
    <View aria-hidden style={[styles.row, { paddingLeft: indent }]}>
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
  row: { flexDirection: 'row', paddingTop: 6, paddingBottom: 3 },
  label: { flex: 1, textAlign: 'center', fontSize: 11, fontWeight: '700' },
  muted: { color: colors.muted },
  error: { color: colors.error },
  link: { color: colors.link },
}));
