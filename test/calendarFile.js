import { countsOf } from '../src/services/backup/format';
import { validateData } from '../src/services/backup/validate';
import { pickIncomingFile } from '../src/services/device/inbox';
import { exportCalendar, importCalendar, previewImport } from '../src/services/ical';
import { loadOccurrences } from '../src/services/occurrences/load';
import { compareText } from '../src/utils/text';
import { instantToIso } from '../src/utils/zones';
import { device } from './fakes/device';
import { disk, pathOf } from './fakes/fileSystem';
import { media } from './fakes/media';
import { storedRows } from './store';

/** The preview of a picked file with this text or these bytes, together with its summary. */
export async function previewText(content) {
  media.document = Buffer.from(content);
  const preview = await previewImport(await pickIncomingFile(), () => {});
  return { ...preview, ...preview.summarize() };
}

/** Imports such a file, and resolves to its preview with the change's `undo`. */
export async function importText(content, choices = {}) {
  const preview = await previewText(content);
  const { alarmsSet, undo, canUndo } = await importCalendar(preview, choices, () => {});
  await alarmsSet;
  // Whatever comes in must be fit for a backup.
  const rows = await storedRows();
  validateData(rows, countsOf(rows));
  return { ...preview, undo, canUndo };
}

/** The `{ title, start, end }` of each stored occurrence in the device's zone, the earliest first. */
export async function shownDates(from, to) {
  const dates = (await loadOccurrences(from, to, device.zone)).map((each) => ({
    start: each.allDay ? each.firstDay : instantToIso(each.start, device.zone),
    end: each.allDay ? each.lastDay : instantToIso(each.end, device.zone),
    title: each.title,
  }));
  return dates.sort((a, b) => compareText(JSON.stringify(a), JSON.stringify(b)));
}

/** Every row but those that remember what files said. */
export const storedEvents = async () => ({ ...(await storedRows()), importedMeetings: [] });

export const textOfFile = ({ uri }) => disk.get(pathOf(uri)).toString();

export const exportText = async () => textOfFile(await exportCalendar(() => {}));

/** A summary's notices of one kind, as the titles for each reason. */
export const byReason = (notices) =>
  Object.fromEntries(notices.map(({ reason, items }) => [reason, items.map(({ title }) => title)]));
