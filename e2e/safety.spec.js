import { eventRow, linkRow, noteRow } from '../test/data/rows';
import { backupZip } from '../test/data/backupZip';
import { BUSY_MONTH } from '../test/data/busyMonth';
import { expect, test } from './support/fixtures';

test.describe('a double tap', () => {
  test.use({ isHurried: true });

  // The touches carry their own times, so a busy machine cannot pull them apart.
  async function doubleTap(page, control) {
    await page.waitForTimeout(500);
    const box = await control.boundingBox();
    const place = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await page.evaluate(async ({ x, y }) => {
      const start = performance.now();
      for (const timeStamp of [start, start + 120]) {
        const click = new MouseEvent('click', { bubbles: true, clientX: x, clientY: y });
        Object.defineProperty(click, 'timeStamp', { value: timeStamp });
        document.elementFromPoint(x, y).dispatchEvent(click);
        await new Promise((resolve) => setTimeout(resolve, 600));
      }
    }, place);
  }

  test('does not fall through a dialog, or onto the sheet that it opens', async ({ page, app }) => {
    await app.seed({ tags: [{ id: 'q', name: 'Q1' }] }, '/settings/labels/tag');
    await doubleTap(page, app.button('Q1'));
    await expect(app.field('Name')).toBeVisible();
    await app.press('Delete tag');
    await doubleTap(page, app.button('Cancel'));
    await expect(app.button('Cancel')).toBeHidden();
    await expect(app.field('Name')).toBeVisible();
  });

  test('on Unlink unlinks one note', async ({ page, app }) => {
    const notes = [noteRow('First'), noteRow('Second')];
    const noteEventLinks = notes.map(({ id }) => linkRow(id, 'Sync'));
    const events = [eventRow('Sync', '2027-01-07T09:00')];
    await app.seed({ events, notes, noteEventLinks }, '/events/Sync');
    await doubleTap(page, app.button(/^Unlink/).first());
    await expect(app.button(/^Unlink/)).toHaveCount(1);
  });

  test("on the Today card's note icon opens the note, and presses nothing in it", async ({
    page,
    app,
  }) => {
    const events = [eventRow('Sync', '2027-01-06T14:00')];
    const noteEventLinks = [linkRow('Plan', 'Sync')];
    await app.seed({ events, notes: [noteRow('Plan')], noteEventLinks }, '/notes');
    await doubleTap(page, app.button('Take notes for Sync'));
    await expect(app.button(/^Linked event, Sync/)).toBeVisible();
  });

  test('on one control acts twice', async ({ page, app }) => {
    await page.goto('/');
    await doubleTap(page, app.button('Next month'));
    await expect(page).toHaveURL(/2027-03-/);
  });
});

test('a damaged database gives way to a backup', async ({ page, app }) => {
  await app.seed({ notes: [noteRow('Old')] }, '/metadata.json');
  // The browser's SQLite keeps each file behind a header of 4,096 bytes that begins with its path.
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      const header = await (await handle.getFile()).slice(0, 512).text();
      if (!header.includes('calendar-notes.db\0')) continue;
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.truncate(4096);
      await stream.close();
    }
  });
  await page.goto('/notes');
  await expect(app.control('heading', 'Your data is damaged')).toBeVisible();
  await app.importFile(await backupZip({ notes: [noteRow('Restored')] }));
  await app.press('Replace all data');
  await app.button(/^Restored/).waitFor();
  await page.reload();
  await expect(app.button(/^Restored/)).toBeVisible();
});

test('no list can be seen or pressed beside or under the tab bar', async ({ page, app }) => {
  const notes = Array.from({ length: 20 }, (_, index) => noteRow(`Note ${index}`));
  await page.setViewportSize({ width: 375, height: 667 });
  await app.seed({ ...BUSY_MONTH, notes, noteEventLinks: [], attachments: [] }, '/');
  for (const name of ['Notes', 'Settings', 'Calendar']) {
    await app.tab(name);
    await page.waitForTimeout(500);
    const bar = await page.getByRole('navigation').boundingBox();
    const found = await page.evaluate(
      (places) => places.map(([x, y]) => document.elementFromPoint(x, y).dataset.testid),
      [
        [bar.x - 4, bar.y + bar.height / 2],
        [100, bar.y + bar.height + 10],
      ],
    );
    expect(found).toEqual(['tab-ground', 'tab-ground']);
    expect((await page.getByRole('tablist').last().boundingBox()).width).toBe(247);
    await expect(app.button(/^New (event|note)$/)).toHaveCount(name === 'Settings' ? 0 : 1);
  }
});
