import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { acceptPress } from '../../../components/ui/pressGuard';
import { hasBoxes, withTick } from '../../../utils/noteLines';
import { splitAtLinks } from '../../../utils/splitAtLinks';
import NoteBodyInput from './NoteBodyInput';
import NoteReader from './NoteReader';

// An input lays out all of its text at once, so it gets a longer one only when typing starts.
const LONG_LENGTH = 10_000;

/** Text with nothing to tick or open looks the same in the input, which is then all there is. */
function modeAtRest(body) {
  if (body.length > LONG_LENGTH) return 'readingLong';
  return hasBoxes(body) || splitAtLinks(body).some(({ href }) => href) ? 'reading' : 'input';
}

function DraftReader({ draft, onPressLine }) {
  const body = useStore(draft, (text) => text.body);
  function handleTick(line) {
    const ticked = withTick(draft.getState().body, line, !line.box.isDone);
    if (ticked) draft.edit({ body: ticked });
  }
  return <NoteReader body={body} onTick={handleTick} onPressLine={onPressLine} />;
}

/** `ref` is that of the NoteBodyInput. Under the reader, the input is the blank rest of the page. */
export default function NoteBody({ ref, draft, isTyping, onStart, onStop }) {
  const mode = useStore(draft, ({ body }) => (isTyping ? 'input' : modeAtRest(body)));
  const isReading = mode !== 'input';
  return (
    <View className="flex-1">
      {isReading && (
        <DraftReader draft={draft} onPressLine={({ end }) => ref.current.typeAt(end)} />
      )}
      <Pressable
        accessible={false}
        tabIndex={-1}
        pointerEvents={isReading ? 'box-only' : 'auto'}
        className="min-h-6 grow basis-0"
        onPress={(event) => isReading && acceptPress(event) && ref.current.typeAt()}
      >
        <NoteBodyInput
          ref={ref}
          draft={draft}
          mode={mode}
          isTyping={isTyping}
          onStart={onStart}
          onStop={onStop}
        />
      </Pressable>
    </View>
  );
}
