import { device } from './device';

/**
 * ReminderScheduler in memory. A test sets `status` to 'granted', 'denied' or 'exact-alarms-off',
 * calls `advance` to let time pass, and reads `pending` and `shown`.
 */
export const reminderScheduler = {
  reset() {
    Object.assign(this, { status: 'granted', pending: [], shown: [] });
  },

  async advance(milliseconds) {
    const until = device.now + milliseconds;
    while (this.pending[0]?.fireAt <= until) {
      const notice = this.pending.shift();
      device.now = notice.fireAt;
      await this.showAll([notice]);
      await this.listeners?.onDelivered(notice);
    }
    device.now = until;
  },

  capacity: 64,
  trayCapacity: Infinity,
  async scheduleAll(notices) {
    await this.cancel(notices.map(({ id }) => id));
    this.pending = [...this.pending, ...notices];
    this.pending.sort((a, b) => a.fireAt - b.fireAt);
    return { status: this.status, failedIds: [] };
  },
  async cancelAll() {
    this.pending = [];
  },
  async cancel(ids) {
    this.pending = this.pending.filter(({ id }) => !ids.includes(id));
  },
  async getPermissionStatus() {
    return this.status;
  },
  async requestPermission() {
    return this.status;
  },
  async listPending() {
    return this.pending;
  },
  async listShown() {
    return this.shown;
  },
  async showAll(notices) {
    if (this.status !== 'denied') this.shown.push(...notices);
    return { failedIds: [] };
  },
  listen(listeners) {
    this.listeners = listeners;
  },
  async dismiss() {},
  async getLaunchPress() {
    return null;
  },
  async openSettings() {},
};
