import { attachmentTable } from './attachments';
import { categoryTable } from './categories';
import { eventTable } from './events';
import { exceptionTable } from './exceptions';
import { importedMeetingTable } from './importedMeetings';
import { linkTable } from './links';
import { noteTable } from './notes';
import { reminderTable } from './reminders';
import { scheduledAlarmTable } from './scheduledAlarms';
import { settingsTable } from './settings';
import { eventTagTable, tagTable } from './tags';

/** The user's tables under their names in a backup, each after the tables that it refers to. */
export const TABLES = {
  settings: settingsTable,
  categories: categoryTable,
  tags: tagTable,
  events: eventTable,
  eventExceptions: exceptionTable,
  eventTags: eventTagTable,
  reminders: reminderTable,
  scheduledAlarms: scheduledAlarmTable,
  notes: noteTable,
  noteEventLinks: linkTable,
  attachments: attachmentTable,
  importedMeetings: importedMeetingTable,
};
