import { RECURRENCES } from '../../constants/events';
import {
  MAX_LOCATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_REMINDER_MINUTES,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { isDay, isRealDate } from '../../utils/days';
import { isLongerThan } from '../../utils/text';
import { isZone } from '../../utils/zones';
import { findBadPart } from '../occurrences/rule';

const CLOCK = 'T([01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d(\\.\\d+)?';
const ZONED_TIME = new RegExp(`^.{10}${CLOCK}[+-](0\\d|1[0-5]):[0-5]\\d$`);
const UTC_TIME = new RegExp(`^\\d{4}-\\d\\d-\\d\\d${CLOCK}(Z|\\+00:00)$`);
const PLAIN_FILE_NAME = /^(?!\.\.?$)[^/\\\u0000-\u001f]+$/;

const isText = (value) => typeof value === 'string';
const isId = (value) => isText(value) && value !== '' && !value.includes('\0');
const isBoolean = (value) => typeof value === 'boolean';
const matching = (pattern) => (value) => isText(value) && pattern.test(value);
const oneOf = (values) => (value) => values.includes(value);
const orNull = (rule) => (value) => value === null || rule(value);
const listOf = (rule) => (value) => Array.isArray(value) && value.every(rule);
const objectOf = (rule) => (value) =>
  typeof value === 'object' &&
  value !== null &&
  Object.entries(value).every(([key, item]) => rule(key, item));
const fieldsBy = (rules) => objectOf((field, item) => rules.get(field)?.(item));
const upTo = (limit) => (value) => isText(value) && !isLongerThan(value, limit);
const filledUpTo = (limit) => (value) => upTo(limit)(value) && /[^\s\0]/.test(value);
const whole = (low, high) => (value) => Number.isInteger(value) && value >= low && value <= high;

export const isTimestamp = (value) => matching(UTC_TIME)(value) && isRealDate(value.slice(0, 10));
const isZonedTime = (value) => matching(ZONED_TIME)(value) && isDay(value.slice(0, 10));
const isStart = (value) => isDay(value) || isZonedTime(value);
const isOffset = whole(0, MAX_REMINDER_MINUTES);
const isTitle = filledUpTo(MAX_TITLE_LENGTH);
const isRuleParts = objectOf((part, value) => !findBadPart({ [part]: value }));
const isFileName = (value) =>
  matching(PLAIN_FILE_NAME)(value) && new TextEncoder().encode(value).length <= 255;

export const hasValidTimes = ({ allDay, start, end }) =>
  allDay
    ? isDay(start) && isDay(end) && start <= end
    : isZonedTime(start) && isZonedTime(end) && Date.parse(start) < Date.parse(end);

const OVERRIDE_RULES = new Map([
  ['title', isTitle],
  ['start', isText],
  ['end', isText],
  ['allDay', isBoolean],
  ['timeZone', isZone],
  ['location', upTo(MAX_LOCATION_LENGTH)],
  ['description', upTo(MAX_TEXT_LENGTH)],
  ['categoryId', orNull(isId)],
  ['tagIds', listOf(isId)],
  ['reminderOffsets', listOf(isOffset)],
]);
const isOverrides = fieldsBy(OVERRIDE_RULES);

const REMEMBERED_DATE_RULES = new Map([
  ...['title', 'location', 'description'].map((field) => [field, isText]),
  ['start', isStart],
  ['end', isStart],
  ...['allDay', 'timeZone', 'reminderOffsets'].map((field) => [field, OVERRIDE_RULES.get(field)]),
  ['tagIds', listOf(filledUpTo(MAX_NAME_LENGTH))],
]);
const isRememberedDate = orNull(fieldsBy(REMEMBERED_DATE_RULES));
const REMEMBERED_PART_RULES = new Map([
  ...REMEMBERED_DATE_RULES,
  ['uid', isId],
  ['recurrence', oneOf(RECURRENCES)],
  ['recurrenceUntil', isDay],
  ['recurrenceRule', isRuleParts],
  ['dates', objectOf((day, date) => isRealDate(day) && isRememberedDate(date))],
]);
const isRememberedPart = (part) =>
  fieldsBy(REMEMBERED_PART_RULES)(part) && 'timeZone' in part && hasValidTimes(part);

/** What each field of each table may hold. Scheduled alarms are ignored, so they have no rules. */
export const ROW_RULES = {
  settings: { weekStart: oneOf([0, 1]), defaultReminder: orNull(isOffset) },
  categories: {
    id: isId,
    name: filledUpTo(MAX_NAME_LENGTH),
    color: matching(/^#[0-9a-f]{6}$/i),
    scope: oneOf(['event', 'note']),
  },
  tags: { id: isId, name: filledUpTo(MAX_NAME_LENGTH) },
  events: {
    id: isId,
    title: isTitle,
    description: upTo(MAX_TEXT_LENGTH),
    location: upTo(MAX_LOCATION_LENGTH),
    allDay: isBoolean,
    start: isText,
    end: isText,
    timeZone: isZone,
    recurrence: oneOf(RECURRENCES),
    recurrenceUntil: orNull(isDay),
    recurrenceRule: orNull(isRuleParts),
    meetingId: orNull(isId),
    uid: orNull(isId),
    categoryId: orNull(isId),
    createdAt: isTimestamp,
    updatedAt: isTimestamp,
  },
  eventExceptions: {
    id: isId,
    eventId: isId,
    originalStart: isStart,
    kind: oneOf(['cancelled', 'modified']),
    overrides: orNull(isOverrides),
  },
  eventTags: { eventId: isId, tagId: isId },
  reminders: { id: isId, eventId: isId, offsetMinutes: isOffset },
  notes: {
    id: isId,
    title: upTo(MAX_TITLE_LENGTH),
    body: upTo(MAX_TEXT_LENGTH),
    categoryId: orNull(isId),
    pinned: isBoolean,
    pinnedAt: orNull(isTimestamp),
    createdAt: isTimestamp,
    updatedAt: isTimestamp,
  },
  noteEventLinks: { id: isId, noteId: isId, eventId: isId, occurrenceStart: orNull(isStart) },
  attachments: {
    id: isId,
    noteId: isId,
    fileName: isFileName,
    width: whole(1, 100_000),
    height: whole(1, 100_000),
    createdAt: isTimestamp,
  },
  importedMeetings: {
    meetingId: isId,
    isOwnExport: isBoolean,
    uid: isId,
    sourceId: orNull(isId),
    sequences: objectOf((_, sequence) => Number.isFinite(sequence)),
    parts: orNull(listOf(isRememberedPart)),
  },
};
