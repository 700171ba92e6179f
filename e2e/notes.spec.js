import { readFile } from 'node:fs/promises';
import { eventRow, noteRow, reminderRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';

async function addTwoPhotos(app) {
  await app.press('Add photo');
  await app.chooseFiles('Gallery', ['assets/icon.png', 'assets/splash.png'], app.pickFromMenu);
  await app.button('Photo 2 of 2').waitFor();
}

test('acceptance 1: a fresh install has no notes and nothing today', async ({ page, app }) => {
  await page.goto('/notes');
  await expect(app.text('No notes yet')).toBeVisible();
  await expect(app.text('Nothing scheduled today')).toBeVisible();
});

test('acceptance 7: changing a link leaves it on the second event only', async ({ page, app }) => {
  const events = [eventRow('First', '2027-01-07T09:00'), eventRow('Second', '2027-01-08T09:00')];
  await app.seed({ events, notes: [noteRow('Plan')] }, '/notes/Plan');
  await app.press(/^Linked event/);
  await app.press(/^First, /);
  await app.press('Change event');
  await app.press(/^Second, /);
  await app.press(/^Linked event, Second/);
  await expect(app.button('Unlink Plan')).toBeVisible();
  await page.goto('/events/First');
  await expect(app.text('No linked notes yet')).toBeVisible();
});

test('acceptance 8: the pinned note is first, and search ignores case', async ({ page, app }) => {
  const notes = ['budget', 'roof', 'trip'].map((body, index) =>
    noteRow(`Note ${index}`, { body, updatedAt: `2026-12-0${index + 1}T00:00:00.000Z` }),
  );
  await app.seed({ notes }, '/notes');
  await app.hold(app.button(/^Note 0/));
  await page.mouse.up();
  await app.pickFromMenu('Pin');
  const topOf = async (name) => (await app.button(name).boundingBox()).y;
  await expect
    .poll(async () => (await topOf(/^Note 0.*Pinned/)) < (await topOf(/^Note 2/)))
    .toBe(true);
  await app.field('Search notes').fill('BUDGET');
  await expect(app.button(/^Note \d/)).toHaveText([/Note 0/]);
});

test('acceptance 9: the PDF is A4, with the text and both images', async ({
  page,
  context,
  app,
}, info) => {
  // The print dialog would block the page, so the test prints the same HTML itself.
  await page.addInitScript(() => {
    window.print = () => {};
  });
  await app.seed(
    { notes: [noteRow('Visit', { body: '<script>x</script>\nمرحبا بالعالم' })] },
    '/notes/Visit',
  );
  await addTwoPhotos(app);
  await app.press('More actions');
  await app.pickFromMenu('Export PDF');
  const printer = await context.newPage();
  await printer.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  await expect(printer.getByText('<script>x</script>')).toBeVisible();
  await expect(printer.getByText('مرحبا بالعالم')).toHaveCSS('direction', 'rtl');
  const pdf = (
    await printer.pdf({ preferCSSPageSize: true, path: info.outputPath('note.pdf') })
  ).toString('latin1');
  expect(pdf).toMatch(/MediaBox \[0 0 59[45][.\d]* 84[12]/);
  expect(pdf.match(/\/DCTDecode/g)).toHaveLength(2);
});

test('acceptance 10 and 11: a backup outlasts a wipe, and a text file changes nothing', async ({
  page,
  app,
}) => {
  const tables = { events: [eventRow('Fair', '2027-01-20')], reminders: [reminderRow('Fair', 0)] };
  await app.seed(tables, '/events/Fair');
  await app.press('New linked note');
  await app.field('Title').fill('Stand');
  await addTwoPhotos(app);
  await page.goto('/settings');
  await app.press('Export backup');
  const download = page.waitForEvent('download');
  await app.pickFromMenu('Save to folder');
  const backup = await readFile(await (await download).path());

  await app.seed({}, '/settings');
  await expect(app.text('No reminders ahead')).toBeVisible();
  await app.importFile(backup);
  await app.press('Replace all data');
  await expect(app.text('Scheduled through Wed 20 Jan 2027')).toBeVisible();
  await app.importFile(Buffer.from('Dear diary'));
  await expect(app.text('File is not a valid backup')).toBeVisible();
  await page.goto('/events/Fair');
  await app.press('Stand');
  await expect(app.button(/^Photo \d of 2/).locator('img')).toHaveCount(2);
});
