import { test as base, expect } from '@playwright/test';
import { driveApp } from './app';

const isLocal = (url) => /^(blob:|data:|about:|http:\/\/127\.0\.0\.1[:/])/.test(url);

// A test cannot see or click the system's notifications, so the page gets a recording stand-in.
function recordNotifications(answer) {
  window.notifications = [];
  window.Notification = class {
    static get permission() {
      return localStorage.notificationPermission ?? 'default';
    }

    static async requestPermission() {
      localStorage.notificationPermission ??= answer;
      return localStorage.notificationPermission;
    }

    constructor(title, options) {
      window.notifications.push(Object.assign(this, { title }, options));
    }

    close() {}
  };
}

export const test = base.extend({
  now: ['2027-01-06T12:00:00+01:00', { option: true }],
  notificationAnswer: ['granted', { option: true }],

  /** Every test fails on a page error, a logged error, or a request that leaves loopback. */
  app: [
    async ({ page, context, now, notificationAnswer }, use) => {
      const faults = [];
      context.on('weberror', (failure) => faults.push(failure.error().stack));
      context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
      await context.route(
        (url) => !isLocal(url.href),
        (route) => {
          faults.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      await context.clock.install({ time: new Date(now) });
      if (notificationAnswer) await context.addInitScript(recordNotifications, notificationAnswer);
      await use(driveApp(page));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
