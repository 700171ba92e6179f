import { expect, test } from './support/fixtures';

test('acceptance 3: an event and its note survive a reload, and the alert opens it', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await app.createEvent({ title: 'Call', start: '12:26' });
  await app.press(/^Call, 12:26/);
  await app.press('New linked note');
  await app.field('Note text').pressSequentially('Ask about dates');
  await app.press('Back');
  await expect(app.text('Ask about dates')).toBeVisible();

  await page.goto('/notes');
  await expect(app.button(/^Call, .*linked to/)).toContainText('Ask about dates');
  await app.tab('Settings');
  await expect(app.text(/Scheduled through/)).toBeVisible();
  const alerts = () =>
    page.evaluate(() => window.notifications.map(({ title, body }) => [title, body]));
  expect(await alerts()).toEqual([]);
  await page.clock.fastForward('11:00');
  await expect.poll(alerts).toEqual([['Call', 'Starts at 12:26']]);
  await page.evaluate(() => window.notifications[0].onclick());
  await expect(app.text('Wed 6 Jan 2027, 12:26 – 13:26')).toBeVisible();
});

test.describe('permission denied', () => {
  test.use({ notificationAnswer: 'denied' });

  test('acceptance 12: the event saves and the banner shows', async ({ page, app }) => {
    await page.goto('/');
    await app.createEvent({ title: 'Review' });
    await expect(app.text('Reminders are off — enable notifications in Settings')).toBeVisible();
    await expect(app.button(/^Review, /)).toBeVisible();
  });
});
