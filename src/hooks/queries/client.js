import { QueryCache, QueryClient } from '@tanstack/react-query';
import { recordChange } from '../../services/backupAge';
import { showError } from '../../store/toast';
import { reviewUndo, takeUndo } from '../../store/undoStore';
import { UserError } from '../../utils/UserError';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error) => error instanceof UserError || console.error(error),
  }),
  defaultOptions: {
    // SQLite is the only truth and needs no network. Data goes stale only through a write, and is
    // dropped when no screen shows it, so memory does not grow with use.
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
  },
});

/** Every query key starts with one of these. */
export const TOPICS = {
  events: 'events',
  notes: 'notes',
  labels: 'labels',
  settings: 'settings',
  // Read once as a screen opens, and never again behind the user's back.
  readOnce: 'readOnce',
};

export async function refresh(topics) {
  // Ahead of the reads, so that a change that has been shown is known to need a backup.
  if (topics.includes(TOPICS.events) || topics.includes(TOPICS.notes)) recordChange();
  const predicate = ({ queryKey }) => topics.includes(queryKey[0]);
  // A first read that is still under way may predate the write, and would not be repeated.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** A write, followed by fresh reads of the `topics` that it may have changed. */
export const mutation =
  (action, topics) =>
  async (...args) => {
    try {
      return await action(...args);
    } finally {
      refresh(topics).then(reviewUndo);
    }
  };

/** Resolves to the result, or to undefined after telling the user why not. */
export const attempt = (promise, fallback) => promise.catch((error) => showError(error, fallback));

export const undoLastChange = mutation(takeUndo, [TOPICS.events, TOPICS.notes, TOPICS.labels]);
