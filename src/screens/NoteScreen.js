import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../components/ui/Page';
import Unavailable from '../components/ui/Unavailable';
import NoteEditor from '../features/notes/ui/NoteEditor';
import { useNoteContext, useNoteText } from '../hooks/queries/notes';
import { isDay } from '../utils/days';

const BLANK = { title: '', body: '' };

export default function NoteScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { id, fresh, eventId, day, categoryId } = params;
  // Kept from the first visit: coming back to this screen replaces its params.
  const [seed] = useState(
    fresh ? { eventId, day: isDay(day) ? day : undefined, categoryId } : null,
  );
  const stored = useNoteText(id);
  const context = useNoteContext(id, seed);
  const text = stored.data ?? (stored.isSuccess && seed ? BLANK : null);

  return (
    <Page className="bg-card">
      {text && context.data ? (
        <NoteEditor
          id={id}
          storedText={text}
          seed={stored.data ? null : seed}
          context={context.data}
        />
      ) : (
        <Unavailable
          title={t('notes.note')}
          query={text ? context : stored}
          goneMessage={t('notes.gone')}
        />
      )}
    </Page>
  );
}
