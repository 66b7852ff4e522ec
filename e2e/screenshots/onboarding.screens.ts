import { defineScreens } from '../support/catalog';

defineScreens('onboarding', { scenario: 'fresh' }, async ({ page, capture }) => {
  await capture('onboarding-save');
  await page.getByRole('button', { name: 'Next' }).click();
  await capture('onboarding-rank');
  await page.getByRole('button', { name: 'Next' }).click();
  await capture('onboarding-plan');
});
