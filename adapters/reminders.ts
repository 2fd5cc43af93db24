import notifee, {
  AlarmType,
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

// Notifee throws on a time that has passed by the moment it looks at its own clock.
const SOONEST_MS = 1000;

const idOf = ({ at }: Reminder) => `${CHANNEL_ID}-${at}`;

async function scheduleOne(reminder: Reminder) {
  const timestamp = instantOf(reminder.at).getTime();
  if (timestamp < Date.now() + SOONEST_MS) return;
  await notifee.createTriggerNotification(
    {
      id: idOf(reminder),
      title: reminder.title,
      // Android reads the body as HTML, and it holds names as she typed them.
      body:
        Platform.OS === 'android'
          ? reminder.body.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
          : reminder.body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'notification_icon',
        color: palettes.light.navy,
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    // An exact alarm needs a permission of its own, and fails silently without it.
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Starts with the entry point, because a tap is reported long before any screen can answer it. */
function watchTaps(): Reminders['onTapped'] {
  let listener: (() => void) | undefined;
  let isWaiting = false;
  let lastTappedId: string | undefined;

  function noteTap(notification: Notification | undefined) {
    // Android reports the tap that launched the app twice: as an event, and when asked.
    if (!notification || notification.id === lastTappedId) return;
    lastTappedId = notification.id;
    isWaiting = !listener;
    listener?.();
  }
  async function noteEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) noteTap(detail.notification);
  }
  notifee.onBackgroundEvent(noteEvent);
  notifee.onForegroundEvent(noteEvent);

  return (onTap) => {
    listener = onTap;
    if (isWaiting) onTap();
    isWaiting = false;
    if (Platform.OS === 'android')
      void notifee.getInitialNotification().then((launch) => noteTap(launch?.notification));
    return () => (listener = undefined);
  };
}

export const createReminders = (): Reminders => ({
  async permission() {
    const { authorizationStatus: status } = await notifee.getNotificationSettings();
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
    // Android says "denied" before she has ever been asked.
    if (status === AuthorizationStatus.DENIED)
      return Platform.OS === 'android' ? 'undecided' : 'denied';
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  },
  async askPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
  },
  async schedule(reminders, channelName) {
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
    // The rest are overwritten in place, so being killed half-way never leaves her with none.
    const wanted = new Set(reminders.map(idOf));
    const stale = (await notifee.getTriggerNotificationIds()).filter((id) => !wanted.has(id));
    if (stale.length > 0) await notifee.cancelTriggerNotifications(stale);
    for (const reminder of reminders) await scheduleOne(reminder);
  },
  onTapped: watchTaps(),
});
