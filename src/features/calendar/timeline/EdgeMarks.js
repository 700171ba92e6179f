/** @jsxImportSource react */
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import Tap from '../../../components/ui/Tap';
import { themedSheets } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { findOutOfView } from './utils/inView';
import { columnLeft, yOf } from './utils/timelineGeometry';

const BUTTON_SIZE = 44;

/** Counts the events above and below the screen, points at their days, and scrolls to the nearest. */
export default function EdgeMarks({ blocksByDay, viewport, geometry, scheme }) {
  const styles = SHEETS[scheme];
  const { y, height } = useStore(viewport.store);
  const { above, below } = findOutOfView(blocksByDay, y, y + height, geometry);

  function renderEdge(found, isAbove) {
    if (found.length === 0) return null;
    const count = found.reduce((sum, { block }) => sum + (block.hidden?.length ?? 1), 0);
    const nearest = (isAbove ? Math.max : Math.min)(...found.map(({ block }) => block.top));
    const dayIndexes = blocksByDay.length > 1 ? new Set(found.map((each) => each.dayIndex)) : [];
    return (
      <>
        <Tap
          aria-label={t(isAbove ? 'calendar.earlier' : 'calendar.later', { count })}
          style={[styles.button, { top: isAbove ? 0 : height - BUTTON_SIZE }]}
          onPress={() => viewport.scrollTo(yOf(nearest, geometry) - height / 2, true)}
        >
          <Text allowFontScaling={false} style={styles.count}>
            {`${isAbove ? '↑' : '↓'}${count}`}
          </Text>
        </Tap>
        {[...dayIndexes].map((dayIndex) => (
          <View
            key={dayIndex}
            style={[
              isAbove ? styles.up : styles.down,
              { top: isAbove ? 1 : height - 7, left: columnLeft(dayIndex + 1, geometry) - 10 },
            ]}
          />
        ))}
      </>
    );
  }

  return (
    <>
      {renderEdge(above, true)}
      {renderEdge(below, false)}
    </>
  );
}

const SHEETS = themedSheets((colors) => {
  const arrow = {
    position: 'absolute',
    pointerEvents: 'none',
    borderLeftWidth: 4,
    borderRightWidth: 4,
    borderColor: 'transparent',
  };
  return {
    button: { position: 'absolute', left: 0, width: BUTTON_SIZE, paddingLeft: 2 },
    count: {
      width: 34,
      overflow: 'hidden',
      borderRadius: 11,
      backgroundColor: colors.accent,
      textAlign: 'center',
      fontSize: 11,
      lineHeight: 22,
      fontWeight: '700',
      color: colors.onAccent,
    },
    up: { ...arrow, borderBottomWidth: 5, borderBottomColor: colors.link },
    down: { ...arrow, borderTopWidth: 5, borderTopColor: colors.link },
  };
});
