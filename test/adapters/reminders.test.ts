import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

import { createReminders } from '../../adapters/reminders';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const isAndroid = Platform.OS === 'android';
const REMINDER = { at: '2027-03-28T10:00', title: 'Follow-ups', body: '2 clients are overdue' };
const PENDING_IDS = ['follow-ups-2027-03-28T10:00', 'follow-ups-2027-03-29T10:00'];

const createEvent = (id, type = EventType.PRESS) => ({ type, detail: { notification: { id } } });
const emitForegroundEvent = (event) => notifee.onForegroundEvent.mock.lastCall[0](event);
const emitBackgroundEvent = (event) => notifee.onBackgroundEvent.mock.lastCall[0](event);

async function scheduleReminders(reminders) {
  await createReminders().schedule(reminders, 'Daily reminder');
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall ?? [];
  return { notification, trigger };
}

async function addTapListener(reminders = createReminders()) {
  const listener = jest.fn();
  const unsubscribe = reminders.onTapped(listener);
  await jest.runAllTimersAsync();
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 2, 27, 10, 0) });
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.isChannelBlocked.mockResolvedValue(false);
});
afterEach(() => jest.useRealTimers());

describe('schedule', () => {
  test('creates an inexact alarm at the local time', async () => {
    const { trigger } = await scheduleReminders([REMINDER]);
    expect(validateTrigger(trigger)).toMatchObject({
      timestamp: new Date(2027, 2, 28, 10, 0).getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('creates a notification that passes Notifee validation', async () => {
    const { notification } = await scheduleReminders([REMINDER]);
    expect(validateNotification(notification)).toMatchObject({ body: REMINDER.body });
  });

  test('sets the press action that opens the Android app', async () => {
    const { notification } = await scheduleReminders([REMINDER]);
    expect(notification.android.pressAction).toEqual({ id: 'default' });
  });

  test('makes the Android notification expandable to the full body', async () => {
    const { notification } = await scheduleReminders([REMINDER]);
    expect(notification.android.style).toEqual({ type: AndroidStyle.BIGTEXT, text: REMINDER.body });
  });

  test('creates the channel that the notification uses', async () => {
    const { notification } = await scheduleReminders([REMINDER]);
    expect(validateAndroidChannel(notifee.createChannel.mock.lastCall[0])).toMatchObject({
      id: notification.android.channelId,
      name: 'Daily reminder',
    });
  });

  test('skips a timestamp that is not in the future', async () => {
    await scheduleReminders([{ ...REMINDER, at: '2027-03-27T10:00' }]);
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('cancels only the triggers that are absent from the new schedule', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValue(PENDING_IDS);
    await scheduleReminders([REMINDER]);
    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith([PENDING_IDS[1]]);
  });

  test('cancels every trigger for an empty schedule', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValue(PENDING_IDS);
    await scheduleReminders([]);
    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(PENDING_IDS);
  });

  test('escapes HTML in the body on Android only', async () => {
    const { notification } = await scheduleReminders([{ ...REMINDER, body: 'Ana <3 & co' }]);
    expect(notification.body).toBe(isAndroid ? 'Ana &lt;3 &amp; co' : 'Ana <3 & co');
  });

  test('rejects when Notifee rejects', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Trigger limit exceeded'));
    await expect(scheduleReminders([REMINDER])).rejects.toThrow('Trigger limit exceeded');
  });
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', false, 'granted'],
    ['PROVISIONAL', false, 'granted'],
    ['AUTHORIZED', true, 'denied'],
    ['NOT_DETERMINED', false, 'undecided'],
    ['DENIED', false, isAndroid ? 'undecided' : 'denied'],
  ])('maps %s with isChannelBlocked=%s to %s', async (status, isChannelBlocked, expected) => {
    const authorizationStatus = AuthorizationStatus[status];
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);
    expect(await createReminders().permission()).toBe(expected);
  });

  test('askPermission requests neither badges nor CarPlay', async () => {
    await createReminders().askPermission();
    expect(notifee.requestPermission).toHaveBeenCalledWith({ badge: false, carPlay: false });
  });
});

describe('onTapped', () => {
  test.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('reports each %s tap', async (_appState, emitEvent) => {
    const { listener } = await addTapListener();
    await emitEvent(createEvent('first'));
    await emitEvent(createEvent('second'));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', async (type) => {
    const { listener } = await addTapListener();
    await emitForegroundEvent(createEvent('first', EventType[type]));
    expect(listener).not.toHaveBeenCalled();
  });

  test('buffers a cold-start event until a listener subscribes', async () => {
    const reminders = createReminders();
    await emitForegroundEvent(createEvent('first'));
    const { listener } = await addTapListener(reminders);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reads the initial notification on Android only', async () => {
    notifee.getInitialNotification.mockResolvedValue(createEvent('first').detail);
    const { listener } = await addTapListener();
    expect(listener).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  test('deduplicates a tap reported as both an event and the initial notification', async () => {
    const reminders = createReminders();
    await emitBackgroundEvent(createEvent('first'));
    notifee.getInitialNotification.mockResolvedValue(createEvent('first').detail);
    const { listener } = await addTapListener(reminders);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('stops reporting after unsubscribe', async () => {
    const { listener, unsubscribe } = await addTapListener();
    unsubscribe();
    await emitForegroundEvent(createEvent('first'));
    expect(listener).not.toHaveBeenCalled();
  });
});
