import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setLink } from '../../../hooks/queries/notes';
import { useColors } from '../../../hooks/useColors';
import { useOpen } from '../../../hooks/useOpen';
import { useNoteSession } from '../hooks/useNoteSession';
import LinkedEventRow from './LinkedEventRow';
import NoteBodyInput from './NoteBodyInput';
import NoteHeader from './NoteHeader';
import NoteToolbar from './NoteToolbar';
import PhotoStrip from './PhotoStrip';
import SaveFailedBanner from './SaveFailedBanner';
import WholeSeriesSwitch from './WholeSeriesSwitch';

/** `storedText` is read once. `context` is what lies around it: pin, category, link and photos. */
export default function NoteEditor({
  id,
  storedText,
  seed,
  context: { pinned, categoryId, link, photos },
}) {
  const { t } = useTranslation();
  const { muted } = useColors();
  const { bottom } = useSafeAreaInsets();
  const session = useNoteSession(id, storedText, seed);
  const [text] = useState(session.autosave.currentText);
  const open = useOpen();
  const body = useRef(null);
  const handleLink = (target) => session.withStored(() => setLink(id, target));
  // Stored first, so that the link follows if the event is moved from there.
  const handleOpenEvent = () => session.withStored(async () => open.event(link));

  return (
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      <View className="flex-1" style={{ paddingBottom: bottom }}>
        <NoteHeader session={session} pinned={pinned} />
        <SaveFailedBanner autosave={session.autosave} />
        <TextInput
          aria-label={t('notes.title')}
          placeholder={t('notes.title')}
          placeholderTextColor={muted}
          className="min-h-14 px-4 text-[20px] font-bold text-ink web:outline-none"
          defaultValue={text.title}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={(title) => session.autosave.change({ title })}
          onSubmitEditing={() => body.current.focus()}
        />
        <LinkedEventRow link={link} onOpen={handleOpenEvent} onChange={handleLink} />
        {link?.isSeries && (
          <WholeSeriesSwitch key={link.eventId} link={link} onChange={handleLink} />
        )}
        <NoteBodyInput
          ref={body}
          initialText={text.body}
          autoFocus={Boolean(seed)}
          onChange={(next) => session.autosave.change({ body: next })}
        />
        <PhotoStrip photos={photos} />
        <NoteToolbar
          session={session}
          categoryId={categoryId}
          photoCount={photos.length}
          body={body}
        />
      </View>
    </KeyboardAvoidingView>
  );
}
