import { Share } from 'react-native';
import { eventRow, linkRow, noteRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { filesUnder } from '../../../test/fakes/fileSystem';
import { media } from '../../../test/fakes/media';
import { storeRows } from '../../../test/store';
import { tickClock } from '../../store/clockStore';
import { sweepOutbox } from '../device/outbox';
import { loadNoteToShare, prepareNote } from '.';
import { fileNameFor } from './fileName';

const run = async (options) =>
  (await prepareNote(await loadNoteToShare('n'), options, () => {})).openSheet();

test.each([
  ['', 'Note.pdf'],
  ['///', 'Note.pdf'],
  ['..', 'Note.pdf'],
  ['Q1: plan / "final"?', 'Q1 plan final.pdf'],
  ['../../secret', 'secret.pdf'],
  ['con', 'con_.pdf'],
  ['😀'.repeat(200), `${'😀'.repeat(45)}.pdf`],
  ['[Draft] 50% ^ #2', '[Draft] 50% ^ #2.pdf'],
])('title %# gives a file name that the phone accepts', async (title, name) => {
  expect(fileNameFor(title, 'pdf')).toBe(name);
  await storeRows({ notes: [noteRow('n', { title, body: 'text' })] });
  await run({ asPdf: true });
  expect(media.shared).toMatchObject([{ name, mimeType: 'application/pdf' }]);
});

test('shared text is the title, the event and its date, then the body', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await storeRows({
    events: [eventRow('Vendor sync', '2027-03-15T13:00')],
    notes: [noteRow('n', { title: 'Minutes', body: 'One\nTwo' })],
    noteEventLinks: [linkRow('n', 'Vendor sync')],
  });
  await run({ asPdf: false });
  expect(share).toHaveBeenCalledWith({
    message: 'Minutes\nVendor sync, Mon 15 Mar 2027, 13:00 – 14:00\n\nOne\nTwo',
  });
});

test('minutes name their meeting once, and end with their last action', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await storeRows({
    events: [eventRow('Sync', '2027-03-15T13:00')],
    notes: [noteRow('n', { title: 'Sync', body: '- [ ] Pay\n- [ ] ' })],
    noteEventLinks: [linkRow('n', 'Sync')],
  });
  await run({ asPdf: false });
  expect(share).toHaveBeenLastCalledWith({
    message: 'Sync\nMon 15 Mar 2027, 13:00 – 14:00\n\n☐ Pay',
  });
  await run({ asPdf: true });
  expect(media.printed[0].html.match(/☐/g)).toHaveLength(1);
});

test('text too long for the share sheet goes whole, as a file that the next launch sweeps', async () => {
  const body = 'é'.repeat(600_000);
  await storeRows({ notes: [noteRow('n', { title: '', body })] });
  await run({ asPdf: false });
  expect(media.shared[0].bytes.toString()).toBe(body);
  await sweepOutbox();
  expect(filesUnder('/cache')).toEqual([]);
});

test("shared text and the PDF draw the boxes, and follow the phone's 12-hour clock", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  device.is24Hour = false;
  tickClock();
  await storeRows({
    events: [eventRow('Sync', '2027-03-15T13:00')],
    notes: [noteRow('n', { body: '- [ ] Call <Bob>\n  * [X] Pay\na [x] b' })],
    noteEventLinks: [linkRow('n', 'Sync')],
  });
  await run({ asPdf: false });
  expect(share).toHaveBeenLastCalledWith({
    message: 'n\nSync, Mon 15 Mar 2027, 1:00 PM – 2:00 PM\n\n☐ Call <Bob>\n  ☑ Pay\na [x] b',
  });
  await run({ asPdf: true });
  expect(media.printed[0].html.replace(/<[^>]+>/g, '')).toContain(
    '1:00 PM – 2:00 PM\n☐Call &#60;Bob&#62;☑Paya [x] b',
  );
});

test("an untitled note's PDF is headed by its first line, once", async () => {
  await storeRows({ notes: [noteRow('n', { title: '', body: '\nRoof plan\nTiles first' })] });
  await run({ asPdf: true });
  const page = media.printed[0].html.split('<body>')[1];
  expect(page.replace(/<[^>]+>/g, '')).toBe('Roof plan\nTiles first');
  expect(page).toContain('>Roof plan</h1>');
});

test('shared text and the PDF show the result of the marks, and all else as typed', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const typed = '2*3*4 snake_case #5 <img src=x> &amp; \\*';
  const body = `# Plan\n* **Roof** first\n  1. Tiles\n- [ ] \n- [ ] Pay due:2027-01-15\n- [ ] Go due:2028-01-03\n${typed}`;
  await storeRows({ notes: [noteRow('n', { body })] });
  await run({ asPdf: false });
  expect(share).toHaveBeenLastCalledWith({
    message: `n\n\nPlan\n• Roof first\n  1. Tiles\n☐ Pay due Fri 15 Jan\n☐ Go due Mon 3 Jan 2028\n${typed}`,
  });
  await run({ asPdf: true });
  const { html } = media.printed[0];
  for (const drawn of [
    '>Plan</h3>',
    '<b>Roof</b>',
    'item depth1',
    '>due Fri 15 Jan<',
    '&#38;amp;',
  ]) {
    expect(html).toContain(drawn);
  }
  expect(html).not.toContain('<img');
});
