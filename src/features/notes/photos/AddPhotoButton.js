/** @jsxImportSource react */
import IconButton from '../../../components/ui/IconButton';
import { useMenu } from '../../../components/ui/useMenu';
import { MAX_PHOTOS_PER_NOTE } from '../../../constants/limits';
import { attempt } from '../../../hooks/queries/client';
import { attachPhotos } from '../../../hooks/queries/notes';
import { t } from '../../../locales';
import { pickPhotos } from '../../../services/photos/pick';
import { withProgress } from '../../../store/progressStore';
import { showToast } from '../../../store/toast';

/** `source` is 'camera' or 'gallery'. Says how many photos could not be added, and why. */
async function addPhotosFrom(source, noteId, room) {
  const uris = await pickPhotos(noteId, source, room);
  if (uris.length === 0) return;
  const { leftOut, unreadable } = await withProgress(t('notes.photos.adding'), (onProgress) =>
    attachPhotos(noteId, uris, onProgress),
  );
  const [title, detail] = [
    leftOut > 0 && t('notes.photos.leftOut', { count: leftOut, limit: MAX_PHOTOS_PER_NOTE }),
    unreadable > 0 && t('notes.photos.unreadable', { count: unreadable }),
  ].filter(Boolean);
  if (title) showToast('error', title, detail);
}

export default function AddPhotoButton({ session, photoCount }) {
  const showMenu = useMenu();

  function handlePress() {
    const room = MAX_PHOTOS_PER_NOTE - photoCount;
    if (room <= 0) return showToast('info', t('notes.photos.full', { limit: MAX_PHOTOS_PER_NOTE }));
    // The note is stored first, since Android may end the app while the camera is open.
    const add = (source) => session.withStored(() => addPhotosFrom(source, session.id, room));
    const from = (source) => ({
      label: t(`notes.photos.${source}`),
      onPress: () => attempt(add(source), t('notes.photos.failed')),
    });
    return showMenu(t('notes.photos.add'), [from('camera'), from('gallery')]);
  }

  return (
    <IconButton
      icon="camera-outline"
      color="link"
      label={t('notes.photos.add')}
      onPress={handlePress}
    />
  );
}
