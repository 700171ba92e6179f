import { create } from 'zustand';
import { readClock } from '../services/clock';

export const useClockStore = create(readClock);

export const tickClock = () => useClockStore.setState(readClock());

/** The clock as of this minute, with no call to the system and no redraw when it ticks. */
export const lastTick = useClockStore.getState;
