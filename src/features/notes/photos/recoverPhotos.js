import { t } from '../../../locales';
import { recoverPickedPhotos } from '../../../services/photos/pick';
import { showError } from '../../../store/toast';

/** Returns to the note whose photo was being taken when the system ended the app. */
export const recoverPhotos = (open) =>
  recoverPickedPhotos().then(
    (id) => id && open.note({ id }),
    (error) => showError(error, t('notes.photos.failed')),
  );
