import { eventRow, noteRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';
import { exportPdf, printPdf } from './support/pdf';

const SYNC = eventRow('Sync', '2027-01-04T09:00', { title: 'Team sync', recurrence: 'weekly' });
const HEADINGS = ['Status', 'Decisions', 'Actions'];
const WEEKS = {
  '04': ['Hiring is slow', 'Ship in **March**', 'Call Bob due:2027-01-15'],
  11: ['Two offers are out', 'Hire a tester', 'Draft the plan'],
  18: ['On track', 'Drop the beta', 'Post the job'],
};

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.print = () => {};
    navigator.share = async ({ text }) => (window.sharedText = text);
  }),
);

async function writeUnderOutline({ page, app }, [status, decision, action]) {
  await app.press(/^Use last time's outline/);
  await app.press('Done');
  for (const [at, line] of [status, `- ${decision}`, `- [ ] ${action}`].entries()) {
    await app.control('heading', HEADINGS[at]).click();
    await page.keyboard.type(`\n${line}`);
    await app.press('Done');
  }
}

test('three weeks of minutes go out with what is open, and their decisions as one PDF', async ({
  page,
  app,
}, info) => {
  await app.seed({ events: [SYNC] }, '/events/Sync?day=2027-01-04');
  await app.press('New linked note');
  const [status, decision, action] = WEEKS['04'];
  await app
    .field('Note text')
    .fill(`# Status\n${status}\n# Decisions\n- ${decision}\n# Actions\n- [ ] ${action}`);
  for (const date of ['11', '18']) {
    await app.press('Back');
    await app.button('Open note').waitFor();
    await page.goto(`/events/Sync?day=2027-01-${date}`);
    await app.press('New linked note');
    await writeUnderOutline({ page, app }, WEEKS[date]);
  }

  await app.press('Share note');
  await app.press(/^With “Still open”/);
  const sent = await (await page.waitForFunction(() => window.sharedText)).jsonValue();
  expect(sent.split(/\n+/)).toEqual([
    'Team sync',
    'Mon 18 Jan 2027, 09:00 – 10:00',
    ...['Status', 'On track', 'Decisions', '• Drop the beta', 'Actions', '☐ Post the job'],
    'Still open',
    '──────────',
    '☐ Draft the plan (from Mon 11 Jan)',
    '☐ Call Bob due Fri 15 Jan (from Mon 4 Jan)',
  ]);

  // Four taps and one word.
  await app.press('More actions');
  await app.pickFromMenu('All minutes');
  await app.field('Search minutes').click();
  await page.keyboard.type('decision');
  await app.press('Export PDF');
  const { pages } = await printPdf(page, info.outputPath('decisions.pdf'));
  expect(pages.map(({ text }) => text.split('“decision”')[1])).toEqual([
    [
      'Monday 18 January 2027Decisions• Drop the beta',
      'Monday 11 January 2027Decisions• Hire a tester',
      'Monday 4 January 2027Decisions• Ship in March',
    ].join(''),
  ]);
});

test('a tap on a word of a long paragraph types there', async ({ page, app }) => {
  const rest = ' and the tiles'.repeat(200);
  const body = `- [ ] Pay\nWe **agreed** on the roof${rest}`;
  await app.seed({ notes: [noteRow('Long', { body })] }, '/notes/Long');
  await app.text('agreed').click({ position: { x: 1, y: 8 } });
  await page.keyboard.type('all ');
  await expect(app.field('Note text')).toHaveValue(body.replace('agreed', 'all agreed'));
});

test('no heading ends a page of a PDF', async ({ page, app }, info) => {
  const under = ['One line', '- [ ] An action', '\nAfter a gap', 'A long paragraph. '.repeat(60)];
  const body = Array.from(
    { length: 200 },
    (_, at) => `# HEADING\n${at % 3 ? '' : '## HEADING\n'}${under[at % 7] ?? under[0]}`,
  ).join('\n');
  await app.seed({ notes: [noteRow('Lecture', { body })] }, '/notes/Lecture');
  const { pages } = await exportPdf(page, app, info.outputPath('lecture.pdf'));
  expect(pages.length).toBeGreaterThan(15);
  expect(pages.filter(({ text }) => text.endsWith('HEADING'))).toEqual([]);
});
