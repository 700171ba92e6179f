import { Share } from 'react-native';
import { eventRow, linkRow, noteRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { filesUnder } from '../../../test/fakes/fileSystem';
import { media } from '../../../test/fakes/media';
import { storeRows } from '../../../test/store';
import { tickClock } from '../../store/clockStore';
import { sweepOutbox } from '../device/outbox';
import { prepareNotePdf, prepareNoteShare } from '.';
import { fileNameFor } from './fileName';

const run = async (prepare) => (await prepare('n', () => {})).openSheet();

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
  await run(prepareNotePdf);
  expect(media.shared).toMatchObject([{ name, mimeType: 'application/pdf' }]);
});

test('shared text is the title, the event and its date, then the body', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await storeRows({
    events: [eventRow('Vendor sync', '2027-03-15T13:00')],
    notes: [noteRow('n', { title: 'Minutes', body: 'One\nTwo' })],
    noteEventLinks: [linkRow('n', 'Vendor sync')],
  });
  await run(prepareNoteShare);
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
  await run(prepareNoteShare);
  expect(share).toHaveBeenLastCalledWith({
    message: 'Sync\nMon 15 Mar 2027, 13:00 – 14:00\n\n☐ Pay',
  });
  await run(prepareNotePdf);
  expect(media.printed[0].html.match(/☐/g)).toHaveLength(1);
});

test('text too long for the share sheet goes whole, as a file that the next launch sweeps', async () => {
  const body = 'é'.repeat(600_000);
  await storeRows({ notes: [noteRow('n', { title: '', body })] });
  await run(prepareNoteShare);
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
  await run(prepareNoteShare);
  expect(share).toHaveBeenLastCalledWith({
    message: 'n\nSync, Mon 15 Mar 2027, 1:00 PM – 2:00 PM\n\n☐ Call <Bob>\n  ☑ Pay\na [x] b',
  });
  await run(prepareNotePdf);
  expect(media.printed[0].html.replace(/<[^>]+>/g, '')).toContain(
    '1:00 PM – 2:00 PM\n☐Call &#60;Bob&#62;  ☑Paya [x] b',
  );
});

test("an untitled note's PDF is headed by its first line, once", async () => {
  await storeRows({ notes: [noteRow('n', { title: '', body: '\nRoof plan\nTiles first' })] });
  await run(prepareNotePdf);
  const page = media.printed[0].html.split('<body>')[1];
  expect(page.replace(/<[^>]+>/g, '')).toBe('Roof plan\nTiles first');
  expect(page).toContain('>Roof plan</h1>');
});
