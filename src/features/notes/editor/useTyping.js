import { useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

// What the header, the toolbar and eight lines of text take, and then the title and the link each.
const BARS_HEIGHT = 102;
const LINES_HEIGHT = 8 * 24 + 16;
const ROW_HEIGHT = 46;
// Photos and open actions need about this many rows, so no phone has room for them and a keyboard.
const ALL_ROWS = 7;

/**
 * Which `field` is being typed in, 'title', 'body' or null, and which parts of the editor have room
 * meanwhile. `offsetInView` is the place in the body to show while reading. `onLayout` goes on the
 * view that the keyboard makes shorter.
 */
export function useTyping(firstField, firstOffset) {
  const { fontScale } = useWindowDimensions();
  // A field hears that it lost the focus only after `finish`, so `last` remembers which it was.
  const [{ field, offsetInView }, setFocus] = useState({
    field: firstField,
    last: firstField,
    offsetInView: firstOffset,
  });
  const [spareRows, setSpareRows] = useState(ALL_ROWS);

  return {
    field,
    offsetInView,
    showsTitle: field !== 'body' || spareRows >= 1,
    showsLink: field !== 'body' || spareRows >= 2,
    showsAll: !field || spareRows === ALL_ROWS,
    start: (started) =>
      setFocus((focus) => (focus.field === started ? focus : { field: started, last: started })),
    stop: (stopped, cursor) =>
      setFocus((focus) => (focus.last === stopped ? { field: null, offsetInView: cursor } : focus)),
    bringIntoView: (offset) =>
      setFocus((focus) => (focus.field ? focus : { field: null, offsetInView: offset })),
    finish() {
      Keyboard.dismiss();
      setFocus((focus) => ({ ...focus, field: null }));
    },
    finishAtTop() {
      Keyboard.dismiss();
      setFocus({ field: null });
    },
    onLayout({ nativeEvent: { layout } }) {
      const spare = layout.height - BARS_HEIGHT - LINES_HEIGHT * fontScale;
      setSpareRows(Math.min(ALL_ROWS, Math.floor(spare / (ROW_HEIGHT * fontScale))));
    },
  };
}
