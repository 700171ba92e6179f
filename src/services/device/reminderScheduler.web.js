import { t } from '../../locales';
import { UserError } from '../../utils/UserError';

// Timers stand still while a computer sleeps, so the clock is read again at least this often.
const LONGEST_WAIT_MS = 15_000;

let pending = [];
let timer;
let listeners;

const readStatus = () => (globalThis.Notification?.permission === 'granted' ? 'granted' : 'denied');

const without = (ids) => pending.filter(({ id }) => !ids.includes(id));

function show(notice) {
  if (readStatus() === 'denied') return;
  // A browser notification has no subtitle, so the date takes a second line.
  const body = [notice.body, notice.subtitle].filter(Boolean).join('\n');
  const notification = new Notification(notice.title, { body, tag: notice.id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    listeners.onPress(notice, 'open');
  };
}

function waitForNext() {
  clearTimeout(timer);
  if (pending.length === 0) return;
  const next = Math.min(...pending.map((notice) => notice.fireAt));
  timer = setTimeout(deliverDue, Math.min(next - Date.now(), LONGEST_WAIT_MS));
}

function deliverDue() {
  const now = Date.now();
  const due = pending.filter((notice) => notice.fireAt <= now);
  pending = pending.filter((notice) => notice.fireAt > now);
  waitForNext();
  for (const notice of due) {
    show(notice);
    listeners.onDelivered(notice);
  }
}

/** ReminderScheduler on the browser's notifications. It works while the tab is open. */
export const reminderScheduler = {
  capacity: Infinity,
  trayCapacity: Infinity,

  async scheduleAll(notices) {
    // One that was delivered during the rebuild keeps its tag, which replaces instead of doubling.
    pending = [...without(notices.map(({ id }) => id)), ...notices];
    waitForNext();
    return { status: readStatus(), failedIds: [] };
  },

  async cancel(ids) {
    pending = without(ids);
    waitForNext();
  },

  cancelAll() {
    return this.cancel(pending.map(({ id }) => id));
  },

  getPermissionStatus: async () => readStatus(),

  async requestPermission() {
    await globalThis.Notification?.requestPermission();
    return readStatus();
  },

  listPending: async () => pending,

  // A page cannot ask what is on show. Each delivery is reported instead.
  listShown: async () => [],

  async showAll(notices) {
    notices.forEach(show);
    return { failedIds: [] };
  },

  // A click closes its own notification.
  async dismiss() {},

  listen(handlers) {
    listeners = handlers;
  },

  getLaunchPress: async () => null,

  // A page cannot open the browser's settings.
  async openSettings() {
    if ((await this.requestPermission()) === 'denied') {
      throw new UserError(t('reminders.browserSettings'));
    }
  },
};
