import { startTransition, useEffect, useState } from 'react';
import { useSettled } from './useSettled';

/**
 * True once the screen is drawn and the app has had nothing to do, which is the time to prepare
 * what may be opened next. Safari never reports that, and prepares nothing.
 */
export function useHasIdled() {
  const isSettled = useSettled(true);
  const [hasIdled, setHasIdled] = useState(false);
  useEffect(() => {
    if (!isSettled || !globalThis.requestIdleCallback) return undefined;
    const request = requestIdleCallback(() => startTransition(() => setHasIdled(true)));
    return () => cancelIdleCallback(request);
  }, [isSettled]);
  return hasIdled;
}
