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
      await this.listeners?.onDelivered(notice.id);
    }
    device.now = until;
  },

  async scheduleAll(notices) {
    const isExact = this.status !== 'exact-alarms-off';
    this.pending = [...this.pending, ...notices.map((notice) => ({ ...notice, isExact }))];
    this.pending.sort((a, b) => a.fireAt - b.fireAt);
    return { status: this.status, failedIds: [] };
  },
  async cancelAll() {
    this.pending = [];
  },
  async replaceAll(notices) {
    await this.cancelAll();
    return this.scheduleAll(notices);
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
