import { Share } from 'react-native';
import { eventRow, linkRow, noteRow } from '../../../test/data/rows';
import { putFile } from '../../../test/fakes/fileSystem';
import { media } from '../../../test/fakes/media';
import { storeRows } from '../../../test/store';
import { listDays } from '../../utils/days';
import { loadEventNotes } from '../notes/links';
import { originalStartOf } from '../occurrences/series';
import { addPhotos } from '../photos';
import { prepareMinutes } from '.';

// Half past midnight in Berlin, where the device is: the day after the series' own.
const DAILY = eventRow('Daily', '2026-01-01T23:30', {
  recurrence: 'daily',
  timeZone: 'Europe/London',
});
const DAYS = listDays('2026-01-01', 200);

const storeMinutes = (bodyOf) =>
  storeRows({
    events: [DAILY],
    notes: [
      noteRow('Agenda', { body: 'Always' }),
      ...DAYS.map((day, number) => noteRow(day, { title: 'Daily', body: bodyOf(number) })),
    ],
    noteEventLinks: [
      linkRow('Agenda', 'Daily'),
      ...DAYS.map((day) => linkRow(day, 'Daily', originalStartOf(DAILY, day))),
    ],
  });

const prepare = (filter, asPdf) =>
  prepareMinutes({ eventId: 'Daily', ...filter }, { asPdf }, () => {});

async function sectionsOf(filter) {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await (await prepare(filter, false)).openSheet();
  return share.mock.lastCall[0].message.replace(/\n─+/g, '').split('\n\n').slice(1);
}

test("every note goes once, the series' own first, and a rare word is found far back", async () => {
  await storeMinutes((number) => `Item ${number}!`);
  const sections = await sectionsOf({});
  expect(sections[0]).toBe('Whole series · Agenda\nAlways');
  expect(sections.slice(1).map((text) => text.split('\n')[1])).toEqual(
    DAYS.map((_, number) => `Item ${199 - number}!`),
  );
  expect(await sectionsOf({ query: '103! item' })).toEqual(['Wednesday 15 April 2026\nItem 103!']);
});

test('a range goes by the days that the user sees, and includes both', async () => {
  await storeMinutes(String);
  expect(await sectionsOf({ from: '2026-01-03', to: '2026-01-04' })).toEqual([
    'Sunday 4 January 2026\n2',
    'Saturday 3 January 2026\n1',
  ]);
  await expect(sectionsOf({ to: '2026-01-01' })).rejects.toThrow('nothing to share');
});

test("photos share the printer's room, and past it the user hears what to narrow", async () => {
  await storeMinutes(String);
  for (const [number, day] of DAYS.slice(0, 61).entries()) {
    // Every other file is too heavy for a sixtieth of the room.
    const label = day.padEnd(number % 2 === 0 ? 0 : 150_000);
    const image = JSON.stringify({ width: 2048, height: 2048, label });
    await addPhotos(day, [putFile('/cache/picked.jpg', image)]);
  }
  await expect(prepare({}, true)).rejects.toThrow('at most 60 photos. Choose fewer dates');
  await prepare({ from: '2026-01-03' }, true);
  const images = media.printedImages();
  expect(images.map(({ label }) => label.trim())).toEqual(DAYS.slice(1, 61).reverse());
  expect(images.map(({ width }) => width)).toEqual(Array(30).fill([2048, 528]).flat());

  await prepare({ query: '1' }, true);
  expect(media.printedImages()).toEqual([]);
  const { own, series } = await loadEventNotes({ eventId: 'Daily', day: DAYS[0] });
  expect([own[0].firstPhoto, series[0].firstPhoto]).toEqual([expect.stringMatching(/jpg$/), null]);
});

test('minutes of more than a thousand pages are refused as a PDF, and go as text', async () => {
  await storeMinutes(() => 'word '.repeat(2100));
  await expect(prepare({}, true)).rejects.toThrow('choose fewer dates');
  await (await prepare({}, false)).openSheet();
  expect(media.shared).toMatchObject([{ name: 'Minutes of Daily.txt' }]);
});

test("a page that its markup makes too heavy for Android's printer is refused", async () => {
  await storeMinutes((number) => (number === 0 ? '- <\n'.repeat(245_000) : ''));
  await expect(prepare({}, true)).rejects.toThrow('too long for one PDF');
  expect(media.printed).toEqual([]);
});
