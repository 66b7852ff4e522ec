import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications');
const mockedNotifications = jest.mocked(Notifications);

const AT = new Date('2027-03-14T14:00:00Z');
const PAYLOAD = { id: 'plan-1', title: 'How was it?', body: 'Review your date.' };

beforeEach(() => jest.resetAllMocks());

test('schedules a date trigger under the id of the payload', async () => {
  await createNotifier().schedule(AT, PAYLOAD);
  expect(mockedNotifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'plan-1',
    trigger: { type: 'date', date: AT, channelId: 'reminders' },
  });
});

test('lists a notification with its time when the system returns no trigger date', async () => {
  const notifier = createNotifier();
  await notifier.schedule(AT, PAYLOAD);
  const [request] = mockedNotifications.scheduleNotificationAsync.mock.lastCall;
  mockedNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { type: 'timeInterval', seconds: 3600 } },
  ]);

  expect(await notifier.getScheduled()).toEqual([{ ...PAYLOAD, at: AT }]);
});

test('creates the Android channel before it prompts', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockedNotifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: mockedNotifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await createNotifier().requestPermission()).toBe('granted');
});

test('cancelling also removes a delivered notification', async () => {
  await createNotifier().cancel('plan-1');
  expect(mockedNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('plan-1');
  expect(mockedNotifications.dismissNotificationAsync).toHaveBeenCalledWith('plan-1');
});

test('lists the ids of delivered notifications', async () => {
  mockedNotifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'plan-1' } },
  ]);
  expect(await createNotifier().getDeliveredIds()).toEqual(['plan-1']);
});

test('reports the tap that launched the app and clears it', () => {
  mockedNotifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { request: { identifier: 'plan-1' } },
  });
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['plan-1']]);
  expect(mockedNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});
