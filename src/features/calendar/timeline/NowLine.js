/** @jsxImportSource react */
import { View } from 'react-native';
import { useClock, useNow } from '../../../hooks/useClock';
import { themedSheets } from '../../../hooks/useColors';
import { minuteAt } from '../../../utils/zones';
import { columnLeft, yOf } from './utils/timelineGeometry';

/** The line runs behind the blocks, and so crosses out no text. Its dot stays in front. */
export default function NowLine({ dayIndex, geometry, scheme }) {
  const styles = SHEETS[scheme];
  const { zone } = useClock();
  const top = yOf(minuteAt(useNow(), zone), geometry);
  return (
    <>
      <View testID="now-line" style={[styles.line, { top, left: geometry.gutter }]} />
      <View style={[styles.dot, { top, left: columnLeft(dayIndex, geometry) }]} />
    </>
  );
}

const SHEETS = themedSheets((colors) => {
  const mark = { position: 'absolute', pointerEvents: 'none', backgroundColor: colors.error };
  return {
    line: { ...mark, right: 0, height: 1 },
    dot: {
      ...mark,
      zIndex: 1,
      width: 8,
      height: 8,
      marginLeft: -4,
      marginTop: -3.5,
      borderRadius: 4,
    },
  };
});
