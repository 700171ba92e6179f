import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Header from '../../../components/ui/Header';
import IconButton from '../../../components/ui/IconButton';
import { useMenu } from '../../../components/ui/useMenu';
import { setPinned } from '../../../hooks/queries/notes';
import { showError } from '../../../store/toast';
import { exportNotePdf, shareNote } from '../../sharing';
import { confirmNoteDelete } from '../flows/confirmNoteDelete';

export default function NoteHeader({ session: { id, withStored, remove }, pinned }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useMenu();

  async function handleDelete() {
    if (await confirmNoteDelete()) remove().then(() => navigation.goBack(), showError);
  }

  function handleMenu() {
    Keyboard.dismiss();
    showMenu(undefined, [
      {
        label: t(pinned ? 'notes.unpin' : 'notes.pin'),
        onPress: () => withStored(() => setPinned(id, !pinned)),
      },
      { label: t('sharing.exportPdf'), onPress: () => withStored(() => exportNotePdf(id)) },
      { label: t('sharing.share'), onPress: () => withStored(() => shareNote(id)) },
      { label: t('common.delete'), onPress: handleDelete, isDestructive: true },
    ]);
  }

  return (
    <Header title={t(pinned ? 'notes.pinnedNote' : 'notes.note')} onBack={navigation.goBack}>
      <IconButton icon="ellipsis-horizontal" label={t('notes.menu')} onPress={handleMenu} />
    </Header>
  );
}
