import { readFile } from 'node:fs/promises';
import { backupZip } from '../test/data/backupZip';
import { vcalendar, vevent, workCalendar } from '../test/data/calendarText';
import { expect, test } from './support/fixtures';

const meeting = (title, start, rule) =>
  vevent(
    `UID:${title}@example.com`,
    `SUMMARY:${title}`,
    `DTSTART;TZID=Europe/Berlin:${start}00`,
    'DURATION:PT1H',
    `RRULE:${rule};UNTIL=20271231T225959Z`,
  );
const YEAR = vcalendar(
  meeting('Vendor sync', '20270106T1300', 'FREQ=WEEKLY'),
  meeting('Board', '20270104T1000', 'FREQ=MONTHLY;BYDAY=1MO'),
  meeting('Stretch', '20270104T1000', 'FREQ=HOURLY'),
);
const SYNC = /^Vendor sync, 13:00 to 14:00/;

const pickCalendar = (app, content) =>
  app.chooseFiles('Import calendar', {
    name: 'work.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(content),
  });

async function importYear(page, app) {
  await page.goto('/settings');
  await pickCalendar(app, YEAR);
  await expect(app.text('From Mon 4 Jan 2027 to Wed 29 Dec 2027')).toBeVisible();
  await expect(app.text('Stretch')).toBeVisible();
  await app.press('Import');
  await app.text('2 events imported').waitFor();
}

test('a year of meetings shows in every view, reminds, and keeps a note when imported again', async ({
  page,
  app,
}) => {
  await importYear(page, app);
  await app.tab('Calendar');
  await expect(app.button('Wednesday 13 January 2027, 1 event')).toBeVisible();
  for (const view of ['week', 'day']) {
    await page.goto(`/calendar/${view}/2027-07-07`);
    await expect(app.button(SYNC)).toBeVisible();
  }

  await app.tab('Settings');
  await expect(app.text(/Scheduled through/)).toBeVisible();
  await page.clock.fastForward('45:00');
  const alerts = () => page.evaluate(() => window.notifications.map(({ title }) => title));
  await expect.poll(alerts).toEqual(['Vendor sync']);
  await page.evaluate(() => window.notifications[0].onclick());
  await app.press('New linked note');
  await app.field('Note text').fill('Ask about prices');
  await app.press('Back');
  await expect(app.button(/^Unlink/)).toBeVisible();

  await page.goto('/settings');
  await pickCalendar(app, YEAR.replace('SUMMARY:Vendor sync', '$&\r\nLOCATION:Room 2'));
  await expect(app.text('1 changed, 1 unchanged')).toBeVisible();
  await app.press('Import');
  await app.text('1 event imported').waitFor();
  await page.goto('/calendar/day/2027-01-06');
  await app.press(SYNC);
  await expect(app.text('Ask about prices')).toBeVisible();
  await expect(app.text('Room 2').last()).toBeVisible();
});

test('a date, its series and the whole calendar leave as files', async ({ page, app }) => {
  async function download(button, choose) {
    await app.press(button);
    const [file] = await Promise.all([page.waitForEvent('download'), choose()]);
    return `${file.suggestedFilename()}\n${await readFile(await file.path(), 'utf8')}`;
  }
  await importYear(page, app);
  const all = await download('Export calendar', () => app.pickFromMenu('Save to folder'));
  expect(all).toMatch(/^calendar-notes-2027-01-06-\d+\.ics.*SUMMARY:Board.*SUMMARY:Vendor sync/s);

  await page.goto('/calendar/day/2027-01-13');
  await app.press(SYNC);
  const date = await download('Share', () => app.press('This event only'));
  expect(date).toMatch(/^Vendor sync 2027-01-13\.ics.*TZID:Europe\/Berlin.*20270113T130000/s);
  expect(date).not.toContain('WEEKLY');
  const series = await download('Share', () => app.press('All events'));
  expect(series).toMatch(/20270106T130000.*FREQ=WEEKLY/s);
  expect(series).not.toContain('Board');
});

test('a large import shows growing progress, and can be undone', async ({ page, app }) => {
  test.slow();
  await page.goto('/settings');
  await page.evaluate(() => {
    window.percents = new Set();
    new MutationObserver((changes) =>
      changes.forEach(({ target }) => window.percents.add(target.ariaValueNow)),
    ).observe(document.body, {
      subtree: true,
      attributeFilter: ['aria-valuenow'],
    });
  });
  await pickCalendar(app, workCalendar(20_000));
  await app.button('Import').waitFor({ timeout: 60_000 });
  await app.press('Import');
  await app.text('19,000 events imported').waitFor({ timeout: 60_000 });
  await app.press('Undo');
  expect(await page.evaluate(() => window.percents.size)).toBeGreaterThan(3);
  await page.getByRole('progressbar').waitFor({ state: 'hidden', timeout: 60_000 });
  await app.press('Export calendar');
  await app.pickFromMenu('Save to folder');
  await expect(app.text('There are no events to export')).toBeVisible();
});

test('each import points to the other for its kind of file', async ({ page, app }) => {
  await page.goto('/settings');
  await pickCalendar(app, await backupZip({}));
  await expect(app.text(/Use “Import backup”/)).toBeVisible();
  await app.importFile(Buffer.from(YEAR));
  await expect(app.text('File is not a valid backup')).toBeVisible();
  await expect(app.text(/Use “Import calendar”/)).toBeVisible();
});
