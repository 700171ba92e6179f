import { useTranslation } from 'react-i18next';
import Page from '../components/ui/Page';
import Unavailable from '../components/ui/Unavailable';
import NoteEditor from '../features/notes/editor/NoteEditor';
import { useNoteContext, useNoteText } from '../hooks/queries/notes';
import { isDay } from '../utils/days';

function Missing({ query }) {
  const { t } = useTranslation();
  return <Unavailable title={t('notes.note')} query={query} goneMessage={t('notes.gone')} />;
}

const isMissing = ({ data, isPending }) => !data && !isPending;

// Apart, so that the text is read afresh when Undo brings a deleted note back.
function NoteWithText({ id, seed, screenKey, context, at }) {
  const text = useNoteText(id, seed, screenKey);
  if (isMissing(text)) return <Missing query={text} />;
  if (!text.data || !context) return null;
  return (
    <NoteEditor
      id={id}
      storedText={text.data}
      seed={text.data.isStored ? null : seed}
      context={context}
      at={at}
    />
  );
}

export default function NoteScreen({ route: { key, params } }) {
  const { id, fresh, eventId, day, categoryId, at } = params;
  const seed = fresh ? { eventId, day: isDay(day) ? day : undefined, categoryId } : null;
  const context = useNoteContext(id, seed);
  return (
    <Page className="bg-card">
      {isMissing(context) ? (
        <Missing query={context} />
      ) : (
        <NoteWithText
          id={id}
          seed={seed}
          screenKey={key}
          context={context.data}
          at={Number(at) || undefined}
        />
      )}
    </Page>
  );
}
