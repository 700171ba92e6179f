import { create } from 'zustand';
import { readClock } from '../services/clock';
import { followClockFormat } from '../services/wording';

export const useClockStore = create(readClock);

export function tickClock() {
  const clock = readClock();
  followClockFormat(clock);
  useClockStore.setState(clock);
}

/** The clock as of this minute, with no call to the system and no redraw when it ticks. */
export const lastTick = useClockStore.getState;
