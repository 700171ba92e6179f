import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { t } from '../../locales';
import { escapeHtml } from '../../utils/text';
import { TimeLimitError, withTimeLimit } from '../../utils/timeLimit';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const ACTIONS = { default: 'open', snooze: 'snooze', notes: 'notes' };

const TIME_LIMIT_MS = 10_000;

// A call that never answers would hold up every later rebuild. Those that wait for the user go direct.
const call = async (name, ...args) => withTimeLimit(notifee[name](...args), TIME_LIMIT_MS);

// Android parses a notification's text as HTML. iOS does not.
const asText = Platform.OS === 'android' ? escapeHtml : (text) => text;

// Without `sound` the channel is silent for good: Android lets no app change it later.
const register = () =>
  Promise.all([
    call('createChannel', {
      id: CHANNEL_ID,
      name: t('reminders.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    call('setNotificationCategories', [
      {
        id: CATEGORY_ID,
        actions: [
          // With scenes, a closed app runs no JavaScript for an action that does not open it.
          { id: 'snooze', title: t('reminders.snooze'), foreground: true },
          { id: 'notes', title: t('reminders.takeNotes'), foreground: true },
        ],
      },
    ]),
  ]);

const toNotification = ({ id, title, subtitle, body, fireAt, hasButtons, covers }) => ({
  id,
  title: asText(title),
  body: asText(body),
  ...(subtitle && { subtitle }),
  data: { notice: JSON.stringify({ title, subtitle, body, fireAt, covers }) },
  android: {
    channelId: CHANNEL_ID,
    category: AndroidCategory.REMINDER,
    smallIcon: 'notification_icon',
    color: PALETTES.light.accent,
    // Android 7 has no channels, and takes these two from the notification.
    sound: 'default',
    importance: AndroidImportance.HIGH,
    onlyAlertOnce: true,
    // Without it, a list of names is cut at one line.
    style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
    pressAction: { id: 'default', launchActivity: 'default' },
    ...(hasButtons && {
      actions: [
        { title: t('reminders.snooze'), pressAction: { id: 'snooze' } },
        {
          title: t('reminders.takeNotes'),
          pressAction: { id: 'notes', launchActivity: 'default' },
        },
      ],
    }),
  },
  ios: {
    sound: 'default',
    // Focus and Scheduled Summary hold any lower level back.
    interruptionLevel: 'timeSensitive',
    ...(hasButtons && { categoryId: CATEGORY_ID }),
  },
});

function fromNotification({ id, data }) {
  // Version 1.0 wrote `targets`, and its notifications outlive an update.
  const { targets, covers = targets, ...rest } = JSON.parse(data.notice);
  return { ...rest, id, covers };
}

// The tray can also hold what the system has added, such as a group's heading.
const toNotices = (rows) =>
  rows.flatMap(({ notification }) =>
    notification?.data?.notice ? fromNotification(notification) : [],
  );

const listShown = async () => toNotices(await call('getDisplayedNotifications'));

async function show(notice) {
  if (!(await listShown()).some(({ id }) => id === notice.id)) {
    await call('displayNotification', toNotification(notice));
  }
}

async function arm(notice, { isExact }) {
  // Where exact alarms are not allowed, an exact trigger resolves and arms nothing.
  const type = isExact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  try {
    await call('createTriggerNotification', toNotification(notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: notice.fireAt,
      alarmManager: { type },
    });
  } catch (error) {
    if (notice.fireAt > Date.now() || error instanceof TimeLimitError) throw error;
    // Its time came during the rebuild. The trigger that it replaces may have fired just before.
    await show(notice);
  }
}

// Android deletes a cancelled trigger's row late, and would take a new trigger of that id with it.
let leavingIds = new Set();

// By id: with no ids, Android resolves early and then deletes the next list's rows as well.
async function cancel(ids) {
  ids.forEach((id) => leavingIds.add(id));
  if (ids.length > 0) await call('cancelTriggerNotifications', ids);
}

async function readSettings() {
  const { authorizationStatus, android } = await call('getNotificationSettings');
  const isAllowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  const isExact = android.alarm !== AndroidNotificationSetting.DISABLED;
  const isOn = isAllowed && !(await call('isChannelBlocked', CHANNEL_ID));
  return {
    isAllowed,
    isExact,
    status: !isOn ? 'denied' : isExact ? 'granted' : 'exact-alarms-off',
  };
}

/** Runs `task(notice, settings)` for each. One refusal leaves the other notices alone. */
async function tryEach(notices, task) {
  const failedIds = [];
  if (notices.length === 0) return { failedIds };
  await register();
  const settings = await readSettings();
  await Promise.all(
    notices.map((notice) =>
      task(notice, settings).catch((error) => {
        if (error instanceof TimeLimitError) throw error;
        // iOS refuses them all while notifications are off.
        if (settings.isAllowed) console.error('A reminder could not be set', error);
        failedIds.push(notice.id);
      }),
    ),
  );
  return { status: settings.status, failedIds };
}

// After an upgrade, Android may be unable to read what it stored. The ids can still be listed and
// cancelled, so a rebuild replaces these triggers as it does any that it has no use for.
async function listTriggers() {
  try {
    return toNotices(await call('getTriggerNotifications'));
  } catch (error) {
    if (error instanceof TimeLimitError || Platform.OS === 'ios') throw error;
    const ids = await call('getTriggerNotificationIds');
    return ids.map((id) => ({ id, fireAt: 0, covers: [], isUnreadable: true }));
  }
}

/** ReminderScheduler on Notifee. docs/reminders.md describes the interface. */
export const reminderScheduler = {
  capacity: Platform.OS === 'ios' ? 64 : Infinity,
  // Some Android phones show 25 of an app, and the heading of their group is one.
  trayCapacity: Platform.OS === 'android' ? 24 : Infinity,

  scheduleAll: (notices) => tryEach(notices, arm),

  cancel,

  cancelAll: async () => cancel(await call('getTriggerNotificationIds')),

  getPermissionStatus: async () => (await readSettings()).status,

  async requestPermission() {
    await register();
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
    return (await readSettings()).status;
  },

  async listPending() {
    const notices = await listTriggers();
    leavingIds = new Set(notices.map(({ id }) => id).filter((id) => leavingIds.has(id)));
    return notices.map((notice) => ({ ...notice, isLeaving: leavingIds.has(notice.id) }));
  },

  listShown,

  showAll: (notices) => tryEach(notices, show),

  dismiss: (id) => call('cancelDisplayedNotification', id),

  listen({ onDelivered, onPress }) {
    async function handleEvent({ type, detail: { notification, pressAction } }) {
      if (type === EventType.DELIVERED) await onDelivered(fromNotification(notification));
      if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
        await onPress(fromNotification(notification), ACTIONS[pressAction?.id ?? 'default']);
      }
    }
    notifee.onBackgroundEvent(handleEvent);
    return notifee.onForegroundEvent(handleEvent);
  },

  async getLaunchPress() {
    const initial = await call('getInitialNotification');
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
