import JSZip from 'jszip';
import { byReason, importText, previewText, shownDates } from '../../../test/calendarFile';
import { backupZip } from '../../../test/data/backupZip';
import {
  valarm,
  vcalendar,
  vevent,
  vtimezone,
  workCalendar,
} from '../../../test/data/calendarText';
import { createRandom } from '../../../test/data/random';
import { edit, settled } from '../../../test/edit';
import { faults } from '../../../test/fakes/faults';
import { storeRows, storedRows } from '../../../test/store';
import { UserError } from '../../utils/UserError';
import { loadHiddenCategories, saveHiddenCategories } from '../calendarFilter';
import { importCalendar, previewImport } from '.';
import { MAX_CALENDAR_BYTES } from './format';

const withTitle = (title) => vcalendar(vevent('DTSTART:20270104', `SUMMARY:${title}`));
const CAFE = withTitle('Café');
const titles = async () => (await storedRows()).events.map(({ title }) => title);

function zipOf(files) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: 'nodebuffer' });
}

test.each([
  ['old Mac line ends', CAFE.replaceAll('\n', '')],
  ['doubled line ends', CAFE.replaceAll('\r\n', '\r\r\n\r\n')],
  ['spaces after each line', CAFE.replaceAll('\r', ' \r')],
  ['small letters', CAFE.replace(/[A-Z]{3,}/g, (word) => word.toLowerCase())],
  ['a first line that starts as a zip does', `PKW timetable\r\n${CAFE}`],
  ['no last line end', CAFE.trim()],
  ['a fold inside a letter', Buffer.from(withTitle('Caf\xc3\r\n \xa9'), 'latin1')],
])('a file with %s reads the same', async (_, content) => {
  const { leftOut, changed } = await importText(content);
  expect([await titles(), leftOut, changed]).toEqual([['Café'], [], []]);
});

test('letters that are not UTF-8 are named in the preview', async () => {
  expect(byReason((await previewText(Buffer.from(CAFE, 'latin1'))).changed)).toEqual({
    encoding: ['Caf\ufffd'],
  });
});

test('a zip gives every calendar in it', async () => {
  const files = {
    'a/Work.ICS': CAFE,
    'b.ics': withTitle('One') + withTitle('Two'),
    '__MACOSX/._b.ics': 'litter',
    'readme.txt': 'Hello',
    'Empty.ics': '',
  };
  const { calendars, leftOut } = await importText(await zipOf(files));
  expect([calendars, byReason(leftOut)]).toMatchObject([
    [
      { name: 'Work', count: 1 },
      { name: 'b', count: 2 },
    ],
    { file: ['Empty'] },
  ]);
  expect(await titles()).toEqual(['Café', 'One', 'Two']);
});

test("Undo takes back the categories of a zip's calendars", async () => {
  const before = await storedRows();
  const { undo } = await importText(await zipOf({ 'Work.ics': CAFE }), { namesCategories: true });
  expect((await storedRows()).categories).toMatchObject([{ name: 'Work' }]);
  await saveHiddenCategories([null]);
  await settled(undo());
  expect([await storedRows(), await loadHiddenCategories()]).toEqual([before, []]);
});

test('an import is not undone over a later change to one of its events', async () => {
  const { undo, canUndo } = await importText(workCalendar(600));
  const [{ id, start }] = (await storedRows()).events;
  await edit(id, start.slice(0, 10), 'one', { title: 'Mine' });
  const rows = await storedRows();
  expect(await canUndo()).toBe(false);
  await expect(undo()).rejects.toThrow('can no longer be undone');
  expect(await storedRows()).toEqual(rows);
});

