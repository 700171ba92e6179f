import { View } from 'react-native';
import Page from '../components/ui/Page';
import PageTitle from '../components/ui/PageTitle';
import SearchField from '../components/ui/SearchField';
import { useMenu } from '../components/ui/useMenu';
import ActionsButton from '../features/notes/actions/ActionsButton';
import CategoryFilter from '../features/notes/list/CategoryFilter';
import NoteList from '../features/notes/list/NoteList';
import TodayCard from '../features/notes/list/TodayCard';
import { confirmNoteDelete } from '../features/notes/flows/confirmNoteDelete';
import { shareNote } from '../features/sharing/flows/shareNote';
import { useToday } from '../hooks/queries/actions';
import { attempt } from '../hooks/queries/client';
import { useLabels } from '../hooks/queries/labels';
import { useNoteSearch } from '../hooks/queries/noteList';
import { removeNote, setPinned } from '../hooks/queries/notes';
import { useTabBarClearance } from '../hooks/useLayout';
import { useOpen } from '../hooks/useOpen';
import { t } from '../locales';
import { useNoteFilterStore } from '../store/noteFilterStore';

export default function NotesTabScreen() {
  const open = useOpen();
  const clearance = useTabBarClearance();
  const showMenu = useMenu();
  const { categoryId } = useNoteFilterStore();
  const [notes, search] = useNoteSearch(categoryId);
  const categories = useLabels('note');
  const schedule = useToday();
  // Drawn as one, so that the Today card never pushes a note from under a finger.
  const isRead = [notes, categories, schedule].every(({ data, isFetched }) => data || isFetched);

  const handleMenu = ({ id, heading, pinned }) =>
    showMenu(heading || t('notes.untitled'), [
      {
        label: t(pinned ? 'notes.unpin' : 'notes.pin'),
        onPress: () => attempt(setPinned(id, !pinned)),
      },
      { label: t('sharing.share'), onPress: () => shareNote(id) },
      {
        label: t('common.delete'),
        isDestructive: true,
        onPress: async () => (await confirmNoteDelete()) && attempt(removeNote(id)),
      },
    ]);

  return (
    <Page>
      <View className="flex-row items-center justify-between">
        <PageTitle>{t('common.tabs.Notes')}</PageTitle>
        <ActionsButton count={schedule.data?.count} onPress={open.actions} />
      </View>
      {isRead && (
        <NoteList
          notes={notes}
          isFiltered={Boolean(categoryId)}
          clearance={clearance}
          header={
            <View>
              {/* A full day would push the matches under the keyboard. */}
              {!notes.data?.isSearch && <TodayCard schedule={schedule} />}
              {categories.data?.length > 0 && <CategoryFilter categories={categories.data} />}
              <View className="px-4 pb-1 pt-3">
                <SearchField label={t('notes.search')} onSearch={search} />
              </View>
            </View>
          }
          onCreate={() => open.newNote()}
          onPress={({ id }) => open.note({ id })}
          onMenu={handleMenu}
        />
      )}
    </Page>
  );
}
