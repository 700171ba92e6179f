/** @jsxImportSource react */
import { StyleSheet, Text, View } from 'react-native';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { themedSheets } from '../../../hooks/useColors';
import { formatHour } from '../../../services/wording';
import { DAY_MINUTES } from '../../../utils/days';
import { yOf } from './utils/timelineGeometry';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export default function HourRows({ geometry, scheme }) {
  const styles = SHEETS[scheme];
  const frame = { marginTop: yOf(0, geometry), height: DAY_MINUTES * geometry.minuteHeight };
  // Each label draws its own rule, which halves the views that a page needs.
  return (
    <View aria-hidden style={frame}>
      {HOURS.map((hour) => (
        <Text key={hour} maxFontSizeMultiplier={DENSE_FONT_SCALE} style={styles.hour}>
          {formatHour(hour, geometry.is24Hour)}
        </Text>
      ))}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  hour: {
    height: `${100 / HOURS.length}%`,
    paddingLeft: 3,
    paddingTop: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    fontSize: 10,
    color: colors.muted,
  },
}));
