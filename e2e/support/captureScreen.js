import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { setFontScale } from './setFontScale.js';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [{ width: 320, height: 640 }, DEFAULT_VIEWPORT];
const MAX_HEIGHT = 4 * DEFAULT_VIEWPORT.height;

/** A resize takes one frame to reach onLayout, and more to render and paint its result. */
function waitForLayout(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 5; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function expectNoSeriousViolation(page, name) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and the default mode opens a second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag22aa'])
    // In a browser, the navigator hides inactive tabs from screen readers but not from the keyboard.
    .disableRules(['aria-hidden-focus'])
    // react-native-web removes the role, but not aria-modal, from a sheet under another one.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  const summaries = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`),
    );
  expect.soft(summaries, `Accessibility violations on ${name}`).toEqual([]);
}

/** Returns the height that is scrolled out of view in the top sheet, or else on the screen. */
function getOverflowHeight(page) {
  return page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const overflowHeights = [...root.querySelectorAll('div:not([aria-hidden=true] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

/** Saves `screenshots/{fileName}.png`, by default with one pixel a point. */
export async function saveScreenshot(page, fileName, { scale = 'css' } = {}) {
  await waitForLayout(page);
  await page.screenshot({ path: `screenshots/${fileName}.png`, scale });
}

/** The viewport grows with the content, so that the capture shows what would need scrolling. */
async function captureLargeText(page, name) {
  await page.setViewportSize(DEFAULT_VIEWPORT);
  await waitForLayout(page);
  await setFontScale(page, 2);
  const height = Math.min(DEFAULT_VIEWPORT.height + (await getOverflowHeight(page)), MAX_HEIGHT);
  await page.setViewportSize({ ...DEFAULT_VIEWPORT, height });
  // A resize resets the scale, and can mount more rows.
  await waitForLayout(page);
  await setFontScale(page, 2);
  await saveScreenshot(page, `${name}-large-text`);
  await page.setViewportSize(DEFAULT_VIEWPORT);
  await setFontScale(page, 1);
}

/**
 * Saves the current screen to `screenshots/{name}-{theme}-{width}.png` in both themes and widths,
 * and to `{name}-large-text.png` at 200% text, and checks its accessibility. `height` makes the
 * viewport taller, to show content that scrolls.
 */
export async function captureScreen(page, name, { height } = {}) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
      await saveScreenshot(page, `${name}-${colorScheme}-${viewport.width}`);
    }
    await expectNoSeriousViolation(page, `${name} (${colorScheme})`);
  }
  await captureLargeText(page, name);
}

/** Waits until `text` is on the screen, then calls `captureScreen`. */
export async function captureWhenVisible(page, text, name, options) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, options);
}
