import { useEffect, useRef, useState } from 'react';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { t } from '../../../locales';
import { showToast } from '../../../store/toast';
import { insertWords } from '../editor/edits/insertWords';

const sayUnavailable = () => showToast('info', t('notes.voice.unavailable'));

// The import throws where the native module is missing, so it too counts as unavailable.
const listen = (handlers) =>
  import('../../../services/device/dictation')
    .then(({ startDictation }) => startDictation(handlers))
    .catch(() => null);

/** Returns `write(words)`, which replaces its last words, or gives false once the user types. */
function beginInsertion(draft) {
  const before = draft.getState();
  let expected = before.body;
  return function write(words) {
    if (draft.getState().body !== expected) return false;
    draft.rewrite(() => insertWords(before, words), write);
    expected = draft.getState().body;
    return true;
  };
}

export function useDictation(draft) {
  const [isListening, setIsListening] = useState(false);
  const listening = useRef(null);
  const isGone = useRef(false);

  useEffect(() => {
    isGone.current = false;
    return () => {
      isGone.current = true;
      listening.current?.stop();
    };
  }, []);

  function handleEnd(hasFailed) {
    listening.current = null;
    setIsListening(false);
    if (hasFailed) sayUnavailable();
  }

  const toggle = useSingleFlight(async () => {
    if (listening.current) return listening.current.stop();
    const write = beginInsertion(draft);
    // Once the user types, the recogniser's later corrections no longer fit the text.
    const handleWords = (words) => (!isGone.current && write(words)) || listening.current?.stop();
    listening.current = await listen({ onWords: handleWords, onEnd: handleEnd });
    if (!listening.current) return sayUnavailable();
    return isGone.current ? listening.current.stop() : setIsListening(true);
  });

  return { isListening, toggle };
}
