import { useState } from 'react';
import { FlatList } from 'react-native';
import { firstLines } from '../../../utils/noteLines';
import NoteLine from './NoteLine';

const FIRST_LINES = 100;
// A screen holds about this many characters or lines, and the rest is drawn after it shows.
const SCREEN_LENGTH = 1200;
const SCREEN_LINES = 18;

const keyOf = (_, index) => String(index);

/** A body with boxes and links. It reads only as far into a long one as the user scrolls. */
export default function NoteReader({ body, onTick, onPressLine }) {
  const [count, setCount] = useState(FIRST_LINES);
  const lines = firstLines(body, count);
  const onScreen = lines.slice(0, SCREEN_LINES).filter(({ start }) => start < SCREEN_LENGTH);
  return (
    <FlatList
      data={lines}
      keyExtractor={keyOf}
      renderItem={({ item }) => <NoteLine line={item} onTick={onTick} onPress={onPressLine} />}
      initialNumToRender={onScreen.length}
      windowSize={5}
      onEndReached={() => lines.length === count && setCount(count * 2)}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8 }}
    />
  );
}
