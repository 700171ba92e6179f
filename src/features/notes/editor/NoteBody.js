/** @jsxImportSource react */
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { acceptPress } from '../../../components/ui/pressGuard';
import { hasMarks, withTick } from '../../../utils/noteLines';
import { splitAtLinks } from '../../../utils/splitAtLinks';
import NoteBodyInput from './NoteBodyInput';
import NoteReader from '../reader/NoteReader';

// An input lays out all of its text at once, so it gets a longer one only when typing starts.
const LONG_LENGTH = 10_000;

/** Text with nothing to tick or open stays in the input, where a tap reaches the very letter. */
function modeAtRest(body, isHeaderTall) {
  if (body.length > LONG_LENGTH) return 'readingLong';
  const isPlain = !hasMarks(body) && !splitAtLinks(body).some(({ href }) => href);
  return isPlain && !isHeaderTall ? 'input' : 'reading';
}

/**
 * The page: `header`, then the text, to read or to type in. `ref` is that of the NoteBodyInput,
 * which under the reader is the blank rest of the page.
 */
export default function NoteBody({ ref, draft, typing, header, isHeaderTall }) {
  const isTyping = typing.field === 'body';
  const mode = useStore(draft, ({ body }) => (isTyping ? 'input' : modeAtRest(body, isHeaderTall)));
  const isReading = mode !== 'input';
  const bodyToRead = useStore(draft, ({ body }) => (isReading ? body : ''));

  function handleTick(action) {
    const ticked = withTick(draft.getState().body, action, !action.isDone);
    if (ticked) draft.edit({ body: ticked });
  }

  return (
    <View style={styles.page}>
      <NoteReader
        body={bodyToRead}
        header={header}
        offsetInView={typing.leftAt}
        style={isReading ? styles.reader : styles.headerAlone}
        onTick={handleTick}
        onShowStart={typing.finishAtTop}
        onPressAt={(place) => ref.current.typeAt(place)}
      />
      <Pressable
        accessible={false}
        tabIndex={-1}
        pointerEvents={isReading ? 'box-only' : 'auto'}
        style={styles.rest}
        onPress={(event) => isReading && acceptPress(event) && ref.current.typeAt()}
      >
        <NoteBodyInput
          ref={ref}
          draft={draft}
          mode={mode}
          isTyping={isTyping}
          onStart={() => typing.start('body')}
          onStop={(cursor) => typing.stop('body', cursor)}
        />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  reader: { flexGrow: 0 },
  headerAlone: { flexGrow: 0, maxHeight: '60%' },
  rest: { flexGrow: 1, flexBasis: 0, minHeight: 24 },
});
