/** @jsxImportSource react */
import { Text } from 'react-native';
import { themedSheets } from '../../../hooks/useColors';
import { isBackground } from '../../../services/agenda';
import { colorStyles } from '../utils/colorStyles';
import { CELLS } from './monthGeometry';

const share = (columns) => `${(columns * 100) / 7}%`;

/** A long event's name across its days of one week. The cells over it take the taps. */
export default function LongBar({ bar, cells, color, geometry, scheme }) {
  const { occurrence, lane, first, last } = bar;
  const styles = SHEETS[scheme];
  const { faint, solid } = colorStyles(color);
  return (
    <Text
      aria-hidden
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        styles.bar,
        isBackground(occurrence) ? faint : [solid, styles.bold],
        cells[first].day === occurrence.firstDay && styles.start,
        cells[last].day === occurrence.lastDay && styles.end,
        {
          top: geometry.barsTop + lane * geometry.laneHeight,
          left: share(first),
          right: share(6 - last),
          fontSize: (isBackground(occurrence) ? 10 : 11) * geometry.scale,
          lineHeight: CELLS[geometry.size].bar * geometry.scale,
        },
      ]}
    >
      {occurrence.title}
    </Text>
  );
}

const SHEETS = themedSheets((colors) => ({
  bar: {
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: 5,
    color: colors.mutedStrong,
  },
  bold: { fontWeight: '700' },
  start: { marginLeft: 3, borderTopLeftRadius: 4, borderBottomLeftRadius: 4 },
  end: { marginRight: 3, borderTopRightRadius: 4, borderBottomRightRadius: 4 },
}));
