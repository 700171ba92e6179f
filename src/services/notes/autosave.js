import { createStore } from 'zustand/vanilla';
import { createQueue } from '../../utils/createQueue';

const PAUSE_MS = 1000;
// Under 3 seconds by enough for the write itself, so a kill never costs more than those.
const NONSTOP_MS = 2500;
const RETRY_MS = 5000;

/**
 * Holds the text being edited and calls `save(text)` after a pause, and every so often during
 * nonstop typing. `status` has `isDirty`, and the `error` of the last save if it failed.
 */
export function createAutosave(initial, save) {
  const status = createStore(() => ({ isDirty: false, error: null }));
  const enqueue = createQueue();
  let text = initial;
  let saved = initial;
  let pauseTimer = null;
  let deadlineTimer = null;

  function stopTimers() {
    clearTimeout(pauseTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = null;
  }

  /** Resolves to whether all the text is stored. `force` saves even untouched text. */
  function flush({ force = false } = {}) {
    stopTimers();
    return enqueue(async () => {
      const textToSave = text;
      try {
        if (force || textToSave !== saved) await save(textToSave);
        saved = textToSave;
        status.setState({ isDirty: text !== saved, error: null });
        return true;
      } catch (error) {
        status.setState({ error });
        if (text !== saved) deadlineTimer ??= setTimeout(flush, RETRY_MS);
        return false;
      }
    });
  }

  return {
    status,
    flush,
    change(fields) {
      text = { ...text, ...fields };
      if (!status.getState().isDirty) status.setState({ isDirty: true });
      clearTimeout(pauseTimer);
      pauseTimer = setTimeout(flush, PAUSE_MS);
      deadlineTimer ??= setTimeout(flush, NONSTOP_MS);
    },
    /** Gives up what is not stored yet, once any save under way has ended. */
    discard() {
      stopTimers();
      return enqueue(() => {
        stopTimers();
        saved = text;
        status.setState({ isDirty: false, error: null });
      });
    },
  };
}
