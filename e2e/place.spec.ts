import { createPlace } from '../src/testing/factories';
import { createLinkedAccounts } from './support/accounts';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getField, openPlaceDetails } from './support/places';
import { createEmail, createRankedRecords } from './support/seeds';

const STADIUM = {
  name: 'Capital Union Stadium',
  category: 'Stadium',
  lat: 38.8901,
  lon: -76.9739,
} as const;
const EVENT_TIME = /\w+day,? \d+ \w+ 20\d\d · \d+:\d\d \S+/;

test.describe('place form', () => {
  test('names a long press after the venue at that point', async ({ page, device }) => {
    // About 260 m west of the stadium, which is about 115 points on the first view.
    const place = createPlace({ lat: 38.8899, lon: -76.9767 });
    await device.launch({ places: [place], accountEmail: createEmail() });
    const pinBox = await getButton(page, /^Noodle Room, /).boundingBox();
    const position = { x: pinBox!.x + 130, y: pinBox!.y + 22 };
    await device.longPress(page.getByRole('region', { name: 'Map of your places' }), position);

    await expect(getField(page, 'Name')).toHaveValue(STADIUM.name);
    await expect(getButton(page, 'Category, Stadium')).toBeVisible();
  });

  test('shows each error at its field and keeps the typed text', async ({ page, device }) => {
    await device.launch({ places: [createPlace()] });
    await openPlaceDetails(page, 'Noodle Room');
    await getButton(page, 'Edit').click();
    await getField(page, 'Name').fill('  ');
    await getField(page, 'Latitude').fill('91');
    await getButton(page, 'Save').click();

    await expect(page.getByText('Give this place a name.')).toBeVisible();
    await expect(page.getByText('Enter a number from −90 to 90.')).toBeVisible();
    await expect(getField(page, 'Latitude')).toHaveValue('91');
  });

  test('saves edited coordinates, notes and tags', async ({ page, device }) => {
    await device.launch({ places: [createPlace()] });
    await openPlaceDetails(page, 'Noodle Room');
    await getButton(page, 'Edit').click();
    await getField(page, 'Latitude').fill('48,8584');
    await getField(page, 'Longitude').fill('2,3445');
    await getField(page, 'Notes').fill('Ask for the window seat.');
    await getField(page, 'Tags').fill('ramen');
    await getButton(page, 'Save').click();

    for (const text of ['48.85840, 2.34450', 'Ask for the window seat.', 'ramen', 'Paris, France'])
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  });

  test('asks before discarding an edit', async ({ page, device }) => {
    await device.launch({ places: [createPlace()] });
    await openPlaceDetails(page, 'Noodle Room');
    await getButton(page, 'Edit').click();
    await getField(page, 'Notes').fill('Unsaved');
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();

    await expect(getField(page, 'Notes')).toHaveValue('Unsaved');
  });

  test('shows a failed write, and saves on the next attempt', async ({ page, device }) => {
    await device.launch({ places: [createPlace()] });
    await openPlaceDetails(page, 'Noodle Room');
    await getButton(page, 'Edit').click();
    await getField(page, 'Name').fill('Noodle Palace');
    await device.updateSettings({ areWritesFailing: true });
    await getButton(page, 'Save').click();
    await expect(page.getByText(/Couldn’t save that/)).toBeVisible();

    await device.updateSettings({ areWritesFailing: false });
    await getButton(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Noodle Palace' })).toBeVisible();
  });
});

test.describe('place details', () => {
  test('shows the partner’s score of the same place', async ({
    page,
    device,
    launchSecondDevice,
  }) => {
    const { owner, viewer } = await createLinkedAccounts();
    const createRecords = () => createRankedRecords([createPlace()]);
    await launchSecondDevice({ records: createRecords(), accountEmail: owner.email });
    await device.launch({ records: createRecords(), accountEmail: viewer.email });
    await openPlaceDetails(page, 'Noodle Room');

    await expect(getButton(page, /^Score 10.0 Owner’s score/)).toBeVisible();
  });

  test('restores a deleted place with its rank on Undo', async ({ page, device }) => {
    await device.launch({ records: createRankedRecords([createPlace()]) });
    await openPlaceDetails(page, 'Noodle Room');
    await getButton(page, 'More actions').click();
    await getButton(page, 'Delete place').click();
    await getButton(page, 'Delete').click();
    await getButton(page, 'Undo').click();

    await openPlaceDetails(page, 'Noodle Room');
    await expect(page.getByText('#1 of 1 in Dining')).toBeVisible();
  });

  test('labels a place that is made private', async ({ page, device }) => {
    await device.launch({ places: [createPlace()] });
    await openPlaceDetails(page, 'Noodle Room');
    await page.getByRole('switch', { name: 'Private: off' }).click();

    await expect(page.getByText('Private: only on this phone')).toBeVisible();
  });

  test('opens the source link as the directions to an approximate pin', async ({
    page,
    device,
  }) => {
    const sourceUrl = 'https://maps.google.com/?cid=42';
    await device.launch({ places: [createPlace({ isApproximate: true, sourceUrl })] });
    await openPlaceDetails(page, 'Noodle Room');
    await getButton(page, 'Directions').click();

    await expect.poll(() => device.callControl('getOpenedUrls')).toEqual([sourceUrl]);
  });

  test('makes an approximate pin exact when it is moved', async ({ page, device }) => {
    await device.launch({ places: [createPlace({ isApproximate: true })] });
    await openPlaceDetails(page, 'Noodle Room');
    await getButton(page, 'Set the pin').click();
    await page.getByRole('region').click({ position: { x: 60, y: 120 } });
    await expect(getField(page, 'Latitude')).not.toHaveValue('38.9');
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Directions')).toBeVisible();
    await expect(page.getByText('Approximate location')).toHaveCount(0);
  });
});

test.describe('events', () => {
  test('acceptance 11: a saved stadium lists its events with dates and local times', async ({
    page,
    device,
  }) => {
    await device.launch({ accountEmail: createEmail() });
    await page.getByRole('searchbox').fill('capital union');
    await getButton(page, /^Capital Union Stadium/).click();
    await getButton(page, 'Save').click();
    await getButton(page, 'View').click();

    await expect(page.getByRole('group', { name: 'Upcoming events' })).toContainText(EVENT_TIME);
  });

  test('matches a stadium entered by hand, and keeps its events offline', async ({
    page,
    device,
  }) => {
    await device.launch({ places: [createPlace(STADIUM)], accountEmail: createEmail() });
    const events = page.getByRole('group', { name: 'Upcoming events' });
    await openPlaceDetails(page, STADIUM.name);
    await expect(events).toContainText(EVENT_TIME);

    await device.setOnline(false);
    await device.setClock(new Date(Date.now() + 25 * 60 * 60 * 1000));
    await device.restart();
    await openPlaceDetails(page, STADIUM.name);
    await expect(events).toContainText(EVENT_TIME);
    await expect(page.getByText(/^Last updated/)).toBeVisible();
  });

  test('says that an unknown venue has no events', async ({ page, device }) => {
    const places = [createPlace({ name: 'Village Ground', category: 'Stadium', lat: 10, lon: 10 })];
    await device.launch({ places, accountEmail: createEmail() });
    await openPlaceDetails(page, 'Village Ground');

    await expect(page.getByText('No upcoming events.')).toBeVisible();
  });

  test('requests the events of a private venue only when asked', async ({ page, device }) => {
    const places = [createPlace({ ...STADIUM, isPrivate: true })];
    await device.launch({ places, accountEmail: createEmail() });
    const requestUrls: string[] = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    await openPlaceDetails(page, STADIUM.name);
    await expect(getButton(page, 'Look up')).toBeVisible();
    expect(requestUrls.filter((url) => url.includes('/events'))).toEqual([]);

    await getButton(page, 'Look up').click();
    await expect(page.getByRole('group', { name: 'Upcoming events' })).toContainText(EVENT_TIME);
  });
});
