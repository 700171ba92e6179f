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
  const seen = useRef({ top: 0, height: 0, rowHeight: 0 });

  function open(name) {
    Keyboard.dismiss();
    seen.current.rowHeight = 0;
    setOpenName(name);
  }

  function reveal({ y, height }) {
    const hasGrown = height - seen.current.rowHeight > NOTABLE_GROWTH;
    seen.current.rowHeight = height;
    const lowest = y + height + bottomInset - seen.current.height;
    const top = Math.min(y, Math.max(lowest, seen.current.top));
    if (hasGrown && top !== seen.current.top) scroller.current?.scrollTo({ y: top });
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
  return { rows: { openName, open, reveal }, scrollProps };
}
