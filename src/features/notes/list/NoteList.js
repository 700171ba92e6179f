/** @jsxImportSource react */
import { useRef } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { usePreferences } from '../../../hooks/queries/settings';
import { useClock } from '../../../hooks/useClock';
import { FIRST_PAGE_SIZE } from '../../../services/notes/list';
import GroupLabel from './GroupLabel';
import { layOutNotes } from './layOutNotes';
import NoNotes from './NoNotes';
import NoteCard from './NoteCard';

const NO_NOTES = [];
// A card holds no state, so a search refills the cards on screen instead of building others.
const keyOf = ({ index }) => String(index);

/** The pages of the query `notes`, for the Notes tab and for the picker. */
export default function NoteList({
  notes,
  isFiltered,
  header,
  clearance,
  onCreate,
  onPress,
  onMenu,
}) {
  const { today } = useClock();
  const { weekStart } = usePreferences();
  const { fontScale } = useWindowDimensions();
  const headerHeight = useRef(0);
  const loaded = notes.isError ? NO_NOTES : (notes.data?.rows ?? NO_NOTES);

  function handleHeaderLayout({ nativeEvent }) {
    headerHeight.current = nativeEvent.layout.height;
  }

  return (
    <FlatList
      data={layOutNotes(loaded, { today, weekStart, fontScale })}
      keyExtractor={keyOf}
      getItemLayout={(rows, index) => ({
        ...rows[index],
        offset: headerHeight.current + rows[index].offset,
      })}
      renderItem={({ item: { note, label, length } }) =>
        note ? (
          <NoteCard note={note} height={length} onPress={onPress} onMenu={onMenu} />
        ) : (
          <GroupLabel text={label} height={length} />
        )
      }
      initialNumToRender={2 * FIRST_PAGE_SIZE}
      windowSize={7}
      onEndReached={() => notes.hasNextPage && notes.fetchNextPage({ cancelRefetch: false })}
      // The second page waits for a scroll, and later ones are read well ahead.
      onEndReachedThreshold={loaded.length > FIRST_PAGE_SIZE ? 2 : 0.2}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<View onLayout={handleHeaderLayout}>{header}</View>}
      ListEmptyComponent={
        <NoNotes
          notes={notes}
          isFiltered={isFiltered || notes.data?.isSearch}
          onCreate={onCreate}
        />
      }
      contentContainerStyle={{ paddingBottom: clearance }}
    />
  );
}