test.each([
  ['a renamed text file', () => 'Milk, eggs', /Choose an .ics file/],
  ['a text that starts as a zip does', () => 'PK notes', /Choose an .ics file/],
  ['an empty file', () => '', /Choose an .ics file/],
  ['a cut-off file', () => workCalendar(5).slice(0, -200), /Part of it is missing/],
  ['a backup', () => backupZip({}), /Use “Import backup”/],
  ['another zip', () => zipOf({ 'a.txt': 'Hello' }), /no .ics file/],
  ['a cut-off zip', async () => (await zipOf({ 'a.ics': CAFE })).subarray(0, 90), /damaged/],
])('%s is refused with its cause', async (_, content, cause) => {
  await expect(previewText(await content())).rejects.toMatchObject({
    message: 'File is not a valid calendar',
    detail: expect.stringMatching(cause),
  });
});

test('a calendar with no events is refused', () =>
  expect(previewText(vcalendar())).rejects.toThrow('no events'));

test('a file past the limit is refused before it is read or unpacked', async () => {
  await expect(previewImport({ size: MAX_CALENDAR_BYTES + 1 }, () => {})).rejects.toThrow('100 MB');
  const zip = await zipOf({ 'a.ics': CAFE });
  zip.writeUInt32LE(MAX_CALENDAR_BYTES + 1, zip.indexOf('PK\x01\x02') + 24);
  await expect(previewText(zip)).rejects.toThrow('100 MB');
});

test('progress only grows, and an import that fails near its end stores nothing', async () => {
  const [preview, before] = [await previewText(workCalendar(600)), await storedRows()];
  const reports = [];
  function onProgress(done) {
    reports.push(done);
    if (done > 0.8) faults.failWhen((_, number) => number === 1);
  }
  await expect(importCalendar(preview, {}, onProgress)).rejects.toThrow('Injected failure');
  expect(await storedRows()).toEqual(before);
  expect(reports.length).toBeGreaterThan(10);
  expect(reports).toEqual([...reports].sort((a, b) => a - b));
});

test('seeded damage gives sound events or a message, and never a crash', async () => {
  const random = createRandom(process.env.SEED ?? 'damage');
  const whole = vcalendar(
    vtimezone('Own', ['+0100', 10, '-1SU', '03'], ['+0200', 3, '-1SU', '02']),
    vevent(
      'UID:a',
      'SUMMARY:Sync',
      'CATEGORIES:A,B',
      'DTSTART;TZID=Own:20270104T090000',
      'DURATION:PT1H',
      'RRULE:FREQ=MONTHLY;INTERVAL=1;BYDAY=1MO;UNTIL=20280101T000000Z',
      'RDATE;VALUE=PERIOD:20270105T080000Z/PT3H',
      'EXDATE:20270201T080000Z',
      valarm(':-PT5M'),
    ),
    vevent(
      'UID:a',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270301T080000Z',
      'DTSTART:20270301T100000Z',
      'DESCRIPTION:<b>Late</b>',
    ),
    vevent(
      'UID:b',
      'DTSTART;VALUE=DATE:20270104',
      'DTEND;VALUE=DATE:20270106',
      'RRULE:FREQ=WEEKLY;COUNT=9',
    ),
  );
  const pieces = [
    '',
    '0',
    '9',
    '99999',
    '-',
    ':',
    ';',
    ',',
    '"',
    '=',
    '\\',
    '\0',
    '\r\n',
    '\r\n ',
    '\r\nEND:VALARM\r\n',
    '\r\nBEGIN:VEVENT\r\n',
  ];
  function damage(text) {
    const [at, from] = [random.int(0, text.length), random.int(0, text.length)];
    const piece = random.chance(0.2) ? text.slice(from, from + 60) : random.pick(pieces);
    return text.slice(0, at) + piece + text.slice(at + random.pick([0, 1, 1, 1, 30]));
  }
  let imported = 0;
  for (let run = 0; run < 300; run += 1) {
    if (run % 3 === 0) await storeRows({});
    const text = damage(damage(damage(whole)));
    const refusal = await previewText(text).then(
      () => null,
      (error) => error,
    );
    if (refusal) expect(refusal).toBeInstanceOf(UserError);
    else await importText(text);
    if (!refusal && (await shownDates('2027-01-01', '2027-03-31')).length > 0) imported += 1;
  }
  expect(imported).toBeGreaterThan(200);
});
