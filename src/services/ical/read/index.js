import { t } from '../../../locales';
import { groupBy } from '../../../utils/groupBy';
import { UserError } from '../../../utils/UserError';
import { PRODUCT_ID } from '../format';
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

const byReason = (notices) =>
  [...groupBy(notices, ({ reason }) => reason)].map(([reason, group]) => ({
    reason,
    titles: group.map(({ title }) => title),
  }));

/**
 * Reads a picked file, and touches no data. Resolves to its `arrivals`, and to what is `leftOut` and
 * what comes `changed`, each a list of `{ reason, titles }`.
 */
export async function readCalendarFile(file, clock, onProgress) {
  const texts = await readTexts(file, shareOf(onProgress, 0, 0.2));
  const readers = texts.flatMap(cutCalendars).flatMap((calendar) => readersOf(calendar, clock));
  if (readers.length === 0) throw new UserError(t('calendarFiles.noEvents'));

  const entries = [];
  await inSteps(readers, shareOf(onProgress, 0.2, 0.7), (read) => entries.push(read()));
  const groups = [];
  await inSteps(groupEntries(entries), shareOf(onProgress, 0.7, 1), (group) =>
    groups.push(arrivalsOf(group)),
  );

  const changes = entries
    .filter(({ reason, content }) => !reason && content.changes.length > 0)
    .flatMap(({ title, content }) =>
      [...new Set(content.changes)].map((reason) => ({ reason, title })),
    );
  return {
    arrivals: groups.flat(),
    leftOut: byReason(entries.filter(({ reason }) => reason)),
    changed: byReason(changes),
  };
}
