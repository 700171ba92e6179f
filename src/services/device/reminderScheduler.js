import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { t } from '../../locales';
import { escapeHtml } from '../../utils/text';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const ACTIONS = { default: 'open', snooze: 'snooze', notes: 'notes' };

// Android parses a notification's text as HTML. iOS does not.
const asText = Platform.OS === 'android' ? escapeHtml : (text) => text;

// Without `sound` the channel is silent for good: Android lets no app change it later.
const register = () =>
  Promise.all([
    notifee.createChannel({
      id: CHANNEL_ID,
      name: t('reminders.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    notifee.setNotificationCategories([
      {
        id: CATEGORY_ID,
        actions: [
          { id: 'snooze', title: t('reminders.snooze') },
          { id: 'notes', title: t('reminders.takeNotes'), foreground: true },
        ],
      },
    ]),
  ]);

const toNotification = ({ id, title, subtitle, body, fireAt, hasActions, targets }) => ({
  id,
  title: asText(title),
  body: asText(body),
  ...(subtitle && { subtitle }),
  data: { notice: JSON.stringify({ fireAt, targets }) },
  android: {
    channelId: CHANNEL_ID,
    category: AndroidCategory.REMINDER,
    smallIcon: 'notification_icon',
    color: PALETTES.light.accent,
    // Android 7 has no channels, and takes these two from the notification.
    sound: 'default',
    importance: AndroidImportance.HIGH,
    onlyAlertOnce: true,
    pressAction: { id: 'default', launchActivity: 'default' },
    ...(hasActions && {
      actions: [
        { title: t('reminders.snooze'), pressAction: { id: 'snooze' } },
        {
          title: t('reminders.takeNotes'),
          pressAction: { id: 'notes', launchActivity: 'default' },
        },
      ],
    }),
  },
  ios: { sound: 'default', ...(hasActions && { categoryId: CATEGORY_ID }) },
});

const fromNotification = ({ id, data }) => ({ id, ...JSON.parse(data.notice) });

const listTrayIds = async () => (await notifee.getDisplayedNotifications()).map(({ id }) => id);

async function show(notice) {
  if (!(await listTrayIds()).includes(notice.id)) {
    await notifee.displayNotification(toNotification(notice));
  }
}

async function arm(notice, type) {
  try {
    await notifee.createTriggerNotification(toNotification(notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: notice.fireAt,
      alarmManager: { type },
    });
  } catch (error) {
    if (notice.fireAt > Date.now()) throw error;
    // Its time came during the rebuild. The trigger that it replaces may have fired just before.
    await show({ ...notice, id: notice.previousId ?? notice.id });
  }
}

// By id: with no ids, Android resolves early and then deletes the next list's rows as well.
async function cancel(ids) {
  if (ids.length > 0) await notifee.cancelTriggerNotifications(ids);
}

/** One failure leaves the other notices alone. */
async function tryEach(notices, task) {
  const failedIds = [];
  await Promise.all(
    notices.map((notice) =>
      task(notice).catch((error) => {
        console.error('A reminder could not be set', error);
        failedIds.push(notice.id);
      }),
    ),
  );
  return failedIds;
}

async function readSettings() {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  const isAllowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  const isExact = android.alarm !== AndroidNotificationSetting.DISABLED;
  const isOn = isAllowed && !(await notifee.isChannelBlocked(CHANNEL_ID));
  return {
    isAllowed,
    isExact,
    status: !isOn ? 'denied' : isExact ? 'granted' : 'exact-alarms-off',
  };
}

async function prepareToArm() {
  await register();
  const { status, isExact } = await readSettings();
  // Where exact alarms are not allowed, an exact trigger resolves and arms nothing.
  const type = isExact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { status, type };
}

/** ReminderScheduler on Notifee. docs/reminders.md describes the interface. */
export const reminderScheduler = {
  async scheduleAll(notices) {
    const { status, type } = await prepareToArm();
    return { status, failedIds: await tryEach(notices, (notice) => arm(notice, type)) };
  },

  cancelAll: async () => cancel(await notifee.getTriggerNotificationIds()),

  // Android may end a background run at any step, so there each alarm goes only once its successor
  // is armed. iOS has no room for both.
  async replaceAll(notices) {
    if (Platform.OS === 'ios') return this.cancelAll().then(() => this.scheduleAll(notices));
    const oldIds = await notifee.getTriggerNotificationIds();
    const { status, type } = await prepareToArm();
    const failedIds = [];
    for (const notice of notices) {
      failedIds.push(...(await tryEach([notice], (each) => arm(each, type))));
      if (notice.previousId) await cancel([notice.previousId]);
    }
    await cancel(oldIds);
    return { status, failedIds };
  },

  getPermissionStatus: async () => (await readSettings()).status,

  async requestPermission() {
    await register();
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
    return (await readSettings()).status;
  },

  // Android lists a trigger for a moment after it has reached the tray.
  async listPending() {
    const triggers = await notifee.getTriggerNotifications();
    const trayIds = await listTrayIds();
    return triggers
      .map(({ notification }) => fromNotification(notification))
      .filter(({ id }) => !trayIds.includes(id));
  },

  async showAll(notices) {
    if (notices.length > 0) await register();
    return { failedIds: await tryEach(notices, show) };
  },

  dismiss: (id) => notifee.cancelDisplayedNotification(id),

  listen({ onDelivered, onPress }) {
    async function handleEvent({ type, detail: { notification, pressAction } }) {
      if (type === EventType.DELIVERED) await onDelivered(notification.id);
      if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
        await onPress(fromNotification(notification), ACTIONS[pressAction?.id ?? 'default']);
      }
    }
    notifee.onBackgroundEvent(handleEvent);
    return notifee.onForegroundEvent(handleEvent);
  },

  async getLaunchPress() {
    const initial = await notifee.getInitialNotification();
    if (!initial?.notification.data?.notice) return null;
    const action = ACTIONS[initial.pressAction?.id];
    return { notice: fromNotification(initial.notification), action };
  },

  async openSettings() {
    const { status, isAllowed } = await readSettings();
    if (status === 'exact-alarms-off') return notifee.openAlarmPermissionSettings();
    if (Platform.OS === 'ios') return Linking.openSettings();
    return notifee.openNotificationSettings(
      isAllowed && status === 'denied' ? CHANNEL_ID : undefined,
    );
  },
};
