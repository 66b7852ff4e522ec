import { defineScreens } from '../support/catalog';

const SHORT_LINK = 'https://maps.app.goo.gl/abc123';

defineScreens(
  'map',
  { settings: { clipboardText: SHORT_LINK } },
  async ({ page, device, capture }) => {
    const pressButton = (name: string | RegExp) =>
      page.getByRole('button', { name }).first().click();
    const searchField = page.getByRole('searchbox');
    await capture('map-pins');

    await searchField.click();
    await capture('map-search-empty');
    await searchField.fill('par');
    await capture('map-search');
    await searchField.fill('noodle');
    await pressButton(/^Noodle Room/);
    await capture('map-card');

    await searchField.fill('grand old riverside');
    await pressButton(/^The Grand Old/);
    await device.updateSettings({ textScale: 2 });
    await capture('map-card-large-text');
    await device.updateSettings({ textScale: 1 });

    await pressButton('Category');
    await capture('map-category-filter');
  },
);

defineScreens('place list', {}, async ({ page, device, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await pressButton('Show list');
  await capture('list-places');
  await device.updateSettings({ textScale: 2 });
  await capture('list-large-text');
  await device.updateSettings({ textScale: 1 });

  await pressButton('Select');
  await page.getByRole('checkbox', { name: /·/ }).first().click();
  await capture('list-selection');
  await pressButton('Tag places');
  await capture('list-tag-sheet');
  await pressButton('Close');
  await pressButton('Change places');
  await capture('list-change-sheet');
});

defineScreens('empty atlas', { scenario: 'empty' }, async ({ page, capture }) => {
  await capture('map-empty');
  await page.getByRole('button', { name: 'Show list' }).click();
  await capture('list-empty');
});

defineScreens('shared map', { scenario: 'demo' }, async ({ page, capture }) => {
  await page.getByRole('checkbox', { name: 'Partner' }).waitFor();
  await capture('map-with-partner');
  await page.getByRole('searchbox').fill('cafe');
  await page.getByText('Sample data').waitFor();
  await capture('map-search-online');
});
