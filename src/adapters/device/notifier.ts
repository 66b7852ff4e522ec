import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18next } from '../../i18n';
import type { Notifier, ScheduledNotification } from '../types';
import { createPermission } from './permission';

const CHANNEL_ID = 'reminders';

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t('device:reminderChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toScheduledNotification(
  request: Notifications.NotificationRequest,
): ScheduledNotification {
  const { title, body, data } = request.content;
  return {
    id: request.identifier,
    title: title ?? '',
    body: body ?? '',
    at: new Date(Number(data?.at)),
  };
}

function subscribeToTaps(listener: (id: string) => void) {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    ...createPermission(Notifications.getPermissionsAsync, async () => {
      await createChannel();
      return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }),
    async schedule(at, { id, title, body }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS reports a date trigger as an interval with no start, so `data` keeps the time.
        content: { title, body, data: { at: at.getTime() } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    getScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toScheduledNotification),
    getDeliveredIds: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(
        ({ request }) => request.identifier,
      ),
    subscribeToTaps,
  };
}
