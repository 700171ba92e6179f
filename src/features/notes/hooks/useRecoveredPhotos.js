import { useEffect } from 'react';
import { destinationsOf } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { sweepOutbox } from '../../../services/device/outbox';
import { recoverPickedPhotos } from '../../../services/photos/pick';
import { showError } from '../../../store/toast';

/** Returns to the note whose photo the last run never received, once `navigation` is ready. */
export function useRecoveredPhotos(navigation) {
  useEffect(() => {
    if (!navigation) return;
    recoverPickedPhotos()
      .then((id) => id && destinationsOf(navigation).note({ id }))
      .catch((error) => showError(error, t('notes.photos.failed')))
      // That photo lay among the temporary files, so only now may they go.
      .then(sweepOutbox)
      .catch(console.error);
  }, [navigation]);
}
