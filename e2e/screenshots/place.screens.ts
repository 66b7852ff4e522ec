import { defineScreens } from '../support/catalog';
import { getButton } from '../support/controls';
import { getField, openPlaceDetails } from '../support/places';
import { createEmail } from '../support/seeds';

defineScreens(
  'place details',
  { accountEmail: createEmail() },
  async ({ page, device, capture }) => {
    await openPlaceDetails(page, 'Navy Yard Ballpark');
    await page.getByRole('group', { name: 'Upcoming events' }).waitFor();
    await capture('place-details');
    await page.getByText(/^Saved by you/).scrollIntoViewIfNeeded();
    await capture('place-details-end');
    await getButton(page, 'Edit').click();
    await capture('place-form');
    await getField(page, 'Latitude').fill('123');
    await getButton(page, 'Save').click();
    await page.getByRole('switch', { name: 'Private', exact: true }).scrollIntoViewIfNeeded();
    await capture('place-form-end');
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await getButton(page, 'Back').click();

    await openPlaceDetails(page, 'Goldfinch Jewellers');
    await capture('place-details-private');
    await getButton(page, 'Back').click();
    await openPlaceDetails(page, 'The Grand Old');
    await device.updateSettings({ textScale: 2 });
    await capture('place-details-large-text');
  },
);

defineScreens(
  'link import',
  { scenario: 'empty', accountEmail: createEmail() },
  async ({ page, device, capture }) => {
    const shareText = (text: string) => device.callControl('shareText', text);
    await shareText('https://maps.app.goo.gl/SampleCafe1');
    await getButton(page, 'Category, Cafe').waitFor();
    await capture('import-link');
    await getButton(page, 'Back').click();

    await shareText('https://maps.app.goo.gl/SampleAddress1');
    await page.getByText('Is this the right spot?').waitFor();
    await capture('import-candidates');
    await getButton(page, 'Back').click();

    await shareText('https://example.com/best-brunch');
    await capture('import-unreadable');
    await getButton(page, 'Back').click();

    await device.setOnline(false);
    await shareText('Capital Union Stadium\nhttps://maps.app.goo.gl/SampleStadium1');
    await capture('import-waiting');
    await getButton(page, 'Done').click();
    await shareText('https://maps.apple/p/SampleMuseum1');
    await getButton(page, 'Done').click();
    await getButton(page, /waiting/).click();
    await capture('import-queue');
  },
);
