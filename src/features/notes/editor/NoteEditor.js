import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useOpenActions } from '../../../hooks/queries/actions';
import { attempt } from '../../../hooks/queries/client';
import { setLink } from '../../../hooks/queries/notes';
import { useOpen } from '../../../hooks/useOpen';
import { meetingDateOf } from '../../../services/notes/load';
import OpenActions from '../actions/OpenActions';
import LinkedEventRow from '../meeting/LinkedEventRow';
import PhotoStrip from '../photos/PhotoStrip';
import NoteToolbar from '../toolbar/NoteToolbar';
import NoteBody from './NoteBody';
import NoteHeader from './NoteHeader';
import NoteTitleInput from './NoteTitleInput';
import SaveFailedBanner from './SaveFailedBanner';
import { useNoteSession } from './useNoteSession';
import { useTyping } from './useTyping';

const FEW_ACTIONS = 3;

/** `note` comes from `loadNote`. `at` is the place in its body to show first. */
export default function NoteEditor({ note, at }) {
  const { session, createdAt, link, photos } = note;
  const { id, draft } = session;
  const { bottom } = useSafeAreaInsets();
  const typing = useTyping(session.seed ? 'body' : null, at);
  const error = useStore(draft, (state) => state.error?.message);
  const open = useOpen();
  const target = meetingDateOf(link);
  const earlier = useOpenActions(target, FEW_ACTIONS);
  const openCount = earlier.data?.count ?? 0;
  // Actions that came in above the text would push the line at `at` out of view.
  const showsBody = !at || !earlier.isLoading;

  useNoteSession(session);
  useEffect(() => {
    if (at) draft.placeCursor(at);
  }, [draft, at]);

  function typeAt(offset) {
    draft.placeCursor(offset);
    typing.start('body');
  }

  function handleOpenEvent() {
    typing.finishAtTop();
    // Stored first, so that the link follows if the event is moved from there.
    attempt(session.withStored(() => open.event(link)));
  }

  const header = (
    <>
      {typing.showsTitle && (
        <NoteTitleInput
          draft={draft}
          isTyping={typing.field === 'title'}
          isOneLine={typing.field === 'body' && !typing.showsAll}
          onFocus={() => typing.start('title')}
          onBlur={() => typing.stop('title')}
          onSubmitEditing={() => typeAt()}
        />
      )}
      {typing.showsLink && (
        <LinkedEventRow
          link={link}
          writtenAt={createdAt}
          onOpen={handleOpenEvent}
          onStartPicking={typing.finishAtTop}
          onChange={(picked) => attempt(session.withStored(() => setLink(id, picked)))}
        />
      )}
      {/* Hidden and not removed, so that a tick can still be taken back after typing. */}
      {target && (
        <View style={!typing.showsAll && { display: 'none' }}>
          <OpenActions
            key={`${target.eventId} ${target.day}`}
            target={target}
            firstCount={FEW_ACTIONS}
            className="mt-2"
          />
        </View>
      )}
    </>
  );

  return (
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <View style={{ flex: 1, marginBottom: bottom }} onLayout={typing.onLayout}>
        <NoteHeader note={note} typing={typing} />
        {error && <SaveFailedBanner message={error} onRetry={() => session.save()} />}
        {showsBody ? (
          <NoteBody
            draft={draft}
            eventId={link?.eventId}
            typing={typing}
            header={header}
            isHeaderTall={openCount > 0}
            onTypeAt={typeAt}
          />
        ) : (
          <View style={{ flex: 1 }} />
        )}
        {typing.showsAll && photos.length > 0 && <PhotoStrip photos={photos} />}
        <NoteToolbar
          note={note}
          typing={typing}
          hiddenActionCount={typing.showsAll ? 0 : openCount}
        />
      </View>
    </KeyboardAvoidingView>
  );
}
