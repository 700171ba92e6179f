import { useEffect } from 'react';
import { refresh } from '../../../hooks/queries/client';
import { NOTE_TOPICS } from '../../../hooks/queries/notes';
import { destinationsOf } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { sweepOutbox } from '../../../services/device/outbox';
import { settleAbandonedNotes } from '../../../services/notes/visit';
import { recoverPickedPhotos } from '../../../services/photos/pick';
import { showError } from '../../../store/toast';

async function dropEmptyNotes(navigation) {
  const openId = navigation.getCurrentRoute()?.params?.id;
  if (await settleAbandonedNotes(openId)) await refresh(NOTE_TOPICS);
}

/**
 * Finishes what the last run left half done, once `navigation` is ready: it returns to the note
 * whose photo never arrived, and drops new notes that stayed empty.
 */
export function useRecoveredPhotos(navigation) {
  useEffect(() => {
    if (!navigation) return;
    recoverPickedPhotos()
      .then((id) => id && destinationsOf(navigation).note({ id }))
      .catch((error) => showError(error, t('notes.photos.failed')))
      // That photo lay among the temporary files, so only now may they go.
      .then(sweepOutbox)
      .then(() => dropEmptyNotes(navigation))
      .catch(console.error);
  }, [navigation]);
}
