import { read, write } from './db/connection';
import { readHiddenCategories, writeHiddenCategories } from './db/hiddenCategories';

export const loadHiddenCategories = () => read(readHiddenCategories);

export const saveHiddenCategories = (ids) => write((db) => writeHiddenCategories(db, ids));

export const withoutHidden = (occurrences, hiddenIds) =>
  occurrences.filter(({ event }) => !hiddenIds.includes(event.categoryId));
