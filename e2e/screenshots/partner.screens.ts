import { createPlace } from '../../src/testing/factories';
import { openPartnerLocations } from '../support/accounts';
import { defineScreens } from '../support/catalog';
import { pressButton } from '../support/controls';
import { createRankedRecords } from '../support/seeds';

// This matches a place that the development server gives the partner.
const rankedPlace = createPlace({
  id: '00000000-0000-4000-a000-000000000002',
  name: 'Le Diplomate',
  lat: 38.9114,
  lon: -77.0316,
});

defineScreens(
  'partner',
  { scenario: 'demo', records: createRankedRecords([rankedPlace]) },
  async ({ page, device, capture }) => {
    await openPartnerLocations(page);
    await page.getByRole('button', { name: 'Show', exact: true }).waitFor();
    await capture('partner-list');

    await pressButton(page, /^Le Diplomate Washington/);
    await capture('partner-details-ranked');
    await pressButton(page, 'Back');

    await page.getByRole('radio', { name: 'Wishlist' }).click();
    await device.setOnline(false);
    await capture('partner-wishlist-offline');
    await pressButton(page, /^Dumbarton Oaks Washington/);
    await capture('partner-details-both');
    await pressButton(page, 'Back');

    await device.updateSettings({ textScale: 2 });
    await capture('partner-large-text');
    await device.updateSettings({ textScale: 1 });
    await page.getByRole('searchbox', { name: 'Search shared places' }).fill('no such place');
    await capture('partner-no-match');

    await pressButton(page, 'Back');
    await capture('settings-linked-offline');
  },
);
