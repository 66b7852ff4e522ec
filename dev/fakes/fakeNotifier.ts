import type { NotificationPayload, ScheduledNotification } from '../../src/adapters/types';
import { createBufferedEmitter } from './emitter';
import type { FakeClock } from './fakeClock';
import { createFakePermission } from './fakePermission';

type NotifierCall =
  { method: 'schedule'; at: Date; payload: NotificationPayload } | { method: 'cancel'; id: string };

/** Records its calls, and delivers a notification once `clock` passes its time. */
export function createFakeNotifier(clock: FakeClock) {
  const calls: NotifierCall[] = [];
  const notifications = new Map<string, ScheduledNotification>();
  const taps = createBufferedEmitter<string>();
  const isDue = ({ at }: ScheduledNotification) => at <= clock.now();
  const getDelivered = () => [...notifications.values()].filter(isDue);

  return {
    ...createFakePermission(),
    calls,
    schedule(at: Date, payload: NotificationPayload) {
      calls.push({ method: 'schedule', at, payload });
      notifications.set(payload.id, { ...payload, at });
      return Promise.resolve();
    },
    cancel(id: string) {
      calls.push({ method: 'cancel', id });
      notifications.delete(id);
      return Promise.resolve();
    },
    getScheduled: () => Promise.resolve([...notifications.values()].filter((each) => !isDue(each))),
    getDelivered,
    getDeliveredIds: () => Promise.resolve(getDelivered().map(({ id }) => id)),
    subscribeToTaps: taps.subscribe,
    tap: (id: string) => {
      notifications.delete(id);
      taps.emit(id);
    },
  };
}
