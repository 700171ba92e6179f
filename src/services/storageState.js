import { createStore } from 'zustand/vanilla';

/** What the screens must know of the database as a whole. */
export const storageState = createStore(() => ({ isUpgrading: false, isDamaged: false }));
