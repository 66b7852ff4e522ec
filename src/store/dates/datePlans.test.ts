import { createPlaceFields } from '../../domain/model/place';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { selectPlaces } from '../places/placeSelectors';
import { preferencesChanged } from '../preferences/preferencesSlice';
import { logVisit } from '../visits/visitThunks';
import { cancelDatePlan, moveDatePlan, planDate } from './datePlanThunks';
import { reconcileReminders } from './reminderThunks';

const CRITERIA = { vibe: 'cozy', timeOfDay: 'evening', radiusKm: 5 };

async function createStoreWithPlan(placeFields = {}) {
  const place = createPlace(placeFields);
  const app = await createTestStore({ places: [place] });
  const { clock, notifier } = app.adapters;
  clock.setNow(new Date(2027, 0, 11, 12));
  notifier.setPermission('granted');
  const plan = app.dispatch(planDate([{ reason: 'wishlist', place }], CRITERIA, '2027-01-15'));

  async function listReminders() {
    await app.dispatch(
      reconcileReminders((named) => ({ title: named?.name ?? 'Unnamed', body: '' })),
    );
    return notifier.getScheduled();
  }
  await listReminders();
  return { ...app, place, plan, notifier, listReminders };
}

it('adds a planned venue from place data to the wishlist', async () => {
  const { dispatch, getState } = await createTestStore();
  const place = createPlaceFields({
    name: 'Little Ember',
    lat: 1,
    lon: 2,
    externalId: 'osm:node/1',
  });
  const plan = dispatch(planDate([{ reason: 'placeData', place }], CRITERIA, '2027-01-15'));
  expect(selectPlaces(getState())).toMatchObject([
    { ...place, id: plan.placeIds[0], status: 'wishlist' },
  ]);
});

it('schedules the reminder for 10:00 on the day after the date', async () => {
  const { plan, listReminders } = await createStoreWithPlan();
  expect(await listReminders()).toMatchObject([
    { id: plan.id, at: new Date(2027, 0, 16, 10), title: 'Noodle Room' },
  ]);
});

it('schedules an unchanged reminder only once', async () => {
  const { notifier, listReminders } = await createStoreWithPlan();
  await listReminders();
  expect(notifier.calls).toHaveLength(1);
});

it('keeps the name of a private place off the lock screen', async () => {
  const { listReminders } = await createStoreWithPlan({ isPrivate: true });
  expect(await listReminders()).toMatchObject([{ title: 'Unnamed' }]);
});

it('moves the reminder with its plan', async () => {
  const { dispatch, plan, listReminders } = await createStoreWithPlan();
  dispatch(moveDatePlan(plan, '2027-02-01'));
  expect(await listReminders()).toMatchObject([{ at: new Date(2027, 1, 2, 10) }]);
});

it.each([
  ['the plan is cancelled', ({ plan }) => cancelDatePlan(plan)],
  ['reminders are switched off', () => preferencesChanged({ areRemindersEnabled: false })],
  [
    'the date is reviewed',
    ({ plan, place }) => logVisit({ placeId: place.id, date: '2027-01-15', note: '' }, plan.id),
  ],
])('cancels the reminder when %s', async (_description, createAction) => {
  const app = await createStoreWithPlan();
  app.dispatch(createAction(app));
  expect(await app.listReminders()).toEqual([]);
});

it('does not schedule a reminder again after its time', async () => {
  const { adapters, notifier, listReminders } = await createStoreWithPlan();
  adapters.clock.setNow(new Date(2027, 0, 17));
  await listReminders();
  expect(notifier.calls).toHaveLength(1);
});

it('keeps a delivered reminder until the date is reviewed', async () => {
  const { adapters, dispatch, notifier, listReminders, place, plan } = await createStoreWithPlan();
  adapters.clock.setNow(new Date(2027, 0, 17));
  await listReminders();
  expect(await notifier.getDeliveredIds()).toEqual([plan.id]);

  dispatch(logVisit({ placeId: place.id, date: '2027-01-15', note: '' }, plan.id));
  await listReminders();
  expect(await notifier.getDeliveredIds()).toEqual([]);
});
