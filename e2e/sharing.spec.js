import { readFile } from 'node:fs/promises';
import JSZip from 'jszip';
import { eventRow, linkRow, noteRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';
import { exportPdf } from './support/pdf';

// Sky over grass, stored on its side with an orientation tag and a position, as a camera does.
const PORTRAIT = 'test/fixtures/portrait-with-gps.jpg';
const A4 = [210, 297];

const BODY = `Agreed today:\n1. The roof comes first.\n\n<script>x</script>\nمرحبا بالعالم\n${'long'.repeat(60)}`;
const VISIT = {
  categories: [{ id: 'c', name: 'Clients', color: '#039BE5', scope: 'note' }],
  events: [eventRow('Site visit', '2027-03-15T13:00')],
  notes: [noteRow('Minutes', { body: BODY, categoryId: 'c' })],
  noteEventLinks: [linkRow('Minutes', 'Site visit')],
};

test.beforeEach(async ({ page, app }) => {
  await page.addInitScript(() => {
    window.print = () => {};
  });
  await app.seed(VISIT, '/notes/Minutes');
});

test('acceptance 9: the PDF is A4, with the text and both images', async ({ page, app }, info) => {
  await app.addPhotos([PORTRAIT, 'assets/icon.png']);
  await app.field('Title').fill('Minutes, final');
  const { printer, pages } = await exportPdf(page, app, info.outputPath('note.pdf'));

  for (const { millimetres } of pages) expect(millimetres).toEqual(A4);
  for (const text of [
    'Minutes, final',
    'Clients',
    'Site visit',
    'Mon 15 Mar 2027',
    'The roof comes first.',
    '<script>x</script>',
    'long'.repeat(60),
  ]) {
    expect(pages[0].text).toContain(text);
  }
  expect(pages.flatMap(({ images }) => images)).toEqual([
    { width: 1536, height: 2048 },
    { width: 1024, height: 1024 },
  ]);
  await expect(printer.getByText('مرحبا بالعالم')).toHaveCSS('direction', 'rtl');
});

test('20 portrait photos all appear, whole and upright', async ({ page, app }, info) => {
  test.slow();
  await app.addPhotos(Array(20).fill(PORTRAIT));
  const { printer, pages } = await exportPdf(page, app, info.outputPath('note.pdf'));
  // A photo split over two pages would be drawn on both.
  expect(pages.flatMap(({ images }) => images)).toEqual(
    Array(20).fill({ width: 1536, height: 2048 }),
  );
  const topIsSky = await printer.locator('img').evaluateAll((images) =>
    images.map((image) => {
      const context = new OffscreenCanvas(1, 3).getContext('2d');
      context.drawImage(image, 0, 0, 1, 3);
      const [, green, blue] = context.getImageData(0, 0, 1, 1).data;
      return blue > green;
    }),
  );
  expect(topIsSky).toEqual(Array(20).fill(true));
});

test("a photo's GPS tag is gone from what is stored", async ({ page, app }) => {
  await app.addPhotos([PORTRAIT]);
  await page.goto('/settings');
  const zip = await JSZip.loadAsync(await app.exportBackup());
  const stored = await zip.file(/^photos\//)[0].async('nodebuffer');
  const marks = (bytes) => ['Exif', 'WGS-84'].filter((mark) => bytes.includes(mark));
  expect([marks(await readFile(PORTRAIT)), marks(stored)]).toEqual([['Exif', 'WGS-84'], []]);
});

test('a black drawing on a clear ground is stored on white', async ({ page, app }) => {
  const png = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    canvas.getContext('2d').fillRect(0, 0, canvas.width / 2, canvas.height);
    return canvas.toDataURL().split(',')[1];
  });
  await app.addPhotos([
    { name: 'sketch.png', mimeType: 'image/png', buffer: Buffer.from(png, 'base64') },
  ]);
  const thumbnail = app.button('Photo 1 of 1').locator('img');
  const greys = await thumbnail.evaluate(async (image) => {
    await image.decode();
    const context = new OffscreenCanvas(100, 1).getContext('2d');
    context.drawImage(image, 0, 0, 100, 1);
    return [10, 90].map((x) => context.getImageData(x, 0, 1, 1).data[0]);
  });
  expect(greys).toEqual([0, 255]);
});

test('a file that is no image gets a message, and adds nothing', async ({ app }) => {
  await app.press('Add photo');
  const file = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Dear diary') };
  await app.chooseFiles('Gallery', file, app.pickFromMenu);
  await expect(app.text('1 image could not be read')).toBeVisible();
  await expect(app.button(/^Photo \d/)).toHaveCount(0);
});

test('where the browser cannot share, the text just typed is copied', async ({
  page,
  context,
  app,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => delete Navigator.prototype.share);
  await app.field('Note text').fill('One\nTwo');
  await app.press('More actions');
  await app.pickFromMenu('Share');
  await expect(app.text('Note copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Minutes\nSite visit, Mon 15 Mar 2027, 13:00 – 14:00\n\nOne\nTwo',
  );
});
