import { createStore } from 'zustand/vanilla';

/** What the screens show about reminders. */
export const reminderState = createStore(() => ({
  // 'granted', 'exact-alarms-off', 'denied' or 'unasked', and null until it is known.
  permission: null,
  hasReminders: false,
  scheduledThrough: null,
  hasFailed: false,
  // A pressed notification that navigation has yet to follow: `{ action, eventId, day }`.
  pressed: null,
  // When the snooze that was just set will come, until the screen has said so.
  snoozedUntil: null,
}));
