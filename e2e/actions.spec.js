import { dueActionTables } from '../test/data/dueActions';
import { eventRow, linkRow, noteRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';

test("a one-off meeting's action alerts on its morning, and is ticked from there", async ({
  page,
  app,
}) => {
  await app.seed({ events: [eventRow('Interview', '2027-01-06T11:00')] }, '/events/Interview');
  await app.press('New linked note');
  await app.press('Action');
  await page.keyboard.type('Send the scorecard');
  await app.chip('Tomorrow').click();
  await page.keyboard.type('\nCall referees');
  await app.chip('Tomorrow').click();
  await app.press('Back');
  await expect(app.text(/0 of 2 done/)).toBeVisible();

  // A browser alerts only while a tab is open, so a fresh launch stands for the closed app.
  await page.goto('/settings');
  await expect(app.text('Scheduled through Thu 7 Jan 2027')).toBeVisible();
  await page.clock.fastForward('21:00:00');
  const alerts = () =>
    page.evaluate(() => window.notifications.map(({ title, body }) => [title, body]));
  await expect.poll(alerts).toEqual([['2 actions due', 'Send the scorecard · Call referees']]);
  await page.evaluate(() => window.notifications[0].onclick());
  await expect(app.control('heading', 'Today, Thu 7 Jan')).toBeVisible();
  await app.chip('Send the scorecard').click();
  await expect(app.chip('Send the scorecard')).toBeChecked();

  await page.clock.fastForward('24:00:00');
  await page.goto('/notes');
  await expect(app.control('region', 'Today').getByRole('checkbox')).toHaveCount(1);
  await expect(app.button(/^Overdue, due Thu 7 Jan/)).toBeVisible();
  await app.press('Call referees. From Interview, Wed 6 Jan');
  await expect(app.chip(/^Send the scorecard/)).toBeChecked();
});

test('a tick in the month or the day reaches the week and the Today card', async ({ app }) => {
  const body = ['Pay', 'Call', 'Write'].map((words) => `- [ ] ${words} due:2027-01-06`).join('\n');
  await app.seed({ notes: [noteRow('Plan', { body })] }, '/calendar/month/2027-01-06');
  await app.chip('Pay').click();
  await expect(app.chip('Pay')).toBeChecked();
  await app.tab('Week');
  await app.press('2 actions due on Wednesday 6 January 2027');
  await app.chip('Call').click();
  await expect(app.chip('Call')).toBeChecked();
  await app.tab('Notes');
  await expect(app.button('Actions, 1 due')).toBeVisible();
  await expect(app.control('region', 'Today').getByRole('checkbox')).toHaveCount(1);
});

test('a row opens a long note at its line', async ({ app }) => {
  const filler = Array.from({ length: 150 }, (_, index) => `Line ${index}`).join('\n');
  const body = `${filler}\n- [ ] Pay due:2027-01-07\n${filler}`;
  await app.seed({ notes: [noteRow('Long', { body })] }, '/actions');
  await app.press('Pay. From Long');
  await app.button('More actions').waitFor();
  await expect(app.chip(/^Pay/)).toBeInViewport();
});

test("a row's line is in view below its note's carried actions", async ({ app }) => {
  const tables = dueActionTables();
  const body = `${'Agreed\n'.repeat(20)}- [ ] Pay due:2027-01-06`;
  tables.notes.push(noteRow('Later', { body }));
  tables.noteEventLinks.push(linkRow('Later', 'Team sync', '2027-01-11T10:00:00+01:00'));
  await app.seed(tables, '/actions');
  await app.press(/^Pay. From Later/);
  await app.control('group', 'Open actions').waitFor();
  await expect(app.chip('Pay')).toBeInViewport();
});

test('a ticked row stays when the list unfolds before the tick is stored', async ({ app }) => {
  const body = '- [ ] Pay due:2027-01-06\n- [ ] Call';
  await app.seed({ notes: [noteRow('Plan', { body })] }, '/actions');
  const note = await app.button('Plan, 1 open action').elementHandle();
  await app.chip('Pay').evaluate((box, row) => [box, row].forEach((each) => each.click()), note);
  await app.chip('Call').waitFor();
  await expect(app.chip('Pay')).toBeChecked();
});

test('a long list goes on to its end, past the notes with no day', async ({ page, app }) => {
  const notes = Array.from({ length: 60 }, (_, index) =>
    noteRow(`Note ${index}`, {
      body: `- [ ] Dated ${index} due:2027-01-07\n- [ ] Other`,
      updatedAt: new Date(2e12 - index * 60_000).toISOString(),
    }),
  );
  await app.seed({ notes }, '/actions');
  await app.chip('Dated 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.button('Note 59, 1 open action')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('a small phone', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('13 events and five actions leave the search field and a note in view', async ({ app }) => {
    await app.seed(dueActionTables(), '/notes');
    await app.button('Show all 18').waitFor();
    const [note, tabs] = await Promise.all(
      [app.button(/^Interview, Strong/), app.control('tab', 'Notes')].map((each) =>
        each.boundingBox(),
      ),
    );
    expect(note.y + note.height).toBeLessThanOrEqual(tabs.y);
    await expect(app.field('Search notes')).toBeInViewport({ ratio: 1 });
  });
});
