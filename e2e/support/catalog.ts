import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { Device, LaunchOptions } from './Device';
import { expect, test } from './fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 568 },
  { colorScheme: 'light', width: 320, height: 568 },
  { colorScheme: 'light', width: 430, height: 932 },
] as const;
const LAYOUT_SETTLE_MS = 400;
const HIDDEN_OVERLAYS = '.__expo_fast_refresh { display: none }';

type Variant = (typeof VARIANTS)[number];

interface WalkContext {
  page: Page;
  device: Device;
  launchSecondDevice: (options?: LaunchOptions) => Promise<Device>;
  capture: (stateName: string) => Promise<void>;
}

function getVariantName({ colorScheme, width }: Variant): string {
  return `${colorScheme}-${width}`;
}

/** SCREENSHOT_VARIANTS is a regular expression for names such as `light-390`. */
const selectedVariants = VARIANTS.filter((variant) =>
  new RegExp(process.env.SCREENSHOT_VARIANTS ?? '').test(getVariantName(variant)),
);

async function applyVariant(page: Page, { colorScheme, width, height }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await expect(page.locator('.maplibregl-map[aria-busy=true]:visible')).toHaveCount(0);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // A rule for keyboard users of a web page; native scroll views take focus by themselves.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/**
 * Adds a walk through the app to the screenshot catalogue. Each `capture(stateName)` saves
 * `screenshots/<stateName>.<variant>.png` for every variant, and checks the page with axe.
 */
export function defineScreens(
  title: string,
  launchOptions: LaunchOptions,
  walk: (context: WalkContext) => Promise<void>,
) {
  test(title, async ({ page, device, launchSecondDevice }) => {
    test.slow();
    async function capture(stateName: string) {
      for (const variant of selectedVariants) {
        const fileName = `${stateName}.${getVariantName(variant)}.png`;
        await applyVariant(page, variant);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, style: HIDDEN_OVERLAYS });
        if (variant.width === 390)
          expect.soft(await listSeriousViolations(page), fileName).toEqual([]);
      }
      await applyVariant(page, VARIANTS[0]);
    }

    await device.launch({ scenario: 'demo-offline', hasSafeAreas: true, ...launchOptions });
    await walk({ page, device, launchSecondDevice, capture });
  });
}
