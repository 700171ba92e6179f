import { useQuery } from '@tanstack/react-query';
import { read, write } from '../../services/db/connection';
import { changeSettings, readSettings } from '../../services/db/settings';
import { TOPICS, mutation } from './client';

export const usePreferencesQuery = () =>
  useQuery({ queryKey: [TOPICS.settings], queryFn: () => read(readSettings), gcTime: Infinity });

/** The app shows no screen until these are loaded. */
export const usePreferences = () => usePreferencesQuery().data;

export const savePreferences = mutation(
  (changes) => write((db) => changeSettings(db, changes)),
  [TOPICS.settings],
);
