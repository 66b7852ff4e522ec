// Renders the PNG files in assets/ from the SVG layers in assets/source/.
// The optional argument is the path of a Chromium to use instead of Playwright's own.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

interface IconDefinition {
  size: number;
  /** SVG file names, bottom layer first. */
  layers: string[];
  scale?: number;
  isRound?: boolean;
}

/** Android masks an adaptive icon to the central two thirds of its layers. */
const ADAPTIVE_SCALE = 0.72;

const ICONS: Record<string, IconDefinition> = {
  icon: { size: 1024, layers: ['background', 'pin'] },
  'adaptive-icon': { size: 1024, layers: ['pin'], scale: ADAPTIVE_SCALE },
  'adaptive-icon-background': { size: 1024, layers: ['background'] },
  'adaptive-icon-monochrome': { size: 1024, layers: ['pin-silhouette'], scale: ADAPTIVE_SCALE },
  'splash-icon': { size: 640, layers: ['background', 'pin'], isRound: true },
  'notification-icon': { size: 96, layers: ['pin-silhouette'], scale: 1.45 },
};

function createMarkup({ layers, scale = 1, isRound = false }: IconDefinition): string {
  const style = `position: fixed; inset: 0; scale: ${scale}; border-radius: ${isRound ? '50%' : 0}`;
  const images = layers.map((layer) => readFileSync(`assets/source/${layer}.svg`, 'utf8'));
  return `<style>svg { ${style} }</style>${images.join('')}`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: process.argv[2] });
  const page = await browser.newPage();
  for (const [name, icon] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: icon.size, height: icon.size });
    await page.setContent(createMarkup(icon));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
