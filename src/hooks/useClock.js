import { useShallow } from 'zustand/react/shallow';
import { useClockStore } from '../store/clockStore';

/** Changes at midnight, after travel and with the clock's format, not every minute. */
export const useClock = () =>
  useClockStore(useShallow(({ today, zone, is24Hour }) => ({ today, zone, is24Hour })));

export const useNow = () => useClockStore((clock) => clock.now);
