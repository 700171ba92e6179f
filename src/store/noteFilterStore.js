import { create } from 'zustand';

/** The Notes list's category. It lives here because the + starts a new note in it. */
export const useNoteFilterStore = create(() => ({ categoryId: null }));

export const filterNotesBy = (categoryId) => useNoteFilterStore.setState({ categoryId });
