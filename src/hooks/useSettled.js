import { startTransition, useEffect, useState } from 'react';
import { whenReadsEnd } from './queries/client';

/** Long enough for what a tap changed to reach the screen. */
export const SETTLE_MS = 50;

/**
 * `value` once what the user is waiting for has been read and drawn. Until then it is the value
 * before, which at first is null.
 */
export function useSettled(value, maySettle = true) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    if (!maySettle) return undefined;
    let stopWaiting;
    const timer = setTimeout(() => {
      stopWaiting = whenReadsEnd(() => startTransition(() => setSettled(value)));
    }, SETTLE_MS);
    return () => {
      clearTimeout(timer);
      stopWaiting?.();
    };
  }, [value, maySettle]);
  return settled;
}
