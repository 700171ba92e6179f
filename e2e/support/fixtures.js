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

// A test clicks faster than a person, and the app would take two clicks at one spot for a double tap.
function spaceOutClicks() {
  let pause = 0;
  addEventListener('pointerdown', () => (pause += 1000), true);
  const delay = (event) =>
    Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + pause });
  for (const type of ['mousedown', 'mouseup', 'touchstart', 'touchend', 'click']) {
    addEventListener(type, delay, true);
  }
}

export const test = base.extend({
  now: ['2027-01-06T12:00:00+01:00', { option: true }],
  notificationAnswer: ['granted', { option: true }],
  // True for a test of double taps, whose clicks keep their real times.
  isHurried: [false, { option: true }],

  /** Every test fails on a page error, a logged error, or a request that leaves loopback. */
  app: [
    async ({ page, context, now, notificationAnswer, isHurried }, use) => {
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
      if (!isHurried) await context.addInitScript(spaceOutClicks);
      await use(driveApp(page));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
