import { chromium } from '@playwright/test';
import { MARK } from '@/shared/theme/mark';
import { light } from '@/shared/theme/tokens';
import { launchOptions } from '@/test/e2e/support/chromium';

/** `view` is how much of the mark's square of 100 the picture shows: Android crops an adaptive icon to a circle of two thirds. */
const PICTURES = [
  { name: 'icon', pixels: 1024, view: 100, corner: 0 },
  { name: 'favicon', pixels: 96, view: 84, corner: 18 },
  { name: 'adaptive-icon', pixels: 1024, view: 140 },
  { name: 'splash-icon', pixels: 1024, view: 100 },
];

function svgOf({ view, corner }: (typeof PICTURES)[number]): string {
  const start = (100 - view) / 2;
  const ground =
    corner === undefined
      ? ''
      : `<rect x="${start}" y="${start}" width="${view}" height="${view}" rx="${corner}" fill="${light.colors.primaryFill}"/>`;
  const paths = MARK.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0 }) => `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`
  );
  return `<svg viewBox="${start} ${start} ${view} ${view}" style="position: fixed; inset: 0">${ground}${paths.join('')}</svg>`;
}

async function draw(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const picture of PICTURES) {
    const page = await browser.newPage({ viewport: { width: picture.pixels, height: picture.pixels } });
    await page.setContent(svgOf(picture));
    await page.screenshot({ path: `assets/${picture.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
