import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import ReadError from '../../../components/ui/ReadError';
import Txt from '../../../components/ui/Txt';
import { attempt } from '../../../hooks/queries/client';
import { useEventNotes } from '../../../hooks/queries/minutes';
import { t } from '../../../locales';
import { occurrenceKey, targetOf } from '../../../services/occurrences/find';
import { isSeries } from '../../../services/occurrences/series';
import { linkExistingNote } from './linkExistingNote';
import LinkedNoteGroup from './LinkedNoteGroup';
import NoteButtons from './NoteButtons';
import NotePickerSheet from './NotePickerSheet';
import OpenActions from '../actions/OpenActions';

// A daily meeting gathers hundreds of notes.
const FIRST_COUNT = 5;
const MORE_COUNT = 30;

function DateNotes({ occurrence }) {
  const target = targetOf(occurrence);
  const [otherCount, setOtherCount] = useState(FIRST_COUNT);
  // One more than is shown tells whether there are more.
  const notes = useEventNotes(occurrence, otherCount + 1);
  const hasNotes = Object.values(notes.data ?? {}).some((group) => group.length > 0);
  const repeats = isSeries(occurrence.event) || occurrence.event.meetingId !== null;
  const [isPicking, setIsPicking] = useState(false);

  const handlePick = (noteId, isWholeSeries) =>
    attempt(linkExistingNote(noteId, isWholeSeries ? { eventId: target.eventId } : target));

  return (
    <>
      {/* They wait for the notes, so that none moves from under a finger. */}
      {!notes.isPending && (
        <NoteButtons
          target={target}
          ownNoteId={notes.data?.own[0]?.id}
          hasMinutes={hasNotes}
          onLink={() => setIsPicking(true)}
        />
      )}
      {repeats && <OpenActions target={target} firstCount={FIRST_COUNT} className="mt-4" />}
      {notes.isError && <ReadError query={notes} />}
      {notes.data && (
        <>
          <LinkedNoteGroup
            label={t(repeats ? 'minutes.groups.own' : 'minutes.groups.all')}
            notes={notes.data.own}
          />
          <LinkedNoteGroup label={t('minutes.groups.series')} notes={notes.data.series} />
          <LinkedNoteGroup
            label={t('minutes.groups.others')}
            notes={notes.data.others.slice(0, otherCount)}
            showsDates
          />
          {notes.data.others.length > otherCount && (
            <Button
              look="plain"
              label={t('minutes.groups.more')}
              onPress={() => setOtherCount(otherCount + MORE_COUNT)}
            />
          )}
          {!hasNotes && (
            <View className="gap-1 px-8 py-6">
              <Txt className="text-center text-sm font-semibold text-muted">
                {t('minutes.groups.none')}
              </Txt>
              <Txt className="text-center text-sm text-muted">
                {t(repeats ? 'minutes.groups.seriesHint' : 'minutes.groups.hint')}
              </Txt>
            </View>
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
