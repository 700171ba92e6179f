export const LINKING = {
  prefixes: ['calendarnotes://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Calendar: 'calendar/:view?/:day?', Notes: 'notes', Settings: 'settings' },
      },
      Event: 'events/:id',
      EventEditor: 'event-editor',
      EventSearch: 'event-search',
      Note: 'notes/:id',
      Labels: 'settings/labels/:kind',
      DefaultReminder: 'settings/default-reminder',
      WeekStart: 'settings/first-day',
      About: 'settings/about',
    },
  },
};
