import { Platform } from 'react-native';
import { write } from '../src/services/db/connection';
import { noteTable } from '../src/services/db/notes';
import { createEvent } from '../src/services/events';
import { refreshReminders } from '../src/services/reminders';
import { eventRow, noteRow, reminderRow } from './data/rows';
import { draftAt, settled } from './edit';
import { system } from './fakes/notifeeNative';
import { settle, storeRows } from './store';

export const onAndroid = Platform.OS === 'android' ? test : test.skip;

/** An instant on the clock in Berlin, in winter. */
export const at = (time, day = '2027-01-06') => Date.parse(`${day}T${time}+01:00`);
export const waitUntil = (time, day) =>
  settle().then(() => system.advanceTo(at(time, day), settle));

/** The title and time of everything that has sounded. */
export const alerts = () => system.alerts.map(({ title, at: time }) => [title, time]);
export const pending = () => [...system.triggers.values()];

export const doses = () =>
  ['08', '14', '20'].map((hour) =>
    eventRow(`dose${hour}`, `2027-01-01T${hour}:00`, { recurrence: 'daily' }),
  );

/** Stores events with one reminder each, and opens the app. */
export async function storeAndOpen(events, offset = 0, tables = {}) {
  system.permission = 'granted';
  await storeRows({
    events,
    reminders: events.map(({ id }) => reminderRow(id, offset)),
    ...tables,
  });
  await refreshReminders();
}

export async function snoozeLatest() {
  await system.press(system.alerts.at(-1), 'snooze');
  await settle();
}

export const open = () => refreshReminders().then(settle);

/** Saves an event as the editor does, with a reminder 15 minutes before it. */
export const save = (start, fields) =>
  settled(createEvent(draftAt(start, { reminderOffsets: [15], ...fields })));

/** Stores a note's text, and waits for what follows from that. */
export const writeNote = (id, body) =>
  write((db) => noteTable.put(db, [noteRow(id, { body })])).then(settle);
