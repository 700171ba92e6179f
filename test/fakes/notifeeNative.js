import { DeviceEventEmitter, Platform } from 'react-native';
import { device } from './device';

// Notifee 9.1.8's native side, as its patched source behaves. Its own JavaScript runs on top.

const EVENT = 'app.notifee.notification-event';
const TYPES = { press: 1, actionPress: 2, delivered: 3, triggerCreated: 7 };
const EXACT_ALARM_TYPES = [2, 3, 4];
const IOS_PENDING_LIMIT = 64;
const IOS_LAUNCH_PRESS_DELAY_MS = 2000;
// Reported: 25 on some Android phones, of which the group's heading takes one, and 100 on iOS.
const TRAY_LIMITS = { android: 24, ios: 100 };
const INEXACT_DELAY_MS = 4 * 60_000;
const isAndroid = () => Platform.OS === 'android';

export const headlessTasks = new Map();

export const system = {
  reset() {
    Object.assign(this, {
      permission: 'unasked',
      answer: 'granted',
      timesAsked: 0,
      allowsExact: true,
      isChannelBlocked: false,
      isForeground: true,
      // Android may refuse to start a closed app for a delivery.
      runsInBackground: true,
      isPoweredOn: true,
      channels: new Map(),
      categories: [],
      triggers: new Map(),
      tray: new Map(),
      // Everything that made a sound, with the time that it did.
      alerts: [],
      initial: null,
      latePress: null,
      openedPages: [],
      rejects: () => false,
      // Runs in place of each native call, as `intercept(name, run)`.
      intercept: null,
      // Android writes its rows after it has answered, and a full disk loses them unannounced.
      losesRows: false,
    });
  },

  /** Lets time pass, firing each armed trigger at its moment. `settle` lets the app catch up. */
  async advanceTo(instant, settle) {
    if (this.latePress?.at <= instant) {
      const { at, notification, id } = this.latePress;
      [this.latePress, device.now] = [null, at];
      await this.press(notification, id);
      await settle?.();
    }
    for (;;) {
      const armed = [...this.triggers.values()].filter((row) => this.isPoweredOn && row.isArmed);
      const next = Math.min(...armed.map(dueAt));
      if (next > instant) break;
      device.now = Math.max(device.now, next);
      await fire(armed.find((row) => dueAt(row) === next));
      await settle?.();
    }
    device.now = instant;
  },

  /** Android forgets its alarms and its tray. iOS keeps both. */
  powerOff() {
    Object.assign(this, { isPoweredOn: false, isForeground: false });
    if (isAndroid()) this.forceStop();
  },

  /** Notifee's boot receiver arms the stored triggers, past ones too, and runs no JavaScript. */
  powerOn() {
    this.isPoweredOn = true;
    // It passes over a trigger made without `alarmManager`, whose WorkManager job is not on time.
    if (isAndroid()) this.triggers.forEach((row) => row.trigger.alarmManager && arm(row));
  },

  /** A new Android cannot read the stored triggers, so it can neither arm nor list them. */
  upgrade() {
    this.powerOff();
    this.triggers.forEach((row) => (row.isUnreadable = true));
    this.powerOn();
  },

  /** Android cancels the alarms, and Notifee still lists their rows. */
  forceStop() {
    this.tray.clear();
    this.triggers.forEach((row) => (row.isArmed = false));
  },

  /** Taking the permission away cancels exact alarms. Giving it back arms the stored ones again. */
  setExactAlarms(isAllowed) {
    this.allowsExact = isAllowed;
    this.triggers.forEach(arm);
  },

  /** A press on a closed app. With scenes, iOS has no initial notification, and reports it late. */
  launchWith(notification, id = 'default') {
    this.isForeground = true;
    this.tray.delete(notification.id);
    if (isAndroid()) this.initial = { notification, pressAction: { id } };
    else this.latePress = { at: device.now + IOS_LAUNCH_PRESS_DELAY_MS, notification, id };
  },

  /** Android reports a press as an event, and again as the initial notification. */
  press(notification, id = 'default') {
    const detail = { notification, pressAction: { id } };
    this.tray.delete(notification.id);
    // With scenes, iOS starts no JavaScript for an action that does not open the app.
    const action = this.categories.flatMap(({ actions }) => actions).find((each) => each.id === id);
    if (!isAndroid() && !this.isForeground && action && !action.foreground) return undefined;
    if (isAndroid()) this.initial = detail;
    return emit(id === 'default' ? TYPES.press : TYPES.actionPress, detail);
  },
};

const isExact = ({ trigger }) => EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);

function arm(row) {
  row.isArmed = !row.isUnreadable && (!isAndroid() || system.allowsExact || !isExact(row));
}

