import { readFileSync } from 'node:fs';
import { notesByAge, photoRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';

test('a list that emptied behind a note fills again', async ({ page, app }) => {
  const categories = ['Work', 'Home'].map((id) => ({
    id,
    name: id,
    color: '#039BE5',
    scope: 'note',
  }));
  const notes = notesByAge(['a', 'b', 'c', 'd', 'e']);
  notes[2].categoryId = 'Work';
  const attachments = [photoRow('Note 2', 'a.jpg')];
  const photos = { 'a.jpg': readFileSync('assets/icon.png') };
  await app.seed({ categories, notes, attachments }, '/notes', { photos });
  await expect(app.button(/^Note \d/)).toHaveCount(5);
  await app.chip('Work').click();
  await expect(app.button(/^Note \d/)).toHaveCount(1);
  await app.press(/^Note 2/);
  await app.press('Category, Work');
  await app.control('checkbox', 'Home').click();
  await app.button('Category, Home').waitFor();
  // Long enough for the list behind to have measured its hidden rows.
  await page.waitForTimeout(900);
  await app.press('Back');
  await app.text('No matches').waitFor();
  await app.chip('All').click();
  await expect(app.button(/^Note \d/)).toHaveCount(5);
});
