import { createPlace } from '../src/testing/factories';
import { submitSignIn } from './support/accounts';
import { getButton } from './support/controls';
import { chooseFile, createFile } from './support/files';
import { expect, test } from './support/fixtures';
import { getField } from './support/places';
import { createEmail } from './support/seeds';

const CAFE_LINK = 'https://maps.app.goo.gl/SampleCafe1';
const LONG_LINK = 'https://maps.apple.com/?ll=48.8606,2.3376&q=Louvre%20Museum';

test('acceptance 2: a pasted short link fills the import sheet', async ({ page, device }) => {
  await device.launch({ accountEmail: createEmail(), settings: { clipboardText: CAFE_LINK } });
  await getButton(page, 'Paste link').click();

  await expect(getField(page, 'Name')).toHaveValue('Juniper & Finch');
  await expect(getField(page, 'Latitude')).toHaveValue('38.9103');
  await expect(getField(page, 'Longitude')).toHaveValue('-77.0431');
  await expect(getField(page, 'City')).toHaveValue(/^Washington/);
  await expect(getField(page, 'Country')).toHaveValue('United States');
  await expect(getButton(page, 'Category, Cafe')).toBeVisible();

  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Juniper & Finch' })).toBeVisible();
});

test('fills a shared long link from bundled data while offline', async ({ page, device }) => {
  await device.launch({ settings: { isOnline: false } });
  await device.callControl('shareText', LONG_LINK);

  await expect(getField(page, 'Name')).toHaveValue('Louvre Museum');
  await expect(getField(page, 'City')).toHaveValue('Paris');
  await expect(getButton(page, 'Category, Museum')).toBeVisible();
});

test('offers the existing place instead of a duplicate', async ({ page, device }) => {
  const place = createPlace({
    name: 'Louvre museum',
    lat: 48.8607,
    lon: 2.3376,
    notes: 'Go early',
  });
  await device.launch({ places: [place] });
  await device.callControl('shareText', LONG_LINK);
  await getButton(page, 'Save').click();
  await getButton(page, /^Open the existing one/).click();

  await expect(page.getByText('Go early')).toBeVisible();
});

test('shows the match of a name-only link for confirmation', async ({ page, device }) => {
  await device.launch({ accountEmail: createEmail() });
  await device.callControl('shareText', 'https://maps.app.goo.gl/SampleAddress1');

  await expect(page.getByRole('radio', { name: /^The Tidewater Room/ }).first()).toBeChecked();
  await expect(getField(page, 'Latitude')).toHaveValue('38.9052');
  await expect(getButton(page, 'Category, Dining')).toBeVisible();
});

test('saves a name-only link at its town as an approximate pin when signed out', async ({
  page,
  device,
}) => {
  await device.launch();
  await device.callControl('shareText', 'https://maps.google.com/?q=Charles+Bridge,+Prague');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Set the pin on the map, or type a number.').first()).toBeVisible();

  await page.getByRole('radio', { name: /^Prague/ }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Set the pin')).toBeVisible();
});

test('offers manual entry for an unreadable link', async ({ page, device }) => {
  await device.launch();
  await device.callControl('shareText', 'https://example.com/not-a-map');
  await expect(page.getByRole('heading', { name: 'Couldn’t read this link' })).toBeVisible();
  await expect(getField(page, 'Link')).toHaveValue('https://example.com/not-a-map');

  await getButton(page, 'Enter it manually').click();
  await getField(page, 'Name').fill('Corner Café');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Search places and towns' }).fill('Leipzig');
  await getButton(page, /^Leipzig/)
    .first()
    .click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Cafe · Wishlist')).toBeVisible();
});

test('names the limit for shared text that is too long', async ({ page, device }) => {
  await device.launch();
  await device.callControl('shareText', `${LONG_LINK} ${'a'.repeat(8_000)}`);

  await expect(page.getByText(/up to 8,000 characters/)).toBeVisible();
});

test('reports a short link that no longer exists', async ({ page, device }) => {
  await device.launch({ accountEmail: createEmail() });
  await device.callControl('shareText', 'https://maps.app.goo.gl/SampleMissing1');

  await expect(page.getByRole('heading', { name: 'Couldn’t read this link' })).toBeVisible();
});

test('keeps a short link across a restart and expands it on reconnect', async ({
  page,
  device,
}) => {
  await device.launch({ accountEmail: createEmail() });
  await device.setOnline(false);
  await device.callControl('shareText', CAFE_LINK);
  await expect(page.getByRole('heading', { name: 'Waiting for a connection' })).toBeVisible();
  await device.restart();

  await device.setOnline(true);
  await getButton(page, 'Review').click();
  await getButton(page, /^Juniper & Finch Ready to save/).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
});

test('says that a short link waits for a sign-in, and restores it on Undo', async ({
  page,
  device,
}) => {
  await device.launch();
  await device.callControl('shareText', `Juniper & Finch\n${CAFE_LINK}`);
  await expect(page.getByRole('heading', { name: 'Waiting for you to sign in' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /waiting/).click();
  await getButton(page, 'Remove Juniper & Finch from the queue').click();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Juniper & Finch Waiting for you to sign in')).toBeVisible();
});

test('expands a waiting short link after signing in', async ({ page, device }) => {
  await device.launch();
  await device.callControl('shareText', CAFE_LINK);
  await getButton(page, 'Sign in').click();
  await submitSignIn(device, createEmail());

  await expect(getField(page, 'Name')).toHaveValue('Juniper & Finch');
});

test('saves a queued file row at a pin that the user sets', async ({ page, device }) => {
  await device.launch();
  await getButton(page, 'Import saved places').click();
  await chooseFile(page, createFile('ideas.csv', 'Name,Address\nAlbertina,"Platz 1, Vienna"'));
  await getButton(page, 'Import 1 place').click();
  await getButton(page, 'Open the map').click();
  await getButton(page, /waiting/).click();
  await getButton(page, /^Albertina Needs a pin/).click();
  await page.getByRole('radio', { name: /Austria/ }).click();
  await getField(page, 'Latitude').fill('48.2046');
  await getButton(page, 'Save').click();
  await getButton(page, 'View').click();

  await expect(page.getByText('Platz 1, Vienna')).toBeVisible();
  await expect(page.getByText('Approximate location')).toHaveCount(0);
});
