import { eventRow, linkRow, noteRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';

const MINUTES = {
  events: [eventRow('Sync', '2027-01-04T09:00', { recurrence: 'weekly' })],
  notes: [noteRow('Minutes', { body: '- [ ] Call Bob' })],
  noteEventLinks: [linkRow('Minutes', 'Sync', '2027-01-04T09:00:00+01:00')],
};

test("the Undo bar lies between a note's photos and its toolbar", async ({ page, app }) => {
  await app.seed(MINUTES, '/notes/Minutes');
  await app.addPhotos(['assets/icon.png']);
  await app.press(/^Linked event/);
  await app.press('Clear link');
  const bar = await page.getByRole('status').filter({ hasText: 'Link removed' }).boundingBox();
  const photo = await app.button('Photo 1 of 1').boundingBox();
  expect(photo.y + photo.height).toBeLessThan(bar.y);
  expect(bar.y + bar.height).toBeLessThan((await app.button('Action').boundingBox()).y);
});

test('a tick on an open action can be taken back after typing', async ({ page, app }) => {
  await app.seed(MINUTES, '/events/Sync?day=2027-01-11');
  await app.press('New linked note');
  await app.button('Action').waitFor();
  const box = app.control('checkbox', 'Call Bob');
  await box.click();
  await expect(box).toBeChecked();
  await app.press('Action');
  await page.setViewportSize({ width: 390, height: 461 });
  await expect(box).toBeHidden();
  await app.press('Done');
  await expect(box).toBeChecked();
});

for (const length of [130, 3000]) {
  test(`a note of ${length} lines stays where the typing ended`, async ({ page, app }) => {
    const body = Array.from({ length }, (_, number) => `- [ ] Task ${number}`).join('\n');
    await app.seed({ notes: [noteRow('Tasks', { body })] }, '/notes/Tasks');
    for (const words of ['One more', 'The last one']) {
      await app.press('Action');
      await page.keyboard.insertText(words);
      await app.press('Done');
      const box = app.control('checkbox', words);
      await expect(box).toBeInViewport();
      await box.click();
      await expect(box).toBeChecked();
    }
    await app.press('Show from the start');
    await expect(app.control('checkbox', 'Task 0')).toBeInViewport();
  });
}

test('each correction in the middle of long minutes ends on its own line', async ({
  page,
  app,
}) => {
  const point = (_, number) => `Point ${number} ${'and some more words '.repeat((number % 7) * 2)}`;
  const body = Array.from({ length: 400 }, point).join('\n');
  await app.seed({ notes: [noteRow('Long', { body })] }, '/notes/Long');
  await app.text(/^Point 1 /).click();
  for (const number of [250, 90, 120, 251]) {
    const place = (await app.field('Note text').inputValue()).indexOf(`Point ${number} `);
    await app.field('Note text').evaluate((input, at) => input.setSelectionRange(at, at), place);
    await page.keyboard.type('New ');
    await app.press('Done');
    const line = app.text(new RegExp(`^New Point ${number}`));
    await expect(line).toBeInViewport({ ratio: 1 });
    await line.click();
  }
});

test("a Teams invitation's small print leaves the open actions in view", async ({ app }) => {
  const rule = '_'.repeat(80);
  const description = `${rule}\nJoin<https://example.com/${'a'.repeat(240)}>\nID: 1\nCode: 2\nPIN: 3\nHelp\n${rule}`;
  const events = [{ ...MINUTES.events[0], description }];
  await app.seed({ ...MINUTES, events }, '/events/Sync?day=2027-01-11');
  await expect(app.text(/^Join</)).toBeVisible();
  await expect(app.button('Read more')).toBeVisible();
  await expect(app.control('checkbox', 'Call Bob')).toBeInViewport();
});

test('the view follows the cursor through a tap, the keyboard, a new action and Undo', async ({
  page,
  app,
}) => {
  const paragraph = `First ${'and some more words '.repeat(90)}`;
  const body = `- [ ] Pay\n${paragraph}\n${'Another line\n'.repeat(40)}End`;
  await app.seed({ notes: [noteRow('Long', { body })] }, '/notes/Long');
  const input = app.field('Note text');
  const read = (name) => input.evaluate((element, key) => element[key], name);
  const hiddenBelow = async () =>
    (await read('scrollHeight')) - (await read('scrollTop')) - (await read('clientHeight'));
  const expectEndInView = () => expect.poll(hiddenBelow).toBeLessThan(12);

  await app.text(/^First/).click({ position: { x: 18, y: 10 } });
  await expect(input).toBeFocused();
  expect([await read('selectionEnd'), await read('scrollTop')]).toEqual([body.indexOf('First'), 0]);

  await app.press('Done');
  await app.press('Action');
  await expectEndInView();
  await page.setViewportSize({ width: 390, height: 461 });
  await expect.poll(() => read('clientHeight')).toBeLessThan(300);
  await expectEndInView();

  await page.keyboard.press('Control+Home');
  await expect.poll(() => read('scrollTop')).toBeLessThan(12);
  await app.press('Undo edit');
  await expect(input).toHaveValue(body);
  await expectEndInView();
});

test('a picked date lands on the action, and typing goes on after it', async ({ page, app }) => {
  await app.seed(MINUTES, '/notes/Minutes');
  await app.press('Action');
  await page.keyboard.type('Book the room');
  await app.press('Pick a date');
  await app.press(/^Wednesday 20 January/);
  await expect(app.field('Note text')).toBeFocused();
  await page.keyboard.type(' early\nNext');
  await expect(app.field('Note text')).toHaveValue(
    '- [ ] Call Bob\n- [ ] Book the room early due:2027-01-20\n- [ ] Next',
  );
});
