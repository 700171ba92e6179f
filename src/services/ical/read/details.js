import { ALL_DAY_REMINDER_MINUTE } from '../../../constants/events';
import {
  MAX_LOCATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_REMINDER_MINUTES,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../constants/limits';
import { t } from '../../../locales';
import { DAY_MS, MINUTE_MS } from '../../../utils/days';
import { isBlank, isLongerThan, takeStart } from '../../../utils/text';
import { SET_FIELDS } from '../memory';
import { listOf, textOf, unescapeText } from './components';
import { readableText } from './htmlText';
import { instantOf, spanOf, toLength, toMoment, wallIn } from './times';

// Older Google calendars mark every event with such a category.
const GOOGLE_KIND = 'http://schemas.google.com/';

const oneLine = (text, joint) =>
  text.includes('\n')
    ? text
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
        .join(joint)
    : text;

function fit(text, limit, change, changes) {
  if (text.includes('\ufffd')) changes.push('encoding');
  if (!isLongerThan(text, limit)) return text;
  changes.push(change);
  return takeStart(text, limit).trim();
}

function descriptionOf({ first }, isOwnExport) {
  // What a user typed here stays as typed, even if it looks like HTML.
  if (isOwnExport) return String(first.description?.[3] ?? '');
  const text = readableText(textOf(first.description) || unescapeText(textOf(first['x-alt-desc'])));
  const link = textOf(first.url);
  return text.includes(link) ? text : `${text}\n\n${link}`.trim();
}

// How long before the start an alarm rings, or NaN if it cannot be read.
function leadOf(trigger, period, zone) {
  try {
    if (trigger[2] === 'date-time') {
      const at = (period.start.isDate ? wallIn : instantOf)(toMoment(trigger[3]), zone);
      return spanOf(period, zone).from - at;
    }
    const { days, time } = toLength(trigger[3]);
    const span = trigger[1].related?.toUpperCase() === 'END' && spanOf(period, zone);
    return 0 - days * DAY_MS - time - (span ? span.to - span.from : 0);
  } catch {
    return NaN;
  }
}

function reminderOffsetsOf({ children }, period, zone, changes) {
  const offsets = [];
  for (const { name, first } of children) {
    // Apple writes an alarm that does nothing where the user chose none.
    if (name !== 'valarm' || textOf(first.action).toUpperCase() === 'NONE') continue;
    const minutes = Math.ceil(leadOf(first.trigger, period, zone) / MINUTE_MS);
    const offset = minutes + (period.start.isDate ? ALL_DAY_REMINDER_MINUTE : 0);
    if (!(offset >= 0 && offset <= MAX_REMINDER_MINUTES)) changes.push('alarm');
    else if (!offsets.includes(offset)) offsets.push(offset);
  }
  return offsets;
}

export function titleOf({ first }, changes = []) {
  const title = fit(oneLine(textOf(first.summary), ' '), MAX_TITLE_LENGTH, 'title', changes);
  return isBlank(title) ? t('calendarFiles.untitled') : title;
}

/**
 * A VEVENT's fields that are neither time nor rule. Until they are stored, `tagIds` holds the tags'
 * names. What had to change is added to `changes`, as keys under `calendarFiles.changed`.
 */
export function readDetails(component, { period, zone, isOwnExport }, changes) {
  const location = oneLine(textOf(component.first.location), ', ');
  return {
    title: titleOf(component, changes),
    location: fit(location, MAX_LOCATION_LENGTH, 'location', changes),
    description: fit(
      descriptionOf(component, isOwnExport),
      MAX_TEXT_LENGTH,
      'description',
      changes,
    ),
    tagIds: listOf(component, 'categories')
      .filter((category) => !textOf(category).startsWith(GOOGLE_KIND))
      .map((category) => fit(oneLine(textOf(category), ' '), MAX_NAME_LENGTH, 'tag', changes))
      .filter((name) => !isBlank(name)),
    reminderOffsets: reminderOffsetsOf(component, period, zone, changes),
  };
}

export const ALL_DAY_MARKS = [
  'x-microsoft-cdo-alldayevent',
  'x-microsoft-msncalendar-alldayevent',
  'x-funambol-allday',
];

const PROPERTIES = {
  location: ['location'],
  description: ['description', 'x-alt-desc', 'url'],
  tagIds: ['categories'],
  start: ['dtstart'],
  end: ['dtend', 'duration'],
  allDay: ALL_DAY_MARKS,
};

/** The fields that an edited date leaves to its series. Most calendars repeat them all. */
export function listUnsaid({ first, children }, { omitsUnchanged, isMessage }) {
  const hasTitle = !isBlank(textOf(first.summary));
  const repeatsAll = hasTitle && !omitsUnchanged;
  if (repeatsAll && !isMessage) return [];
  const unsaid = Object.keys(PROPERTIES).filter((field) =>
    PROPERTIES[field].every((name) => !first[name]),
  );
  if (!hasTitle) unsaid.push('title');
  if (!children.some(({ name }) => name === 'valarm')) unsaid.push('reminderOffsets');
  return repeatsAll ? unsaid.filter((field) => SET_FIELDS.includes(field)) : unsaid;
}