const dueAt = (row) =>
  row.trigger.timestamp + (isAndroid() && !isExact(row) ? INEXACT_DELAY_MS : 0);

async function emit(type, detail) {
  if (!system.isForeground && !system.runsInBackground) return;
  if (system.isForeground) DeviceEventEmitter.emit(EVENT, { type, detail });
  else if (isAndroid()) await headlessTasks.get(EVENT)()({ type, detail });
  else if (type !== TYPES.delivered)
    DeviceEventEmitter.emit(`${EVENT}-background`, { type, detail });
}

function display(notification) {
  const channel = system.channels.get(notification.android?.channelId);
  const isBlocked = isAndroid() && (!channel || system.isChannelBlocked);
  if (system.permission !== 'granted' || isBlocked) return;
  const isUpdate = system.tray.has(notification.id);
  if (!isUpdate && system.tray.size >= TRAY_LIMITS[Platform.OS]) {
    // Android drops the new one without a word. iOS lets the oldest go.
    if (isAndroid()) return;
    system.tray.delete(system.tray.keys().next().value);
  }
  const isSilentUpdate = isUpdate && notification.android?.onlyAlertOnce;
  system.tray.set(notification.id, notification);
  if (!isSilentUpdate) system.alerts.push({ ...notification, at: device.now });
}

async function fire(row) {
  const { notification } = row;
  row.isArmed = false;
  display(notification);
  if (!isAndroid()) system.triggers.delete(notification.id);
  // Android reports the delivery before it deletes the trigger's row.
  await emit(TYPES.delivered, { notification });
  system.triggers.delete(notification.id);
}

function settings() {
  const unasked = isAndroid() ? 0 : -1;
  const authorizationStatus = { granted: 1, denied: 0, unasked }[system.permission];
  return { authorizationStatus, ios: {}, android: { alarm: Number(system.allowsExact) } };
}

function refuseUnlessAllowed() {
  if (!isAndroid() && system.permission !== 'granted') throw new Error('Source is not authorized');
}

const forget = (map) => async (ids) => [ids].flat().forEach((id) => system[map].delete(id));
const openPage = (page) => async () => system.openedPages.push(page);

const CALLS = {
  getNotificationSettings: async () => settings(),
  async requestPermission() {
    system.timesAsked += 1;
    if (system.permission === 'unasked') system.permission = system.answer;
    return settings();
  },
  async createChannel(channel) {
    if (!system.channels.has(channel.id)) system.channels.set(channel.id, channel);
  },
  isChannelBlocked: async () => system.isChannelBlocked,
  async setNotificationCategories(categories) {
    system.categories = categories;
  },
  async createTriggerNotification(notification, trigger) {
    refuseUnlessAllowed();
    if (system.rejects(notification)) throw new Error('The trigger was refused');
    if (system.losesRows) return;
    const row = { notification, trigger };
    arm(row);
    system.triggers.set(notification.id, row);
    if (!isAndroid() && system.triggers.size > IOS_PENDING_LIMIT) {
      const [latest] = [...system.triggers.values()].sort((a, b) => dueAt(b) - dueAt(a));
      system.triggers.delete(latest.notification.id);
    }
    emit(TYPES.triggerCreated, { notification });
  },
  async displayNotification(notification) {
    refuseUnlessAllowed();
    // On iOS it is a request like any other, and replaces the pending one of its id.
    if (!isAndroid()) system.triggers.delete(notification.id);
    display(notification);
    emit(TYPES.delivered, { notification });
  },
  getTriggerNotificationIds: async () => [...system.triggers.keys()],
  async getTriggerNotifications() {
    const rows = [...system.triggers.values()];
    if (rows.some(({ isUnreadable }) => isUnreadable)) throw new Error('BadParcelableException');
    return rows.map(({ notification, trigger }) => ({ notification, trigger }));
  },
  getDisplayedNotifications: async () =>
    [...system.tray].map(([id, notification]) => ({ id, notification })),
  cancelTriggerNotificationsWithIds: forget('triggers'),
  cancelDisplayedNotification: forget('tray'),
  // Android's one call for both: 1 is the tray, and 2 the triggers.
  cancelAllNotificationsWithIds: (ids, type) => forget(type === 1 ? 'tray' : 'triggers')(ids),
  getInitialNotification: async () => system.initial,
  openNotificationSettings: openPage('notifications'),
  openAlarmPermissionSettings: openPage('alarms'),
};

export const nativeNotifee = { ANDROID_API_LEVEL: 35, addListener() {}, removeListeners() {} };
for (const [name, run] of Object.entries(CALLS)) {
  nativeNotifee[name] = (...args) =>
    system.intercept ? system.intercept(name, () => run(...args)) : run(...args);
}
