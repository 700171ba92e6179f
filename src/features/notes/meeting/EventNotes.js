import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import ReadError from '../../../components/ui/ReadError';
import Txt from '../../../components/ui/Txt';
import { attempt } from '../../../hooks/queries/client';
import { useEventNotes } from '../../../hooks/queries/notes';
import { useOpen } from '../../../hooks/useOpen';
import { occurrenceKey, targetOf } from '../../../services/occurrences/find';
import { isSeries } from '../../../services/occurrences/series';
import { linkExistingNote } from './linkExistingNote';
import LinkedNoteGroup from './LinkedNoteGroup';
import NotePickerSheet from './NotePickerSheet';
import OpenActions from '../actions/OpenActions';

// A daily meeting gathers hundreds of notes.
const FIRST_COUNT = 5;
const MORE_COUNT = 30;

function DateNotes({ occurrence }) {
  const { t } = useTranslation();
  const open = useOpen();
  const target = targetOf(occurrence);
  const [otherCount, setOtherCount] = useState(FIRST_COUNT);
  // One more than is shown tells whether there are more.
  const notes = useEventNotes(target, otherCount + 1);
  const repeats = isSeries(occurrence.event) || occurrence.event.meetingId !== null;
  const [isPicking, setIsPicking] = useState(false);

  const handlePick = (noteId, isWholeSeries) =>
    attempt(linkExistingNote(noteId, isWholeSeries ? { eventId: target.eventId } : target));

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5 px-4 pt-4">
        <Button
          icon="add"
          label={t('notes.link.new')}
          className="grow"
          onPress={() => open.newNote(target)}
        />
        <Button
          look="tinted"
          icon="link"
          label={t('notes.link.existing')}
          className="grow"
          onPress={() => setIsPicking(true)}
        />
      </View>
      {repeats && <OpenActions target={target} firstCount={FIRST_COUNT} className="mt-4" />}
      {notes.isError && <ReadError query={notes} />}
      {notes.data && (
        <>
          <LinkedNoteGroup
            label={t(repeats ? 'notes.groups.own' : 'notes.groups.all')}
            notes={notes.data.own}
          />
          <LinkedNoteGroup label={t('notes.groups.series')} notes={notes.data.series} />
          <LinkedNoteGroup
            label={t('notes.groups.others')}
            notes={notes.data.others.slice(0, otherCount)}
            showsDates
          />
          {notes.data.others.length > otherCount && (
            <Button
              look="plain"
              label={t('notes.groups.more')}
              onPress={() => setOtherCount(otherCount + MORE_COUNT)}
            />
          )}
          {Object.values(notes.data).every((group) => group.length === 0) && (
            <Txt className="px-4 py-6 text-center text-sm text-muted">{t('notes.groups.none')}</Txt>
          )}
        </>
      )}
      {isPicking && (
        <NotePickerSheet
          offersSeries={repeats}
          onPick={handlePick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** Each date starts afresh, so none shows the notes of the one before while it loads. */
export default function EventNotes({ occurrence }) {
  return <DateNotes key={occurrenceKey(occurrence)} occurrence={occurrence} />;
}
