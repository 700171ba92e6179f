/** @jsxImportSource react */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../../../components/ui/Button';
import { t } from '../../../locales';
import { shownLines } from '../../../utils/noteLines';
import { BLOCK_LIST, blocksOf } from './blocks';
import LineBlock from './LineBlock';

const FIRST_BLOCKS = 4;
// Drawing all the way down to a far line would take seconds, so the text then starts near it.
const MAX_BLOCKS_ABOVE = 4;
const LEAD_BLOCKS = 2;
// The list learns a line's place only after it has drawn it, and the keyboard is still closing.
const SCROLL_STEP_MS = 60;
const SETTLING_STEPS = 4;
const MAX_SCROLL_STEPS = 20;

const keyOf = (_, index) => String(index);

/** The blocks that lead up to the line at `place`, and `count` from there on. */
function readBlocks(body, place, count) {
  const above = [];
  const rest = [];
  for (const block of blocksOf(shownLines(body), place || Infinity)) {
    (block.rows.at(-1).to < place ? above : rest).push(block);
    if (rest.length === count) break;
  }
  const isFolded = above.length > MAX_BLOCKS_ABOVE;
  const lead = isFolded ? above.slice(-LEAD_BLOCKS) : above;
  return { blocks: [...lead, ...rest], index: lead.length, isFolded };
}

/**
 * A body as it is read, under a `header` that scrolls with it. It reads only as far into a long one
 * as the user scrolls. A new `offsetInView` brings that place in the body on screen, and
 * `onShowStart` asks for it to be dropped. The other handlers are those of a `NoteLine`.
 */
export default function NoteReader({
  body,
  header,
  offsetInView,
  style,
  onTick,
  onDue,
  onPressAt,
  onShowStart,
}) {
  const list = useRef(null);
  const stepsAtLine = useRef(0);
  const [count, setCount] = useState(FIRST_BLOCKS);
  const { blocks, index, isFolded } = readBlocks(body, offsetInView ?? 0, count);

  const scrollToLine = useEffectEvent(() => {
    stepsAtLine.current += 1;
    if (index === 0) return;
    // Typing often ends after the last line that is drawn.
    const aim = blocks[index]
      ? { index, viewPosition: 0.9 }
      : { index: index - 1, viewPosition: 1 };
    list.current.scrollToIndex({ ...aim, animated: false });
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

  return (
    <FlatList
      {...BLOCK_LIST}
      ref={list}
      data={blocks}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <LineBlock rows={item.rows} onTick={onTick} onDue={onDue} onPressAt={onPressAt} />
      )}
      ListHeaderComponent={
        <>
          {header}
          {isFolded && <Button look="plain" label={t('minutes.showStart')} onPress={onShowStart} />}
        </>
      }
      ListHeaderComponentStyle={blocks.length > 0 && styles.aboveText}
      initialNumToRender={index + 1}
      // Android would take the focus from a title that has scrolled out of view.
      removeClippedSubviews={false}
      onEndReached={() => blocks.length === index + count && setCount(count * 2)}
      onScrollToIndexFailed={() => (stepsAtLine.current = 0)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ aboveText: { paddingBottom: 8 } });
