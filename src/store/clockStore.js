import { create } from 'zustand';
import { readClock } from '../services/clock';

export const useClockStore = create(readClock);

export const tickClock = () => useClockStore.setState(readClock());
