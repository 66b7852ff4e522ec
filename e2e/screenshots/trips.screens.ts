import { createPlace } from '../../src/testing/factories';
import { defineScreens } from '../support/catalog';
import { pressButton } from '../support/controls';
import { createEmail } from '../support/seeds';
import { chooseStrasbourgToValencia, chooseTown, getStops, openAddToTrip } from '../support/trips';

defineScreens(
  'trip planner',
  {
    scenario: 'empty',
    accountEmail: createEmail(),
    places: [createPlace({ name: 'Pont du Gard', category: 'Historic', lat: 43.947, lon: 4.535 })],
  },
  async ({ page, device, capture }) => {
    await device.openTab('Trips');
    await capture('trips-empty');

    await pressButton(page, 'Plan a trip');
    await chooseStrasbourgToValencia(page);
    await capture('trip-form');

    await page.getByRole('radio', { name: 'Weekend' }).click();
    await pressButton(page, 'Plan my trip');
    await page.getByRole('alert').waitFor();
    await capture('trip-form-error');

    await page.route('**/places/nearby?*', () => {});
    await pressButton(page, 'Make it a road trip');
    await page.getByText('Choosing the stops…').waitFor();
    await capture('trip-progress');
    await pressButton(page, 'Cancel');
    await page.unrouteAll();

    await pressButton(page, 'Plan my trip');
    await getStops(page).first().waitFor();
    await capture('trip-itinerary');
    await page.getByText('Venues checked against').scrollIntoViewIfNeeded();
    await capture('trip-timeline');

    await page.getByRole('button', { name: /^Swap/ }).first().click();
    await page.getByRole('button', { name: /away/ }).first().waitFor();
    await capture('trip-swap');
    await pressButton(page, 'Close');

    await getStops(page).nth(1).click();
    await capture('trip-stop');
    await pressButton(page, 'Close');

    await pressButton(page, 'Save trip');
    await pressButton(page, 'Zoom to this day');
    await capture('trip-view');

    await device.updateSettings({ textScale: 2 });
    await getStops(page).nth(1).scrollIntoViewIfNeeded();
    await capture('trip-large-text');
    await device.updateSettings({ textScale: 1 });

    await pressButton(page, 'Back');
    await capture('trips-list');

    await openAddToTrip(page, 'Pont du Gard');
    await pressButton(page, /Strasbourg to Valencia/);
    await capture('add-to-trip');
  },
);

defineScreens('hand-built trip', {}, async ({ page, device, capture }) => {
  await device.openTab('Trips');
  await capture('trips-upcoming-and-past');
  await pressButton(page, 'Plan a trip');
  await device.setOnline(false);
  await capture('trip-form-offline');

  await pressButton(page, /^From,/);
  await page.getByRole('searchbox', { name: 'Search towns' }).fill('Wash');
  await capture('trip-town-search');
  await pressButton(page, 'Close');
  await chooseTown(page, 'From', 'Washington', /^Washington/);
  await page.getByRole('radio', { name: 'Day' }).click();
  await pressButton(page, 'Build it myself');
  await pressButton(page, 'Add a stop');
  await capture('trip-add-stop');

  await page.getByRole('button', { name: /away/ }).first().click();
  for (const query of ['Goldfinch', 'Lisbon']) {
    await pressButton(page, 'Add a stop');
    await page.getByRole('searchbox', { name: 'Search for a place' }).fill(query);
    await page.getByRole('dialog').getByRole('button', { name: query }).first().click();
    await capture(query === 'Lisbon' ? 'trip-overfull' : 'trip-hand-built');
  }
});
