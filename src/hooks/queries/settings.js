import { useQuery } from '@tanstack/react-query';
import { loadSettings, saveSettings } from '../../services/settings';
import { TOPICS, mutation, queryClient } from './client';

const PREFERENCES = { queryKey: [TOPICS.settings], queryFn: loadSettings, gcTime: Infinity };

export const prefetchPreferences = () => queryClient.prefetchQuery(PREFERENCES);

export const usePreferencesQuery = () => useQuery(PREFERENCES);

/** The app shows no screen until these are loaded. */
export const usePreferences = () => usePreferencesQuery().data;

export const savePreferences = mutation(saveSettings, [TOPICS.settings]);
