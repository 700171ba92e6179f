import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { t } from '../../../locales';
import { remember } from '../../../utils/remember';
import { isBlank, takeStart } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';
import { PRODUCT_ID, invalidCalendar } from '../format';
import { unsplitUid } from '../googleParts';
import { inSteps, stepOf } from '../steps';
import { arrivalsOf, groupEntries } from './arrivals';
import { parseComponent, textOf, unescapeText } from './components';
import { limitCopies } from './copies';
import { cutCalendars, linesOf } from './cut';
import { titleOf } from './details';
import { readEntry } from './entry';
import { listFiles } from './files';
import { readZones } from './zones';

const BATCH = { items: 500, bytes: 2 ** 20 };
// A larger file is read again for the import, so that its events are never all in memory.
const MAX_BYTES_READ_ONCE = 10 * 2 ** 20;

const SKIPPED = { vtodo: 'task', vjournal: 'journal' };

/** What a calendar says that bears on all its events. `source` is the place of its file in the zip. */
function readHeader({ header, items }, source, clock) {
  const { first } = parseComponent(header);
  const writer = textOf(first.prodid);
  const zoneTexts = items.filter(({ kind }) => kind === 'vtimezone').map(linesOf);
  const method = textOf(first.method).toUpperCase();
  return {
    source,
    name: unescapeText(textOf(first['x-wr-calname'] ?? first.name)),
    zones: readZones(zoneTexts, textOf(first['x-wr-timezone']), clock),
    method,
    isMessage: method !== '' && method !== 'PUBLISH',
    // What a guest answers or proposes is not the event.
    isReply: /^(REPLY|(DECLINE)?COUNTER|REFRESH)$/.test(method),
    isOwnExport: writer === PRODUCT_ID,
    omitsUnchanged: /microsoft|outlook|exchange/i.test(writer),
    repeatsInDeviceZone: /simple mobile tools|simple calendar|fossify/i.test(writer),
  };
}

function toSource(headers, fileName) {
  const name = [headers[0].name, fileName, t('calendarFiles.unnamed')]
    .map((each) => takeStart(each.replace(/[\0-\x20]+/g, ' ').trim(), MAX_NAME_LENGTH).trim())
    .find((each) => !isBlank(each));
  return { name, isMessage: headers.every(({ isMessage }) => isMessage) };
}

// All that a file says of one meeting is in one batch, however its name is escaped.
function toBatches(items) {
  const [batches, batchByName] = [[[]], new Map()];
  let bytes = 0;
  for (const item of items) {
    if (batches.at(-1).length >= BATCH.items || bytes >= BATCH.bytes) {
      batches.push([]);
      bytes = 0;
    }
    const name = unsplitUid(item.name.replace(/[\\\0-\x20]/g, ''));
    const batch = batchByName.get(name) ?? batches.at(-1);
    if (name) batchByName.set(name, batch);
    batch.push(item);
    bytes += item.to - item.from;
    item.name = '';
  }
  return batches;
}

// The edited dates and later parts of a series repeat its text and guests, and are not counted again.
function changesOf(entries) {
  const changes = new Map();
  for (const { uid, writtenStart, title, content, calendar, reason: leftOut } of entries) {
    for (const reason of leftOut ? [] : content.changes) {
      const change = { reason, title, source: calendar.source };
      changes.set(reason + title + (unsplitUid(uid) || writtenStart), change);
    }
  }
  return [...changes.values()];
}

function readItem(item, zone) {
  const [component, calendar] = [parseComponent(linesOf(item)), item.calendar.factsIn(zone)];
  const entry =
    item.kind in SKIPPED
      ? { reason: SKIPPED[item.kind], title: titleOf(component), calendar }
      : readEntry(component, calendar);
  return Object.assign(entry, { item });
}

// Each arrival's `readIn(zone)` gives a map from a UID to its arrival, as a device in that zone reads it.
function readGroup(entries, countCopies) {
  const items = entries.map(({ item }) => item);
  const readIn = remember((zone) => {
    const again = items.map((item) => readItem(item, zone));
    return new Map(arrivalsOf(again).map((arrival) => [arrival.uid, arrival]));
  });
  return arrivalsOf(entries, countCopies).map((arrival) => Object.assign(arrival, { readIn }));
}

async function readBatch(items, zone, countCopies, onProgress) {
  const entries = [];
  await inSteps(items, onProgress, (item) => entries.push(readItem(item, zone)));
  const arrivals = groupEntries(entries).flatMap((group) => readGroup(group, countCopies));
  const leftOut = entries
    .filter(({ reason }) => reason)
    .map(({ reason, title, uid, calendar }) => ({ reason, title, uid, source: calendar.source }));
  // Copied, since a title that was sliced from its event's text would keep all of that in memory.
  return { arrivals, ...JSON.parse(JSON.stringify({ leftOut, changed: changesOf(entries) })) };
}

/**
 * Opens a picked file, and touches no data. `sources` has a `{ name, isMessage }` for it, or for each
 * calendar file in it if it `isZip`, and `emptyFiles` names the others. Each of `batches` is a function
 * that resolves to some `arrivals`, whether that `isWholeFile`, and a `{ reason, title, source }` for all
 * that is `leftOut` or `changed`.
 */
export async function openCalendarFile(file, clock, onProgress) {
  const { isZip, size, files } = await listFiles(file);
  const [sources, emptyFiles, itemLists] = [[], [], []];
  for (const [index, { name, read }] of files.entries()) {
    const onShare = stepOf(onProgress, index, files.length);
    const calendars = await cutCalendars(await read(), onShare);
    const source = sources.length;
    for (const calendar of calendars) {
      calendar.factsIn = remember((zone) => readHeader(calendar, source, { ...clock, zone }));
      itemLists.push(calendar.items.filter(({ kind }) => kind !== 'vtimezone'));
    }
    const headers = calendars.map(({ factsIn }) => factsIn(clock.zone));
    if (headers.length === 0) emptyFiles.push(name);
    else sources.push(toSource(headers, name));
  }
  if (sources.length === 0) throw invalidCalendar('notCalendar');
  const items = itemLists.flat();
  if (items.length === 0) throw new UserError(t('calendarFiles.noEvents'));

  const copiesIn = limitCopies();
  const batches = toBatches(items).map((batch, index, all) => {
    let kept;
    return async (onBatchProgress) => {
      const found = kept ?? (await readBatch(batch, clock.zone, copiesIn(index), onBatchProgress));
      if (size <= MAX_BYTES_READ_ONCE) kept = found;
      return { ...found, isWholeFile: all.length === 1 };
    };
  });
  return { isZip, sources, emptyFiles, batches };
}
