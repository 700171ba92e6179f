import { createStore } from 'zustand/vanilla';

export const restores = createStore(() => ({ count: 0 }));

/** Work that began under another count belongs to data that a restore has since replaced. */
export const restoreCount = () => restores.getState().count;

export const countRestore = () => restores.setState({ count: restoreCount() + 1 });
