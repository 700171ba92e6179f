import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

// What the header, the toolbar and eight lines of text take, and then the title and the link each.
const BARS_HEIGHT = 102;
const LINES_HEIGHT = 8 * 24 + 16;
const ROW_HEIGHT = 46;
// Photos and open actions need about this many rows, so no phone has room for them and a keyboard.
const ALL_ROWS = 7;

/**
 * Which `field` is being typed in, 'title', 'body' or null, and which parts of the editor have room
 * meanwhile. `leftAt` is where in the body typing ended. `onLayout` goes on the view that the
 * keyboard makes shorter.
 */
export function useTyping(firstField, at) {
  const { fontScale } = useWindowDimensions();
  // A field hears that it lost the focus only after `finish`, so `last` remembers which it was.
  const [{ field, leftAt }, setFocus] = useState({
    field: firstField,
    last: firstField,
    leftAt: at,
  });
  const [spareRows, setSpareRows] = useState(ALL_ROWS);

  useEffect(() => {
    if (!field) return undefined;
    // Android's Back button hides the keyboard, and leaves the field focused.
    const subscription = KeyboardEvents.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [field]);

  return {
    field,
    leftAt,
    showsTitle: field !== 'body' || spareRows >= 1,
    showsLink: field !== 'body' || spareRows >= 2,
    showsAll: !field || spareRows === ALL_ROWS,
    start: (started) => setFocus({ field: started, last: started }),
    stop: (stopped, cursor) =>
      setFocus((focus) => (focus.last === stopped ? { field: null, leftAt: cursor } : focus)),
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
