import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setLink } from '../../../hooks/queries/notes';
import { useOpen } from '../../../hooks/useOpen';
import { useNoteSession } from '../hooks/useNoteSession';
import { useTyping } from '../hooks/useTyping';
import LinkedEventRow from './LinkedEventRow';
import NoteBody from './NoteBody';
import NoteHeader from './NoteHeader';
import NoteTitleInput from './NoteTitleInput';
import NoteToolbar from './NoteToolbar';
import OpenActions from './OpenActions';
import PhotoStrip from './PhotoStrip';
import SaveFailedBanner from './SaveFailedBanner';

const FEW_ACTIONS = 3;

/** `storedText` is read once. `context` is what lies around it: pin, category, link and photos. */
export default function NoteEditor({ id, storedText, seed, context }) {
  const { pinned, categoryId, createdAt, link, photos } = context;
  const { bottom } = useSafeAreaInsets();
  const session = useNoteSession(id, storedText, seed);
  const typing = useTyping(seed ? 'body' : null);
  const open = useOpen();
  const body = useRef(null);

  return (
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      <View className="flex-1" style={{ marginBottom: bottom }} onLayout={typing.onLayout}>
        <NoteHeader session={session} pinned={pinned} typing={typing} />
        <SaveFailedBanner autosave={session.autosave} />
        <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0, maxHeight: '48%' }}>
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
              // Stored first, so that the link follows if the event is moved from there.
              onOpen={() => session.withStored(async () => open.event(link))}
              onChange={(target) => session.withStored(() => setLink(id, target))}
            />
          )}
          {typing.showsAll && link?.isSeries && !link.isWholeSeries && (
            <OpenActions
              key={`${link.eventId} ${link.day}`}
              eventId={link.eventId}
              day={link.day}
              firstCount={FEW_ACTIONS}
              className="mt-2"
            />
          )}
        </ScrollView>
        <NoteBody
          ref={body}
          draft={session.draft}
          isTyping={typing.field === 'body'}
          onStart={() => typing.start('body')}
          onStop={() => typing.stop('body')}
        />
        {typing.showsAll && photos.length > 0 && <PhotoStrip photos={photos} />}
        <NoteToolbar
          session={session}
          categoryId={categoryId}
          photoCount={photos.length}
          isTyping={typing.field !== null}
          body={body}
        />
      </View>
    </KeyboardAvoidingView>
  );
}
