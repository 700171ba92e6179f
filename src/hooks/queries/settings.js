import { useQuery } from '@tanstack/react-query';
import { loadSettings, saveSettings } from '../../services/settings';
import { TOPICS, mutation } from './client';

export const usePreferencesQuery = () =>
  useQuery({ queryKey: [TOPICS.settings], queryFn: loadSettings, gcTime: Infinity });

/** The app shows no screen until these are loaded. */
export const usePreferences = () => usePreferencesQuery().data;

export const savePreferences = mutation(saveSettings, [TOPICS.settings]);
