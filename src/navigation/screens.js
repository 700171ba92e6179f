/** Each loads a screen's code. An import would load them all at start-up, with their components. */
export const SCREENS = {
  About: () => require('../screens/AboutScreen').default,
  Actions: () => require('../screens/ActionsScreen').default,
  CalendarTab: () => require('../screens/CalendarTabScreen').default,
  DefaultReminder: () => require('../screens/DefaultReminderScreen').default,
  EventEditor: () => require('../screens/EventEditorScreen').default,
  Event: () => require('../screens/EventScreen').default,
  EventSearch: () => require('../screens/EventSearchScreen').default,
  ImportCalendar: () => require('../screens/ImportCalendarScreen').default,
  Labels: () => require('../screens/LabelsScreen').default,
  Minutes: () => require('../screens/MinutesScreen').default,
  Note: () => require('../screens/NoteScreen').default,
  NotesTab: () => require('../screens/NotesTabScreen').default,
  SettingsTab: () => require('../screens/SettingsTabScreen').default,
  WeekStart: () => require('../screens/WeekStartScreen').default,
};
