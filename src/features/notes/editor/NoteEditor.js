import { useDeferredValue, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setLink, useOpenActions } from '../../../hooks/queries/notes';
import { useOpen } from '../../../hooks/useOpen';
import { useNoteSession } from './useNoteSession';
import { useTyping } from './useTyping';
import LinkedEventRow from '../meeting/LinkedEventRow';
import NoteBody from './NoteBody';
import NoteHeader from './NoteHeader';
import NoteTitleInput from './NoteTitleInput';
import NoteToolbar from './NoteToolbar';
import OpenActions from '../actions/OpenActions';
import PhotoStrip from '../photos/PhotoStrip';
import SaveFailedBanner from './SaveFailedBanner';

const FEW_ACTIONS = 3;
const TOOLBAR_HEIGHT = 45;

/** `storedText` is read once. `context` is what lies around it: pin, category, link and photos. */
export default function NoteEditor({ id, storedText, seed, context, at }) {
  const { pinned, categoryId, createdAt, link, photos } = context;
  const { bottom } = useSafeAreaInsets();
  const session = useNoteSession(id, storedText, seed);
  const typing = useTyping(seed ? 'body' : null, at);
  const open = useOpen();
  const body = useRef(null);
  // The toolbar is a third of the screen's components, so the text does not wait for it.
  const isTextDrawn = useDeferredValue(true, false);
  const target =
    link?.isSeries && !link.isWholeSeries ? { eventId: link.eventId, day: link.day } : null;
  const openCount = useOpenActions(target, FEW_ACTIONS).data?.count ?? 0;

  function handleOpenEvent() {
    typing.finishAtTop();
    // Stored first, so that the link follows if the event is moved from there.
    session.withStored(async () => open.event(link));
  }

  const header = (
    <View>
      {typing.showsTitle && (
        <NoteTitleInput
          draft={session.draft}
          isOneLine={typing.field === 'body' && !typing.showsAll}
          onFocus={() => typing.start('title')}
          onBlur={() => typing.stop('title')}
          onSubmit={() => body.current.typeAt()}
        />
      )}
      {typing.showsLink && (
        <LinkedEventRow
          link={link}
          writtenAt={createdAt}
          onOpen={handleOpenEvent}
          onStartPicking={typing.finishAtTop}
          onChange={(picked) => session.withStored(() => setLink(id, picked))}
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
    </View>
  );

  return (
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <View style={{ flex: 1, marginBottom: bottom }} onLayout={typing.onLayout}>
        <NoteHeader session={session} pinned={pinned} typing={typing} />
        <SaveFailedBanner autosave={session.autosave} />
        <NoteBody
          ref={body}
          draft={session.draft}
          typing={typing}
          header={header}
          isHeaderTall={openCount > 0}
        />
        {typing.showsAll && photos.length > 0 && <PhotoStrip photos={photos} />}
        {isTextDrawn ? (
          <NoteToolbar
            session={session}
            categoryId={categoryId}
            photoCount={photos.length}
            hiddenActionCount={typing.showsAll ? 0 : openCount}
            typing={typing}
            body={body}
          />
        ) : (
          <View style={{ height: TOOLBAR_HEIGHT }} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
