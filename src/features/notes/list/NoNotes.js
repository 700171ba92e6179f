import EmptyState from '../../../components/ui/EmptyState';
import ReadError from '../../../components/ui/ReadError';
import { t } from '../../../locales';

/** Why the query `notes` lists nothing. */
export default function NoNotes({ notes, isFiltered, onCreate }) {
  if (notes.isError) return <ReadError query={notes} />;
  if (!notes.data || notes.isPlaceholderData) return null;
  if (isFiltered) return <EmptyState icon="search-outline" message={t('noteList.noMatches')} />;
  return (
    <EmptyState
      icon="document-text-outline"
      message={t('noteList.empty')}
      detail={onCreate && t('noteList.emptyHint')}
      action={onCreate && t('noteList.create')}
      onAction={onCreate}
    />
  );
}
