import { createInstance } from 'i18next';
import actions from './en/actions.json';
import backup from './en/backup.json';
import calendar from './en/calendar.json';
import calendarFiles from './en/calendarFiles.json';
import changes from './en/changes.json';
import common from './en/common.json';
import editor from './en/editor.json';
import eventSearch from './en/eventSearch.json';
import events from './en/events.json';
import minutes from './en/minutes.json';
import noteList from './en/noteList.json';
import notes from './en/notes.json';
import reminders from './en/reminders.json';
import repeat from './en/repeat.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import timeline from './en/timeline.json';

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
        actions,
        backup,
        calendar,
        calendarFiles,
        changes,
        common,
        editor,
        eventSearch,
        events,
        minutes,
        noteList,
        notes,
        reminders,
        repeat,
        settings,
        sharing,
        timeline,
      },
    },
  },
});

/** For code outside React. Components take `t` from `useTranslation`. */
export const t = i18n.t.bind(i18n);
