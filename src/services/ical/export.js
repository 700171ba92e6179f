import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { readClock } from '../clock';
import { read } from '../db/connection';
import { eventTable, meetingIdOf } from '../db/events';
import { writeOutgoingFile } from '../device/outbox';
import { exportName } from '../exportName';
import { fileNameFor } from '../sharing/fileName';
import { readStored } from './meetings';
import { inBatches, shareOf } from './steps';
import { startCalendar } from './write';
import { dateToVevent, partToVevents } from './write/vevents';

async function toFile(name, meetingIds, toVevents, onProgress) {
  const [calendar, { now }] = [startCalendar(), readClock()];
  let count = 0;
  await inBatches(meetingIds, async (batch, done) => {
    await onProgress(0.9 * done);
    const meetings = await read((db) => readStored(db, batch));
    const vevents = [...meetings.values()].flat().flatMap((part) => toVevents(part, now));
    vevents.forEach(calendar.add);
    count += vevents.length;
  });
  if (count === 0) return null;
  const pieces = await calendar.finish(shareOf(onProgress, 0.9, 1));
  return writeOutgoingFile(name, (write) => {
    for (const piece of pieces) write(piece);
  });
}

/** Writes every event to a temporary file, and resolves to it. */
export async function exportCalendar(onProgress) {
  const events = await read((db) => eventTable.list(db, '', [], ['id', 'meetingId']));
  const file = await toFile(
    exportName('ics'),
    [...new Set(events.map(meetingIdOf))],
    partToVevents,
    onProgress,
  );
  if (!file) throw new UserError(t('calendarFiles.nothingToExport'));
  return file;
}

/** As `exportCalendar`, for an occurrence alone if `scope` is 'one', or with its series if 'all'. */
export async function exportEvent({ event, day, title, firstDay }, scope, onProgress) {
  const onlyDate = (part, now) =>
    part.event.id === event.id ? [dateToVevent(part, day, now)] : [];
  const name = fileNameFor(`${title} ${firstDay}`, 'ics');
  const file = await toFile(
    name,
    [meetingIdOf(event)],
    scope === 'one' ? onlyDate : partToVevents,
    onProgress,
  );
  if (!file) throw new UserError(t('events.gone'));
  return file;
}
