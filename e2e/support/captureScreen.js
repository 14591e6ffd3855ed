import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** A resize takes one frame to reach onLayout, and more to render and paint its result. */
function waitForLayout(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 8; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function expectNoSeriousViolation(page, name) {
  const { violations } = await new AxeBuilder({ page })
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

/**
 * Saves the current screen to `screenshots/{name}-{theme}-{width}.png` in both themes and widths,
 * and checks its accessibility. `height` makes the viewport taller, to show content that scrolls.
 */
export async function captureScreen(page, name, { height } = {}) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
      await waitForLayout(page);
      await page.screenshot({ path: `screenshots/${name}-${colorScheme}-${viewport.width}.png` });
    }
    await expectNoSeriousViolation(page, `${name} (${colorScheme})`);
  }
  await page.setViewportSize(VIEWPORTS.at(-1));
}
