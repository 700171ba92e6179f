import { useTranslation } from 'react-i18next';
import Page from '../components/ui/Page';
import Unavailable from '../components/ui/Unavailable';
import NoteEditor from '../features/notes/editor/NoteEditor';
import { useNote } from '../hooks/queries/notes';
import { isDay } from '../utils/days';

export default function NoteScreen({ route }) {
  const { t } = useTranslation();
  const { id, fresh, eventId, day, categoryId, at } = route.params;
  const seed = fresh ? { eventId, day: isDay(day) ? day : undefined, categoryId } : null;
  const note = useNote(id, seed);
  return (
    <Page className="bg-card">
      {note.data && <NoteEditor note={note.data} at={at > 0 ? Math.floor(at) : undefined} />}
      {!note.data && !note.isPending && (
        <Unavailable title={t('notes.note')} query={note} goneMessage={t('notes.gone')} />
      )}
    </Page>
  );
}
