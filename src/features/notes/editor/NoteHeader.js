/** @jsxImportSource react */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Header from '../../../components/ui/Header';
import IconButton from '../../../components/ui/IconButton';
import { useMenu } from '../../../components/ui/useMenu';
import { attempt } from '../../../hooks/queries/client';
import { removeNote, setPinned } from '../../../hooks/queries/notes';
import { destinationsOf } from '../../../hooks/useOpen';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { t } from '../../../locales';
import { exportNotePdf, shareNote } from '../../sharing';
import { confirmNoteDelete } from '../flows/confirmNoteDelete';
import { keepFocus } from './keepFocus';
import VersionsSheet from './VersionsSheet';

export default function NoteHeader({ note: { session, pinned, link }, typing }) {
  const { id } = session;
  const navigation = useNavigation();
  const showMenu = useMenu();
  const [showsVersions, setShowsVersions] = useState(false);

  const withStored = (action) => attempt(session.withStored(action));

  async function handleDelete() {
    if (!(await confirmNoteDelete())) return;
    // Undo brings back what is stored.
    await session.save();
    await removeNote(id);
    session.discard();
    navigation.goBack();
  }

  const handleShare = useSingleFlight(() => {
    typing.finish();
    return withStored(() => shareNote(id));
  });

  async function handleVersions() {
    // The text from before this visit becomes a version only with the first save.
    await session.save();
    setShowsVersions(true);
  }

  function handleMenu() {
    typing.finish();
    const allMinutes = {
      label: t('minutes.title'),
      onPress: () => withStored(() => destinationsOf(navigation).minutes(link)),
    };
    showMenu(undefined, [
      {
        label: t(pinned ? 'notes.unpin' : 'notes.pin'),
        onPress: () => withStored(() => setPinned(id, !pinned)),
      },
      { label: t('sharing.exportPdf'), onPress: () => withStored(() => exportNotePdf(id)) },
      { label: t('sharing.share'), onPress: handleShare },
      ...(link ? [allMinutes] : []),
      { label: t('notes.versions.title'), onPress: handleVersions },
      { label: t('common.delete'), onPress: () => attempt(handleDelete()), isDestructive: true },
    ]);
  }

  return (
    <>
      <View onMouseDown={keepFocus}>
        <Header title={t(pinned ? 'notes.pinnedNote' : 'notes.note')} onBack={navigation.goBack}>
          {typing.field && (
            <IconButton
              icon="checkmark-circle"
              size={30}
              color="link"
              label={t('notes.doneTyping')}
              onPress={typing.finish}
            />
          )}
          <IconButton
            icon="share-outline"
            size={22}
            label={t('notes.share')}
            onPress={handleShare}
          />
          <IconButton icon="ellipsis-horizontal" label={t('notes.menu')} onPress={handleMenu} />
        </Header>
      </View>
      {showsVersions && <VersionsSheet session={session} onClose={() => setShowsVersions(false)} />}
    </>
  );
}
