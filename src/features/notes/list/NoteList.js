import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/ui/EmptyState';
import ReadError from '../../../components/ui/ReadError';
import { useLabels } from '../../../hooks/queries/labels';
import { useNotePages } from '../../../hooks/queries/notes';
import NoteCard from './NoteCard';

const NO_NOTES = [];
// A pinned or edited note moves to the top, and must not arrive above the visible rows.
const FROM_THE_TOP = { disabled: true };
const keyOf = (note) => note.id;

/**
 * FlashList sizes new rows by a running average of their type. Rows of a hidden screen measure 0,
 * and rounding then takes that average below 0, at which an empty list never draws a row again.
 * So each refill is a new type, with a new average.
 */
function useFreshRowType(isEmpty) {
  const [fill, setFill] = useState({ isEmpty, number: 0 });
  if (fill.isEmpty !== isEmpty) setFill({ isEmpty, number: fill.number + 1 });
  return fill.number;
}

/** The paged, searchable list, for the Notes tab and for the picker. */
export default function NoteList({
  query,
  categoryId,
  header,
  clearance,
  onCreate,
  onPress,
  onMenu,
}) {
  const { t } = useTranslation();
  const notes = useNotePages({ query, categoryId });
  const categories = useLabels('note').data;
  const rows = notes.isError ? NO_NOTES : (notes.data ?? NO_NOTES);
  const rowType = useFreshRowType(rows.length === 0);

  function renderEmpty() {
    if (notes.isError) return <ReadError query={notes} />;
    if (!notes.data || notes.isPlaceholderData) return null;
    if (query.trim() || categoryId)
      return <EmptyState icon="search-outline" message={t('notes.noMatches')} />;
    return (
      <EmptyState
        icon="document-text-outline"
        message={t('notes.empty')}
        action={onCreate && t('notes.create')}
        onAction={onCreate}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      getItemType={() => rowType}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <NoteCard
          note={item}
          color={categories?.find(({ id }) => id === item.categoryId)?.color}
          onPress={onPress}
          onMenu={onMenu}
        />
      )}
      onEndReached={() => notes.hasNextPage && !notes.isFetching && notes.fetchNextPage()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmpty()}
      contentContainerStyle={{ paddingBottom: clearance }}
    />
  );
}
