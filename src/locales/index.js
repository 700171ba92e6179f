import { createInstance } from 'i18next';
import backup from './en/backup.json';
import calendar from './en/calendar.json';
import calendarFiles from './en/calendarFiles.json';
import changes from './en/changes.json';
import common from './en/common.json';
import eventSearch from './en/eventSearch.json';
import events from './en/events.json';
import notes from './en/notes.json';
import reminders from './en/reminders.json';
import repeat from './en/repeat.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // Strings go to React and to notifications, not into HTML.
  interpolation: { escapeValue: false },
  resources: {
    en: {
      translation: {
        backup,
        calendar,
        calendarFiles,
        changes,
        common,
        eventSearch,
        events,
        notes,
        reminders,
        repeat,
        settings,
        sharing,
      },
    },
  },
});

/** For code outside React. Components take `t` from `useTranslation`. */
export const t = i18n.t.bind(i18n);
