import { useShallow } from 'zustand/react/shallow';
import { useClockStore } from '../store/clockStore';

/** Changes at midnight and after travel, not every minute. */
export const useClock = () => useClockStore(useShallow(({ today, zone }) => ({ today, zone })));

export const useNow = () => useClockStore((clock) => clock.now);
