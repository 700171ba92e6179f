import { useRef } from 'react';

/** Ignores calls while the last one is still running, so that a double tap acts once. */
export function useSingleFlight(action) {
  const isRunning = useRef(false);
  return (...args) => {
    if (isRunning.current) return undefined;
    isRunning.current = true;
    return action(...args).finally(() => {
      isRunning.current = false;
    });
  };
}
