import { refreshReminders } from '../src/services/reminders';
import { eventRow, reminderRow } from './data/rows';
import { system } from './fakes/notifeeNative';
import { settle, storeRows } from './store';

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
