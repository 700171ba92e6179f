import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { addressOfPlace, showInCalendar, useCalendarStore } from '../store/calendarStore';

// With the same keys each time, the browser's Back finds the calendar as it was left.
const ON_CALENDAR = {
  routes: [
    { key: 'Tabs', name: 'Tabs', state: { routes: [{ key: 'Calendar', name: 'Calendar' }] } },
  ],
};

export const LINKING = {
  prefixes: ['calendarnotes://'],
  // The calendar's place lives in its store. As route params it would redraw every navigator.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path === '/' ? '/calendar' : path, config);
    const route = state && findFocusedRoute(state);
    if (route?.name !== 'Calendar') return state;
    showInCalendar(route.params);
    return ON_CALENDAR;
  },
  getPathFromState: (state, config) =>
    findFocusedRoute(state).name === 'Calendar'
      ? addressOfPlace(useCalendarStore.getState())
      : getPathFromState(state, config),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Calendar: { path: 'calendar/:view?/:day?', parse: { minute: Number } },
          Notes: 'notes',
          Settings: 'settings',
        },
      },
      Event: 'events/:id',
      EventEditor: 'event-editor',
      EventSearch: 'event-search',
      Minutes: 'events/:id/minutes',
      Note: 'notes/:id',
      Actions: 'actions',
      ImportCalendar: 'import-calendar',
      Labels: 'settings/labels/:kind',
      DefaultReminder: 'settings/default-reminder',
      WeekStart: 'settings/first-day',
      About: 'settings/about',
    },
  },
};
