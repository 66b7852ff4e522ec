import { defineScreens } from '../support/catalog';

defineScreens('rankings', {}, async ({ page, device, capture }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await device.openTab('Rankings');
  await capture('rankings-list');

  await pressButton('Reorder or remove Noodle Room');
  await capture('rankings-options');
  await pressButton(/^Remove from ranking/);
  await page.getByRole('heading', { name: 'Not ranked yet' }).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 600);
  await capture('rankings-unranked');

  await pressButton('Share your top ten');
  await capture('rankings-share');
  await pressButton('Close');

  await pressButton('Filter by city');
  await capture('rankings-city-sheet');
  await page.getByRole('radio', { name: /^Washington/ }).click();
  await capture('rankings-filtered');

  await device.openTab('Arena');
  await capture('rankings-empty');

  await device.updateSettings({ textScale: 2 });
  await device.openTab(/^Cafe/);
  await capture('rankings-large-text');
});

defineScreens('compare', {}, async ({ page, device, capture }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await device.openTab('Rankings');
  await pressButton('Rank Olive & Anchor');
  await pressButton('Olive & Anchor was better');
  await capture('compare-question');

  await device.updateSettings({ textScale: 2 });
  await capture('compare-large-text');
  await device.updateSettings({ textScale: 1 });

  await pressButton('Too close');
  await capture('compare-result');
});

defineScreens('log visit', {}, async ({ page, device, capture }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click();
  await page.getByRole('searchbox').fill('grand old riverside');
  await pressButton(/^The Grand Old/);
  await pressButton('Log visit');
  await page.getByRole('textbox', { name: 'Note' }).fill('Oysters by the window, then a walk.');
  await capture('visit-form');

  await pressButton('Back');
  await capture('visit-discard');
  await pressButton('Keep editing');
  await pressButton('Save visit');
  await capture('compare-long-name');

  await pressButton('Skip');
  await device.openTab('Rankings');
  await pressButton(/^Rank all/);
  await capture('rank-visited');
});
