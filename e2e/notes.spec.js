import { eventRow, noteRow, notesByAge, reminderRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';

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
  await app.press(/^Linked event/);
  await app.press('Change event');
  await app.press(/^Second, /);
  await app.press(/^Linked event, Second/);
  await app.press('Open event');
  await expect(app.button('Unlink Plan')).toBeVisible();
  await page.goto('/events/First');
  await expect(app.text('No linked notes yet')).toBeVisible();
});

test('acceptance 8: the pinned note is first, and search ignores case', async ({ page, app }) => {
  const notes = notesByAge(['budget', 'roof', 'trip']);
  await app.seed({ notes }, '/notes');
  await app.hold(app.button(/^Note 0/), app.button('Pin'));
  await page.mouse.up();
  await app.pickFromMenu('Pin');
  const topOf = async (name) => (await app.button(name).boundingBox()).y;
  await expect
    .poll(async () => (await topOf(/^Note 0.*Pinned/)) < (await topOf(/^Note 2/)))
    .toBe(true);
  await app.field('Search notes').fill('BUDGET');
  await expect(app.button(/^Note \d/)).toHaveText([/Note 0/]);
});

test('dictation is unavailable in a browser, and typing still works', async ({ page, app }) => {
  await page.goto('/notes');
  await app.press('New note');
  await app.press('Dictate');
  await expect(app.text('Voice input unavailable')).toBeVisible();
  await app.field('Note text').pressSequentially('Every letter');
  await page.waitForTimeout(100);
  await page.goBack();
  await expect(app.button('Every letter')).toBeVisible();
});

test('a title too long to store is not lost by leaving', async ({ page, app }) => {
  await page.goto('/notes');
  await app.press('New note');
  await app.field('Title').fill('x'.repeat(201));
  await app.press('Back');
  await expect(app.text(/use at most 200 characters/)).toBeVisible();
  await app.press('Keep editing');
  await expect(app.field('Title')).toHaveValue('x'.repeat(201));
});

test('acceptance 10 and 11: a backup outlasts a wipe, and a text file changes nothing', async ({
  page,
  app,
}) => {
  const tables = { events: [eventRow('Fair', '2027-01-20')], reminders: [reminderRow('Fair', 0)] };
  await app.seed(tables, '/events/Fair');
  await app.press('New linked note');
  await app.field('Title').fill('Stand');
  await app.addPhotos(['assets/icon.png', 'assets/splash.png']);
  await page.goto('/settings');
  const backup = await app.exportBackup();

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
