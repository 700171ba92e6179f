import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { readClock } from '../clock';
import { read } from '../db/connection';
import { readEventRows } from '../db/eventRows';
import { eventTable, meetingIdOf } from '../db/events';
import { tagTable } from '../db/tags';
import { startOutgoingFile } from '../device/outbox';
import { toParts } from '../events/parts';
import { exportName } from '../exportName';
import { fileNameFor } from '../sharing/fileName';
import { MAX_CALENDAR_BYTES } from './format';
import { writeCalendar } from './write';
import { dateToVevent, partToVevents } from './write/vevents';

async function readParts(db, meetingIds) {
  const tagNames = new Map((await tagTable.list(db)).map(({ id, name }) => [id, name]));
  const parts = toParts(await readEventRows(db, meetingIds));
  return { parts, context: { tagNames, now: readClock().now } };
}

function toFile(name, text) {
  const bytes = new TextEncoder().encode(text);
  if (bytes.length > MAX_CALENDAR_BYTES) throw new UserError(t('calendarFiles.tooLarge'));
  const output = startOutgoingFile(name);
  try {
    output.write(bytes);
  } catch (error) {
    output.abandon();
    throw error;
  }
  return output.finish();
}

/** Writes every event to a temporary file, and resolves to it. */
export async function exportCalendar(onProgress) {
  const { parts, context } = await read(async (db) =>
    readParts(
      db,
      (await eventTable.list(db, '', [], ['id'])).map(({ id }) => id),
    ),
  );
  if (parts.length === 0) throw new UserError(t('calendarFiles.nothingToExport'));
  const text = await writeCalendar(parts, (part) => partToVevents(part, context), onProgress);
  return toFile(exportName('ics'), text);
}

/** As `exportCalendar`, for an occurrence alone if `scope` is 'one', or with its series if 'all'. */
export async function exportEvent({ event, day, title, firstDay }, scope, onProgress) {
  const { parts, context } = await read((db) => readParts(db, [meetingIdOf(event)]));
  const own = parts.find((part) => part.event.id === event.id);
  if (!own) throw new UserError(t('events.gone'));
  const text = await (scope === 'one'
    ? writeCalendar([own], (part) => [dateToVevent(part, day, context)], onProgress)
    : writeCalendar(parts, (part) => partToVevents(part, context), onProgress));
  return toFile(fileNameFor(`${title} ${firstDay}`, 'ics'), text);
}
