import { MAX_PHOTOS_PER_NOTE } from '../../../constants/limits';
import { attachPhotos } from '../../../hooks/queries/notes';
import { t } from '../../../locales';
import { pickPhotos } from '../../../services/photos/pick';
import { withProgress } from '../../../store/progressStore';
import { showToast } from '../../../store/toast';

/** `source` is 'camera' or 'gallery'. Says how many photos could not be added, and why. */
export async function addPhotosFrom(source, noteId, room) {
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
