/** @jsxImportSource react */
import { StyleSheet, Text, View } from 'react-native';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { formatMinute } from '../../../utils/days';

const HOURS = Array.from({ length: 24 }, (_, hour) => formatMinute(hour * 60));

export default function HourRows({ geometry: { minuteHeight } }) {
  const styles = SHEETS[useScheme()];
  const height = { height: 60 * minuteHeight };
  // Each label draws its own rule, which halves the views that a page needs.
  return (
    <View aria-hidden style={styles.rows}>
      {HOURS.map((hour) => (
        <Text key={hour} maxFontSizeMultiplier={DENSE_FONT_SCALE} style={[styles.hour, height]}>
          {hour}
        </Text>
      ))}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  rows: { position: 'absolute', top: 0, left: 0, right: 0 },
  hour: {
    paddingLeft: 6,
    paddingTop: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    fontSize: 11,
    color: colors.muted,
  },
}));
