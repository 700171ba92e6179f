import { AxeBuilder } from '@axe-core/playwright';
import { eventRow, linkRow, noteRow } from '../test/data/rows';
import { addDays } from '../src/utils/days';
import { expect, test } from './support/fixtures';

const TABLES = {
  categories: [{ id: 'health', name: 'Health', color: '#33B679', scope: 'event' }],
  events: [
    eventRow('Dentist', '2027-01-20T14:30', {
      categoryId: 'health',
      location: 'Dr Müller, Hauptstraße 4',
    }),
    eventRow('Physio', '2026-11-02T08:00', { categoryId: 'health', recurrence: 'weekly' }),
    eventRow('Flu jab', '2026-10-12', { categoryId: 'health' }),
    eventRow('Eye test and a long talk about the new reading glasses', '2026-12-01T16:00', {
      categoryId: 'health',
    }),
    eventRow('Lunch', '2027-01-07T12:00'),
  ],
  notes: [noteRow('Exercises')],
  noteEventLinks: [linkRow('Exercises', 'Physio')],
};

const rowNames = (page) => () =>
  page
    .getByRole('button', { name: / 202\d/ })
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.ariaLabel),
    );

test('a category lists its events, upcoming first, and a row opens its date', async ({
  page,
  app,
}) => {
  await app.seed(TABLES, '/event-search?query=Health');
  await expect(app.field('Search events')).toHaveValue('Health');
  await expect
    .poll(rowNames(page))
    .toEqual([
      expect.stringMatching(/^Physio, 08:00 to 09:00, .*notes, Mon 11 Jan 2027, repeats/),
      expect.stringMatching(/^Dentist, /),
      expect.stringMatching(/^Eye test/),
      expect.stringMatching(/^Flu jab, all day/),
    ]);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

  await app.field('Search events').fill('nothing like it');
  await expect(app.text(/^No event matches/)).toBeVisible();
  await app.press('Clear search');
  await app.field('Search events').pressSequentially('muller strasse');
  await expect.poll(rowNames(page)).toEqual([expect.stringMatching(/^Dentist, /)]);
  await app.press(/^Dentist, /);
  await expect(app.text(/Wed 20 Jan 2027, 14:30/)).toBeVisible();
});

test('the past loads on scrolling, past pages that hold one series alone', async ({
  page,
  app,
}) => {
  const days = (first, count) => Array.from({ length: count }, (_, index) => addDays(first, index));
  const tables = {
    events: [
      eventRow('Swim club', '2026-06-01', { recurrence: 'daily' }),
      ...days('2025-01-01', 90).map((day) => eventRow(`Swim ${day}`, day)),
    ],
    eventExceptions: days('2026-06-01', 130).map((day) => ({
      id: day,
      eventId: 'Swim club',
      originalStart: day,
      kind: 'modified',
      overrides: { title: 'Swim gala' },
    })),
  };
  await app.seed(tables, '/event-search?query=swim');
  await app.button(/^Swim 2025-03-31/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.button(/^Swim 2025-01-01/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.field('Search events').fill('swi');
  await expect(app.button(/^Swim club/)).toBeInViewport();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a fresh install starts weeks on Sunday, and rows have 12-hour times', async ({
    page,
    app,
  }) => {
    await page.goto('/settings');
    await expect(app.text('Sunday')).toBeVisible();
    await app.seed(TABLES, '/event-search?query=dentist');
    await expect(app.button(/^Dentist, 2:30\sPM to 3:30\sPM/)).toBeVisible();
  });
});
