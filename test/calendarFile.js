import { pickIncomingFile } from '../src/services/device/inbox';
import { importCalendar, previewImport } from '../src/services/ical';
import { loadOccurrences } from '../src/services/occurrences/load';
import { compareText } from '../src/utils/text';
import { instantToIso } from '../src/utils/zones';
import { device } from './fakes/device';
import { media } from './fakes/media';

/** The preview of a picked file with this text, or these bytes. */
export async function previewText(content) {
  media.document = Buffer.from(content);
  return previewImport(await pickIncomingFile(), () => {});
}

/** Imports such a file, and resolves to its preview with the change's `undo`. */
export async function importText(content, choices = {}) {
  const preview = await previewText(content);
  const { alarmsSet, undo } = await importCalendar(preview, choices, () => {});
  await alarmsSet;
  return { ...preview, undo };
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
