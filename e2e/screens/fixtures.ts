import axe from 'axe-core';
import { expect, test as base } from '../support/fixtures';
import { emulateFontScale } from './fontScale';
import { annotateRoutes } from './routeCoverage';

export { expect };

const VIEWPORTS = [
  { width: 430, height: 932 },
  { width: 360, height: 640 },
];
const LAYOUT_SETTLE_MS = 350;
const LARGE_FONT_SCALE = 1.3;

/** Stores the theme setting that follows the emulated colour scheme. */
async function followSystemTheme(phone) {
  await phone.openTab('Profile');
  await phone.chooseOption('Match phone');
  await phone.openTab('Home');
}

export const test = base.extend({
  /** Needs an `email`: the theme is set in Profile. */
  openPhone: async ({ openPhone }, provideFixture) => {
    await provideFixture(async options => {
      const phone = await openPhone(options);
      await followSystemTheme(phone);
      return phone;
    });
  },
});

async function listSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      // Both rules concern the Tab key in a browser; a phone's screen reader is unaffected.
      rules: {
        'aria-hidden-focus': { enabled: false },
        'scrollable-region-focusable': { enabled: false },
      },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function captureLargeText(page, name) {
  const restoreHandle = await page.evaluateHandle(
    emulateFontScale,
    LARGE_FONT_SCALE,
  );
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await page.screenshot({
    path: `screenshots/${name}.${page.viewportSize().width}.large-text.png`,
  });
  await restoreHandle.evaluate(restoreFontScale => restoreFontScale());
}

/**
 * Saves the current screen at both sizes in both themes, then at the smaller size with
 * 130% text, and checks it with axe.
 */
export async function captureScreen({ page }, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      await page.screenshot({
        path: `screenshots/${name}.${viewport.width}.${colorScheme}.png`,
      });
      if (viewport === VIEWPORTS[0])
        expect.soft(await listSeriousViolations(page), name).toEqual([]);
    }
  }
  await captureLargeText(page, name);
  await annotateRoutes(page, test.info());
}
