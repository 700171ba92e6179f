import { MINUTE_MS } from '../../src/utils/days';
import { instantToIso, isoToWall, wallToIso } from '../../src/utils/zones';

// Builders for rows in the backup format, shared by the tests, the screenshots and the benchmarks.

const STAMP = '2026-01-01T00:00:00.000Z';

export const emptyData = () => ({
  events: [],
  eventExceptions: [],
  reminders: [],
  scheduledAlarms: [],
  categories: [],
  tags: [],
  eventTags: [],
  notes: [],
  noteEventLinks: [],
  attachments: [],
  importedMeetings: [],
  settings: [{ weekStart: 1, defaultReminder: 15, schemaVersion: 3 }],
});

/** `at` is `2027-01-06T14:00` on the event's own clock, or a day for an all-day event. */
export function eventRow(id, at, { minutes = 60, timeZone = 'Europe/Berlin', ...rest } = {}) {
  const allDay = at.length === 10;
  const start = allDay ? at : wallToIso(isoToWall(`${at}:00`), timeZone);
  return {
    id,
    title: id,
    description: '',
    location: '',
    allDay,
    start,
    end: allDay ? at : instantToIso(Date.parse(start) + minutes * MINUTE_MS, timeZone),
    timeZone,
    recurrence: 'none',
    recurrenceUntil: null,
    recurrenceRule: null,
    meetingId: null,
    uid: null,
    categoryId: null,
    createdAt: STAMP,
    updatedAt: STAMP,
    ...rest,
  };
}

export const noteRow = (id, fields) => ({
  id,
  title: id,
  body: '',
  categoryId: null,
  pinned: false,
  pinnedAt: null,
  createdAt: STAMP,
  updatedAt: STAMP,
  ...fields,
});

/** "Note 0", "Note 1" and so on with these bodies, the oldest first. */
export const notesByAge = (bodies) =>
  bodies.map((body, index) =>
    noteRow(`Note ${index}`, { body, updatedAt: `2026-12-0${index + 1}T00:00:00.000Z` }),
  );

export const reminderRow = (eventId, offsetMinutes) => ({
  id: `${eventId}-${offsetMinutes}`,
  eventId,
  offsetMinutes,
});

export const linkRow = (noteId, eventId, occurrenceStart = null) => ({
  id: `link-${noteId}`,
  noteId,
  eventId,
  occurrenceStart,
});

export const photoRow = (noteId, fileName, fields) => ({
  id: `photo-${fileName}`,
  noteId,
  fileName,
  width: 800,
  height: 600,
  createdAt: STAMP,
  ...fields,
});
