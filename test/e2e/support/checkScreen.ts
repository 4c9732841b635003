import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { SIZES } from './chromium';

/** Runs in the page. Text is clipped if a box cuts it off with neither an ellipsis nor a way to scroll to it. */
function clippedTexts() {
  const SLACK = 3;
  const isCut = (text: Node, overflow: 'overflowX' | 'overflowY', from: 'left' | 'top', to: 'right' | 'bottom') => {
    const range = document.createRange();
    range.selectNodeContents(text);
    const own = text.parentElement.getBoundingClientRect();
    // A space at the end of a wrapped line hangs out of its box.
    const place = text.parentElement.scrollWidth > own.width + SLACK ? range.getBoundingClientRect() : own;
    if (place.width === 0) return false;
    for (let box = text.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.textOverflow === 'ellipsis' || /auto|scroll/.test(style[overflow])) return false;
      const edge = box.getBoundingClientRect();
      if (style[overflow] !== 'visible' && (place[from] < edge[from] - SLACK || place[to] > edge[to] + SLACK)) return true;
    }
    return false;
  };
  const found = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (!text.textContent.trim() || text.parentElement.closest('[aria-hidden="true"], [inert]')) continue;
    if (isCut(text, 'overflowX', 'left', 'right') || isCut(text, 'overflowY', 'top', 'bottom')) found.push(text.textContent);
  }
  return found;
}

/** Resolves once nothing has moved or faded for a few frames, or soon anyway on a screen with a spinner. */
export function atRest(page: Page) {
  return page.evaluate(async () => {
    let still = 0;
    const observer = new MutationObserver(() => (still = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style', 'class'] });
    await document.fonts.ready;
    for (let frames = 0; frames < 60 && still++ < 6; frames++) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}

export async function expectNoAxeViolation(page: Page, name: string) {
  // Loading axe, and describing all that passes, each take longer than the check itself.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => (await window.axe.run({ resultTypes: ['violations'] })).violations);
  const found = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`));
  expect.soft(found, `Axe violations on ${name}`).toEqual([]);
}

/**
 * Fails the test, without ending it, on an axe violation or on text clipped at any of the four sizes.
 * `reopen` is for a dialog that a change of layout closes.
 * When SCREENSHOTS names a folder, it also checks the dark theme and saves a picture of each size in each theme.
 */
export async function checkScreen(page: Page, name: string, reopen?: () => Promise<unknown>) {
  const folder = process.env.SCREENSHOTS;
  const own = page.viewportSize();
  for (const colorScheme of folder ? (['dark', 'light'] as const) : (['light'] as const)) {
    await page.emulateMedia({ colorScheme });
    for (const [size, viewport] of Object.entries(SIZES)) {
      await page.setViewportSize(viewport);
      await atRest(page);
      await reopen?.();
      if (folder) await page.screenshot({ path: join(folder, `${name}-${size}-${colorScheme}.png`) });
      expect.soft(await page.evaluate(clippedTexts), `Text clipped on ${name} at ${size} size`).toEqual([]);
    }
    await page.setViewportSize(own);
    await atRest(page);
    await reopen?.();
    await expectNoAxeViolation(page, `${name} (${colorScheme})`);
  }
}
