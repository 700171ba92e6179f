import { registerRootComponent } from 'expo';
import App from './src/App';
import { prefetchHiddenCategories } from './src/hooks/queries/calendarFilter';
import { prefetchLabels } from './src/hooks/queries/labels';
import { prefetchThisMonth } from './src/hooks/queries/months';
import { prefetchPreferences } from './src/hooks/queries/settings';
import { listenToReminders } from './src/services/reminders';

// First, so that the database opens while the first screen's code is loading. Reads take turns and
// the screen waits for the last of these, so the month is drawn once, with its events.
prefetchThisMonth();
prefetchLabels('event');
prefetchHiddenCategories();
prefetchPreferences();
listenToReminders();
registerRootComponent(App);
