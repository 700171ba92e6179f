/** @jsxImportSource react */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import Button from '../../../components/ui/Button';
import { t } from '../../../locales';
import { firstLines, lineStartsUpTo } from '../../../utils/noteLines';
import NoteLine from './NoteLine';

const FIRST_LINES = 100;
const LEAD_LINES = 50;
// A screen holds about this many characters or lines, and the rest is drawn after it shows.
const SCREEN_LENGTH = 1200;
const SCREEN_LINES = 16;
const SCROLL_STEP_MS = 60;
const MAX_SCROLL_STEPS = 20;
// The list may still hold a line's place from before the typing, until it has drawn that line again.
const SETTLING_STEPS = 4;

const keyOf = (_, index) => String(index);

// The list draws its way to a line, which far down would take seconds, so it then starts near it.
function startFor(body, offsetInView = 0) {
  const starts = lineStartsUpTo(body, offsetInView);
  return starts.length > FIRST_LINES ? starts.at(-LEAD_LINES) : 0;
}

/**
 * A body with boxes and links, under a `header` that scrolls with it. It reads only as far into a
 * long one as the user scrolls. A new `offsetInView` brings that place in the body on screen,
 * and `onShowStart` asks for it to be dropped.
 */
export default function NoteReader({
  body,
  header,
  offsetInView,
  style,
  onTick,
  onPressLine,
  onShowStart,
}) {
  const list = useRef(null);
  const stepsAtLine = useRef(0);
  const [count, setCount] = useState(FIRST_LINES);
  const from = startFor(body, offsetInView);
  const lines = firstLines(body, count, from);
  const onScreen = lines.slice(0, SCREEN_LINES).filter(({ start }) => start < from + SCREEN_LENGTH);

  const scrollToLine = useEffectEvent(() => {
    const index = lines.findLastIndex(({ start }) => start <= offsetInView);
    stepsAtLine.current += 1;
    if (index > 0) list.current.scrollToIndex({ index, viewPosition: 0.9, animated: false });
  });

  useEffect(() => {
    if (!offsetInView) return undefined;
    let steps = 0;
    stepsAtLine.current = 0;
    const timer = setInterval(() => {
      scrollToLine();
      steps += 1;
      if (stepsAtLine.current === SETTLING_STEPS || steps === MAX_SCROLL_STEPS)
        clearInterval(timer);
    }, SCROLL_STEP_MS);
    return () => clearInterval(timer);
  }, [offsetInView]);

  // The list knows the place only of a line that it has drawn, so it gets there by estimates.
  function handleLineNotDrawn({ index, averageItemLength }) {
    stepsAtLine.current = 0;
    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
  }

  return (
    <FlatList
      ref={list}
      data={lines}
      keyExtractor={keyOf}
      renderItem={({ item }) => <NoteLine line={item} onTick={onTick} onPress={onPressLine} />}
      ListHeaderComponent={
        <>
          {header}
          {from > 0 && <Button look="plain" label={t('notes.showStart')} onPress={onShowStart} />}
        </>
      }
      initialNumToRender={onScreen.length}
      windowSize={5}
      // Android would take the focus from a title that has scrolled out of view.
      removeClippedSubviews={false}
      onEndReached={() => lines.length === count && setCount(count * 2)}
      onScrollToIndexFailed={handleLineNotDrawn}
      keyboardShouldPersistTaps="handled"
      style={style}
    />
  );
}
