import { test as testWithErrors } from '@playwright/test';
import { noteRow } from '../test/data/rows';
import { driveApp } from './support/app';
import { expect, test } from './support/fixtures';

test('jszip, printing and dictation load only when used', async ({ page, app }) => {
  await app.seed({ notes: [noteRow('Plan')] }, 'about:blank');
  await page.addInitScript(() => {
    window.print = () => {};
  });
  const scripts = [];
  page.on(
    'response',
    (response) => response.url().endsWith('.js') && scripts.push(response.text()),
  );
  const marks = {
    jszip: 'Corrupted zip',
    print: 'contentWindow.print',
    dictation: '"startDictation"',
  };
  async function loaded() {
    const code = (await Promise.all(scripts)).join();
    return Object.keys(marks).filter((name) => code.includes(marks[name]));
  }

  await page.goto('/notes/Plan');
  await app.field('Note text').waitFor();
  expect(await loaded()).toEqual([]);
  await app.press('Dictate');
  await expect.poll(loaded).toEqual(['dictation']);
  await app.press('More actions');
  await app.pickFromMenu('Export PDF');
  await expect.poll(loaded).toEqual(['print', 'dictation']);
  await app.press('Back');
  await app.tab('Settings');
  await app.exportBackup();
  await expect.poll(loaded).toEqual(['jszip', 'print', 'dictation']);
});

test('a second tab says why it cannot open, and opens once the first has closed', async ({
  page,
  context,
  app,
}) => {
  await app.seed({ notes: [noteRow('Plan')] }, '/notes');
  await app.button('Plan').waitFor();
  const second = await context.newPage();
  await second.goto('/notes');
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('button', { name: 'Plan' })).toBeVisible();
});

testWithErrors(
  '"Try again" works after the page before still held the file',
  async ({ page, context }) => {
    const app = driveApp(page);
    await app.seed({ notes: [noteRow('Plan')] }, '/metadata.json');
    // As a worker does that is still writing when its page is reloaded.
    const writer = await context.newPage();
    await writer.goto('/metadata.json');
    await expect(() =>
      writer.evaluate(async () => {
        const pool = await (
          await navigator.storage.getDirectory()
        ).getDirectoryHandle('expo-sqlite');
        window.streams = await Promise.all(
          (await Array.fromAsync(pool.values())).map((file) =>
            file.createWritable({ keepExistingData: true }),
          ),
        );
      }),
    ).toPass();
    await page.goto('/notes');
    await app.button('Try again').waitFor();
    await writer.evaluate(() => Promise.all(window.streams.map((stream) => stream.abort())));
    await app.press('Try again');
    await expect(app.button(/^Plan/)).toBeVisible();
  },
);
