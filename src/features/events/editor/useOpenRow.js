import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

// A line of text that wraps must not move the controls under a finger.
const NOTABLE_GROWTH = 40;

/**
 * Keeps one row of a form open at a time, and scrolls it into view. `scrollProps` go to the scroll
 * view, whose own children report their places to `rows.reveal`.
 */
export function useOpenRow(scroller, bottomInset) {
  const [openName, setOpenName] = useState(null);
  const seen = useRef({ top: 0, height: 0, row: null, growsAtEnd: false });

  function reveal(row) {
    const { top, height, row: before, growsAtEnd } = seen.current;
    Object.assign(seen.current, { row, growsAtEnd: false });
    if (before && row.height - before.height <= NOTABLE_GROWTH) return;
    const showsEnd = Math.max(top, row.y + row.height + bottomInset - height);
    // Of a row too tall for the screen, the start stays in view, unless the user has left it.
    const limit = growsAtEnd ? Infinity : before ? Math.max(top, row.y) : row.y;
    const y = Math.min(showsEnd, limit);
    if (y !== top) scroller.current?.scrollTo({ y });
  }

  function followEnd() {
    seen.current.growsAtEnd = true;
  }

  function open(name) {
    const { row } = seen.current;
    Keyboard.dismiss();
    seen.current.row = null;
    setOpenName(name);
    if (row && name === openName) reveal(row);
  }

  const scrollProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      seen.current.top = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      seen.current.height = nativeEvent.layout.height;
    },
  };
  return { rows: { openName, open, reveal, followEnd }, scrollProps };
}
