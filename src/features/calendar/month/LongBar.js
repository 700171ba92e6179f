/** @jsxImportSource react */
import { StyleSheet, Text } from 'react-native';
import { PALETTES } from '../../../constants/colors';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { isBackground } from './markWeeks';
import { CELLS } from './monthGeometry';
import { textColorOn } from './textColorOn';

const FAINT = '24';

const share = (columns) => `${(columns * 100) / 7}%`;

/** A long event's name across its days of one week. The cells over it take the taps. */
export default function LongBar({ bar, cells, color, geometry, scheme }) {
  const { occurrence, lane, first, last } = bar;
  const isBold = !isBackground(occurrence);
  return (
    <Text
      aria-hidden
      numberOfLines={1}
      maxFontSizeMultiplier={DENSE_FONT_SCALE}
      style={[
        styles.bar,
        isBold && styles.bold,
        cells[first].day === occurrence.firstDay && styles.start,
        cells[last].day === occurrence.lastDay && styles.end,
        {
          top: geometry.barsTop + lane * geometry.laneHeight,
          left: share(first),
          right: share(6 - last),
          lineHeight: CELLS[geometry.size].bar,
          backgroundColor: isBold ? color : color + FAINT,
          color: isBold ? textColorOn(color) : PALETTES[scheme].mutedStrong,
        },
      ]}
    >
      {occurrence.title}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', overflow: 'hidden', paddingHorizontal: 5, fontSize: 10 },
  bold: { fontSize: 11, fontWeight: '700' },
  start: { marginLeft: 3, borderTopLeftRadius: 4, borderBottomLeftRadius: 4 },
  end: { marginRight: 3, borderTopRightRadius: 4, borderBottomRightRadius: 4 },
});
