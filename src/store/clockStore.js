import { create } from 'zustand';
import { readClock } from '../services/clock';
import { MINUTE_MS } from '../utils/days';

// Screens show no seconds, so a launch or a return within the minute draws nothing again.
function readMinute() {
  const clock = readClock();
  return { ...clock, now: clock.now - (clock.now % MINUTE_MS) };
}

export const useClockStore = create(readMinute);

export const tickClock = () => useClockStore.setState(readMinute());

/** The clock as of this minute, with no call to the system and no redraw when it ticks. */
export const lastTick = useClockStore.getState;
