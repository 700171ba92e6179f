import { MAX_PHOTOS_PER_NOTE } from '../../constants/limits';
import { t } from '../../locales';
import { groupBy } from '../../utils/groupBy';
import { nameKey } from '../../utils/text';
import { UserError } from '../../utils/UserError';
import { SCHEMA_VERSION } from '../db/migrations';
import { endsBeforeStart } from '../occurrences/rule';
import { firstDayOf, originalDayOf } from '../occurrences/series';
import { countsOf, invalidBackup } from './format';
import { ROW_RULES, hasValidTimes, isTimestamp } from './rowRules';

function check(isTrue, cause, name) {
  if (!isTrue) throw invalidBackup(cause, name);
}

export function validateManifest(manifest) {
  check(manifest?.format === 'backup' && Number.isInteger(manifest.schemaVersion), 'foreign');
  if (manifest.schemaVersion > SCHEMA_VERSION) throw new UserError(t('backup.newer'));
  check(
    manifest.schemaVersion >= 1 && isTimestamp(manifest.exportedAt),
    'damaged',
    'manifest.json',
  );
}

function checkFields(data) {
  for (const [table, rules] of Object.entries(ROW_RULES)) {
    check(Array.isArray(data?.[table]), 'missing', table);
    for (const [field, isValid] of Object.entries(rules)) {
      check(
        data[table].every((row) => isValid(row?.[field])),
        'badValue',
        `${table}.${field}`,
      );
    }
  }
  check(data.settings.length === 1, 'badValue', 'settings');
}

function checkReferences(data) {
  const idsOf = (rows) => new Set(rows.map((row) => row.id));
  const categoriesFor = (scope) => idsOf(data.categories.filter((row) => row.scope === scope));
  const eventIds = idsOf(data.events);
  const noteIds = idsOf(data.notes);
  for (const [table, field, ids] of [
    ['events', 'categoryId', categoriesFor('event')],
    ['notes', 'categoryId', categoriesFor('note')],
    ['eventExceptions', 'eventId', eventIds],
    ['eventTags', 'eventId', eventIds],
    ['eventTags', 'tagId', idsOf(data.tags)],
    ['reminders', 'eventId', eventIds],
    ['noteEventLinks', 'eventId', eventIds],
    ['noteEventLinks', 'noteId', noteIds],
    ['attachments', 'noteId', noteIds],
  ]) {
    check(
      data[table].every((row) => row[field] === null || ids.has(row[field])),
      'looseEnd',
      `${table}.${field}`,
    );
  }
}

function checkUniqueness(data, eventsById) {
  const withIds = Object.keys(ROW_RULES).filter((table) => ROW_RULES[table].id);
  for (const [table, keyOf] of [
    ...withIds.map((name) => [name, (row) => row.id]),
    ['categories', (row) => `${row.scope}/${nameKey(row.name)}`],
    ['tags', (row) => nameKey(row.name)],
    ['eventTags', (row) => `${row.eventId}\0${row.tagId}`],
    ['reminders', (row) => `${row.offsetMinutes}/${row.eventId}`],
    ['noteEventLinks', (row) => row.noteId],
    ['attachments', (row) => row.fileName],
    ['importedMeetings', (row) => `${row.isOwnExport}/${row.meetingId}`],
    [
      'eventExceptions',
      (row) => originalDayOf(eventsById.get(row.eventId), row.originalStart) + row.eventId,
    ],
  ]) {
    check(new Set(data[table].map(keyOf)).size === data[table].length, 'repeated', table);
  }
}

/** Throws unless every row, reference and count is sound. */
export function validateData(data, counts) {
  checkFields(data);
  checkReferences(data);
  for (const event of data.events) {
    check(hasValidTimes(event), 'badTimes', event.title);
    check(!endsBeforeStart(event.recurrenceUntil, firstDayOf(event)), 'badTimes', event.title);
  }
  const eventsById = new Map(data.events.map((event) => [event.id, event]));
  for (const { eventId, overrides } of data.eventExceptions) {
    const event = eventsById.get(eventId);
    const { allDay = event.allDay, start, end } = overrides ?? {};
    const hasOwnTimes = start !== undefined || end !== undefined || allDay !== event.allDay;
    check(!hasOwnTimes || hasValidTimes({ allDay, start, end }), 'badTimes', event.title);
  }
  checkUniqueness(data, eventsById);
  for (const photos of groupBy(data.attachments, (row) => row.noteId).values()) {
    check(photos.length <= MAX_PHOTOS_PER_NOTE, 'tooManyPhotos');
  }
  for (const [table, count] of Object.entries(countsOf(data))) {
    check(counts?.[table] === count, 'wrongCount', table);
  }
}
