import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { backupZip } from '../../test/data/backupZip';

/** The steps that a user takes, by the names that a screen reader hears. */
export function driveApp(page) {
  const control = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' });
  const button = (name) => control('button', name);
  const press = (name) => button(name).click();
  const field = (name) => control('textbox', name);
  const text = (words) =>
    page.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });

  // A menu ignores presses until it has slid in.
  const pick = (name) =>
    expect(async () => {
      if (await button(name).isVisible()) await button(name).click({ timeout: 2000 });
      await expect(button(name)).toBeHidden({ timeout: 1000 });
    }).toPass({ timeout: 20_000 });
  const pickFromMenu = (name) =>
    button(name)
      .waitFor()
      .then(() => pick(name));

  async function chooseFiles(name, files, open = press) {
    const chooser = page.waitForEvent('filechooser');
    await open(name);
    await (await chooser).setFiles(files);
  }

  async function importFile(buffer, name = 'backup.zip') {
    await chooseFiles('Import backup', { name, mimeType: 'application/zip', buffer });
  }

  async function setTime(edge, time) {
    await press(new RegExp(`^${edge} time, `));
    await field('Time').fill(time);
    await field('Time').press('Enter');
  }

  const chip = (name) => control('checkbox', name).or(control('radio', name));

  /** Opens the editor's Repeat row, and taps each choice in turn. */
  async function setRepeat(...choices) {
    await press(/^Repeat, /);
    for (const name of choices) await chip(name).click();
  }

  return {
    control,
    button,
    press,
    field,
    text,
    chooseFiles,
    pickFromMenu,
    importFile,
    setTime,
    setRepeat,
    chip,
    tab: (name) => control('tab', name).click(),

    /** Loads rows the way a user would, through a backup, then opens `path`. */
    async seed(tables, path, options) {
      await page.goto('/settings');
      await importFile(await backupZip(tables, options));
      await press('Replace all data');
      await text('Backup restored').waitFor();
      await page.goto(path);
    },

    async createEvent({ title, start, end, repeat }) {
      await press('New event');
      await field('Title').fill(title);
      if (start) await setTime('Start', start);
      if (end) await setTime('End', end);
      if (repeat) await setRepeat(repeat);
      await press('Save');
      await button('Save').waitFor({ state: 'hidden' });
    },

    async addPhotos(files) {
      await press('Add photo');
      await chooseFiles('Gallery', files, pickFromMenu);
      await button(`Photo ${files.length} of ${files.length}`).waitFor({ timeout: 120_000 });
    },

    async exportBackup() {
      await press('Export backup');
      const download = page.waitForEvent('download');
      await pickFromMenu('Save to folder');
      return readFile(await (await download).path());
    },

    /** Turns to the next page with a drag across the screen at the height `y`. */
    async swipe(y) {
      const devtools = await page.context().newCDPSession(page);
      const send = (type, x) =>
        devtools.send('Input.dispatchMouseEvent', { type, x, y, button: 'left', clickCount: 1 });
      // Sent together: on a busy page, a wait after the press would make it a long one.
      await Promise.all([send('mousePressed', 340), send('mouseMoved', 300)]);
      for (const x of [220, 140, 60]) await send('mouseMoved', x);
      await send('mouseReleased', 60);
      await devtools.detach();
    },

    /** Keeps the mouse down on `element` until `sign` shows that the app took it for a hold. */
    async hold(element, sign) {
      await element.hover();
      await page.mouse.down();
      await sign.waitFor();
    },
  };
}
