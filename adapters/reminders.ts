import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Reminder, Reminders } from '@/services/reminders';
import { palettes } from '@/theme/palette';
import { instantOf } from '@/utils/days';

const CHANNEL_ID = 'follow-ups';

// Notifee throws unless `trigger.timestamp` is still in the future when it validates the trigger.
const MIN_LEAD_TIME_MS = 1000;

const getNotificationId = ({ at }: Reminder) => `${CHANNEL_ID}-${at}`;

const escapeHtml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

async function scheduleReminder(reminder: Reminder) {
  const timestamp = instantOf(reminder.at).getTime();
  if (timestamp < Date.now() + MIN_LEAD_TIME_MS) return;

  // Android parses `body` as HTML, and `body` contains user-entered client names.
  const body = Platform.OS === 'android' ? escapeHtml(reminder.body) : reminder.body;
  await notifee.createTriggerNotification(
    {
      id: getNotificationId(reminder),
      title: reminder.title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'notification_icon',
        color: palettes.light.navy,
        // The default style truncates `body`, which would hide the birthday names.
        style: { type: AndroidStyle.BIGTEXT, text: body },
        // Without `pressAction`, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Exact alarms require SCHEDULE_EXACT_ALARM and fail silently without it.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Subscribes at startup and buffers a tap, because Notifee emits it before any screen mounts. */
function subscribeToTaps(): Reminders['onTapped'] {
  let listener: (() => void) | undefined;
  let hasPendingTap = false;
  let lastTappedId: string | undefined;

  function handleTap(notification: Notification | undefined) {
    // Android reports a cold-start tap twice: as an event and from `getInitialNotification`.
    if (!notification || notification.id === lastTappedId) return;
    lastTappedId = notification.id;
    if (listener) listener();
    else hasPendingTap = true;
  }
  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return (onTap) => {
    listener = onTap;
    if (hasPendingTap) onTap();
    hasPendingTap = false;
    // On iOS `getInitialNotification` is deprecated in favour of the PRESS event.
    if (Platform.OS === 'android')
      void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));
    return () => (listener = undefined);
  };
}

export const createReminders = (): Reminders => ({
  async permission() {
    const { authorizationStatus: status } = await notifee.getNotificationSettings();
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
    // Android also returns DENIED before the first permission request.
    if (status === AuthorizationStatus.DENIED)
      return Platform.OS === 'android' ? 'undecided' : 'denied';
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  },
  async askPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
  },
  async schedule(reminders, channelName) {
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
    // Triggers with a reused id are overwritten, so an interrupted call never clears the schedule.
    const newIds = new Set(reminders.map(getNotificationId));
    const staleIds = (await notifee.getTriggerNotificationIds()).filter((id) => !newIds.has(id));
    if (staleIds.length > 0) await notifee.cancelTriggerNotifications(staleIds);
    for (const reminder of reminders) await scheduleReminder(reminder);
  },
  onTapped: subscribeToTaps(),
});
