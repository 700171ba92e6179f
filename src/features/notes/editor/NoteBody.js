/** @jsxImportSource react */
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { acceptPress } from '../../../components/ui/pressGuard';
import { hasMarks, withDue, withTick } from '../../../utils/noteLines';
import { splitAtLinks } from '../../../utils/splitAtLinks';
import DueDaySheet from '../actions/DueDaySheet';
import NoteReader from '../reader/NoteReader';
import NoteBodyInput from './NoteBodyInput';

// An input lays out all of its text at once, so it gets a longer one only when typing starts.
const LONG_LENGTH = 10_000;

/** Text with nothing to draw or open stays in the input, where a tap reaches the very letter. */
function modeAtRest(body, isHeaderTall) {
  if (body.length > LONG_LENGTH) return 'readingLong';
  const isPlain = !hasMarks(body) && !splitAtLinks(body).some(({ href }) => href);
  return isPlain && !isHeaderTall ? 'input' : 'reading';
}

/**
 * The page: `header`, then the text, to read or to type in. Under the reader, the input is the blank
 * rest of the page. `onTypeAt(offset)` asks to type at that place in the body, or at its end.
 */
export default function NoteBody({ draft, eventId, typing, header, isHeaderTall, onTypeAt }) {
  const isTyping = typing.field === 'body';
  const body = useStore(draft, (state) => (isTyping ? '' : state.body));
  const mode = isTyping ? 'input' : modeAtRest(body, isHeaderTall);
  const isReading = mode !== 'input';
  // The action whose day is being chosen.
  const [dating, setDating] = useState(null);

  function changeAction(change, action, value) {
    const changed = change(draft.getState().body, action, value);
    if (changed) draft.edit({ body: changed });
  }

  return (
    <View style={styles.page}>
      <NoteReader
        body={isReading ? body : ''}
        header={header}
        offsetInView={typing.offsetInView}
        style={isReading ? styles.reader : styles.headerAlone}
        onTick={(action) => changeAction(withTick, action, !action.isDone)}
        onShowStart={typing.finishAtTop}
        onDue={setDating}
        onPressAt={onTypeAt}
      />
      <Pressable
        accessible={false}
        tabIndex={-1}
        pointerEvents={isReading ? 'box-only' : 'auto'}
        style={styles.rest}
        onPress={(event) => isReading && acceptPress(event) && onTypeAt()}
      >
        <NoteBodyInput
          draft={draft}
          mode={mode}
          isTyping={isTyping}
          onStart={() => typing.start('body')}
          onStop={(cursor) => typing.stop('body', cursor)}
          onTypeAtEnd={() => onTypeAt()}
        />
      </Pressable>
      {dating && (
        <DueDaySheet
          action={dating}
          eventId={eventId}
          onPick={(day) => changeAction(withDue, dating, day)}
          onClose={() => setDating(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  reader: { flexGrow: 0 },
  headerAlone: { flexGrow: 0, maxHeight: '60%' },
  rest: { flexGrow: 1, flexBasis: 0, minHeight: 24 },
});
