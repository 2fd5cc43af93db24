import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

import { createReminders } from '../../adapters/reminders';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const isAndroid = Platform.OS === 'android';
const reminderAt = (at, body = '2 clients are overdue') => ({ at, title: 'Follow-ups', body });
const press = (id) => ({ type: EventType.PRESS, detail: { notification: { id } } });

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 2, 27, 10, 0) });
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.isChannelBlocked.mockResolvedValue(false);
});
afterEach(() => jest.useRealTimers());

describe('scheduling', () => {
  test('hands Notifee an inexact alarm at the wall-clock time, which its own checks accept', async () => {
    await createReminders().schedule([reminderAt('2027-03-28T10:00')], 'Daily reminder');
    const [[notification, trigger]] = notifee.createTriggerNotification.mock.calls;
    expect(() => validateNotification(notification)).not.toThrow();
    expect(validateTrigger(trigger)).toMatchObject({
      timestamp: new Date(2027, 2, 28, 10, 0).getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
    expect(notification.android).toMatchObject({
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
    });
    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: notification.android.channelId, name: 'Daily reminder' }),
    );
  });

  test('skips a time that has just passed, on which Notifee would throw', async () => {
    await createReminders().schedule([reminderAt('2027-03-27T10:00')], 'Daily reminder');
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('cancels only those no longer wanted, and all of them for an empty plan', async () => {
    const ids = ['follow-ups-2027-03-28T10:00', 'follow-ups-2027-03-29T10:00'];
    notifee.getTriggerNotificationIds.mockResolvedValue(ids);
    await createReminders().schedule([reminderAt('2027-03-28T10:00')], 'Daily reminder');
    await createReminders().schedule([], 'Daily reminder');
    expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[[ids[1]]], [ids]]);
  });

  test('a name stays text where the body is read as HTML', async () => {
    await createReminders().schedule([reminderAt('2027-03-28T10:00', '<b>Ana & co')], 'Daily');
    const [[{ body }]] = notifee.createTriggerNotification.mock.calls;
    expect(body).toMatch(isAndroid ? /^&lt;b.+Ana &amp; co$/ : /^<b>Ana & co$/);
  });

  test('a failure is passed on, so that it is tried again', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('No room'));
    await expect(
      createReminders().schedule([reminderAt('2027-03-28T10:00')], 'Daily'),
    ).rejects.toThrow('No room');
  });
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', false, 'granted'],
    ['PROVISIONAL', false, 'granted'],
    ['AUTHORIZED', true, 'denied'],
    ['NOT_DETERMINED', false, 'undecided'],
    ['DENIED', false, isAndroid ? 'undecided' : 'denied'],
  ])('%s, with the channel blocked: %s, is %s', async (status, isBlocked, permission) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
    notifee.isChannelBlocked.mockResolvedValue(isBlocked);
    expect(await createReminders().permission()).toBe(permission);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  test('asking shows the system’s question', async () => {
    await createReminders().askPermission();
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  test('one reported before any screen exists waits, and counts once', async () => {
    const reminders = createReminders();
    await notifee.onBackgroundEvent.mock.calls[0][0](press('monday'));
    notifee.getInitialNotification.mockResolvedValue(press('monday').detail);
    const listener = jest.fn();
    reminders.onTapped(listener)();
    reminders.onTapped(listener);
    await jest.runAllTimersAsync();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('Android is asked for the one that launched the app, which iOS sends as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue(press('monday').detail);
    const listener = jest.fn();
    createReminders().onTapped(listener);
    await jest.runAllTimersAsync();
    expect(listener).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  test('a delivery or a dismissal is not a tap', async () => {
    const listener = jest.fn();
    createReminders().onTapped(listener);
    const [[report]] = notifee.onForegroundEvent.mock.calls;
    await report({ ...press('monday'), type: EventType.DELIVERED });
    await report({ ...press('monday'), type: EventType.DISMISSED });
    expect(listener).not.toHaveBeenCalled();
    await report(press('monday'));
    await report(press('tuesday'));
    expect(listener).toHaveBeenCalledTimes(2);
  });
});
