import { t } from '../../../locales';
import { UserError } from '../../../utils/UserError';
import { PRODUCT_ID } from '../format';
import { unsplitUid } from '../googleParts';
import { inSteps, shareOf } from '../steps';
import { arrivalsOf, groupEntries } from './arrivals';
import { cutCalendars, parseComponent, textOf } from './components';
import { titleOf } from './details';
import { readEntry } from './entry';
import { readTexts } from './texts';
import { readZones } from './zones';

// For each event, task and journal entry of a calendar, a function that reads it.
function readersOf({ header, vevent, vtodo, vjournal, vtimezone }, clock) {
  const { first } = parseComponent(header);
  const calendar = {
    zones: readZones(vtimezone, textOf(first['x-wr-timezone']), clock),
    isOurs: textOf(first.prodid) === PRODUCT_ID,
    isCancellation: textOf(first.method).toUpperCase() === 'CANCEL',
  };
  const skip = (reason) => (lines) => () => ({ reason, title: titleOf(parseComponent(lines)) });
  return [
    ...vevent.map((lines) => () => readEntry(parseComponent(lines), calendar)),
    ...vtodo.map(skip('task')),
    ...vjournal.map(skip('journal')),
  ];
}

// The edited dates and later parts of a series repeat its text and guests, and are not counted again.
function changesOf(entries) {
  const changes = new Map();
  for (const { uid, writtenStart, title, content } of entries.filter(({ reason }) => !reason)) {
    for (const reason of content.changes) {
      changes.set(reason + title + (unsplitUid(uid) || writtenStart), { reason, title });
    }
  }
  return [...changes.values()];
}

/**
 * Reads a picked file, and touches no data. Resolves to its `arrivals`, the entries that are
 * `leftOut`, and a `{ reason, title }` for whatever comes `changed`.
 */
export async function readCalendarFile(file, clock, onProgress) {
  const texts = await readTexts(file, shareOf(onProgress, 0, 0.2));
  const readers = texts.flatMap(cutCalendars).flatMap((calendar) => readersOf(calendar, clock));
  if (readers.length === 0) throw new UserError(t('calendarFiles.noEvents'));

  const entries = [];
  await inSteps(readers, shareOf(onProgress, 0.2, 0.7), (read) => entries.push(read()));
  const arrivals = [];
  await inSteps(groupEntries(entries), shareOf(onProgress, 0.7, 1), (group) =>
    arrivals.push(arrivalsOf(group)),
  );

  return {
    arrivals: arrivals.flat(),
    leftOut: entries.filter(({ reason }) => reason),
    changed: changesOf(entries),
  };
}
