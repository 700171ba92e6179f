import { useEffect } from 'react';
import { recoverPhotos } from '../features/notes/photos/recoverPhotos';
import { dropAbandonedNotes } from '../hooks/queries/notes';
import { destinationsOf } from '../hooks/useOpen';
import { sweepOutbox } from '../services/device/outbox';

async function cleanUp(navigation) {
  // First, since that photo lies among the temporary files, and its note may be empty without it.
  await recoverPhotos(destinationsOf(navigation));
  await sweepOutbox();
  await dropAbandonedNotes(navigation.getCurrentRoute()?.params?.id);
}

/** Finishes what the last run left half done, once `navigation` is ready. */
export function useLastRunCleanup(navigation) {
  useEffect(() => {
    if (navigation) cleanUp(navigation).catch(console.error);
  }, [navigation]);
}
