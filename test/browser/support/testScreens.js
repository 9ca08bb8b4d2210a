import path from 'node:path';
import {
  findAccessibilityProblems,
  findOverflowingText,
} from './accessibility';
import { expect, test } from './fixtures';

const SMALL_VIEWPORT = { width: 320, height: 568 };

async function saveScreenshot(page, fileName) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) {
    await page.screenshot({
      path: path.join(outputDirectory, `${fileName}.png`),
      animations: 'disabled',
    });
  }
}

/** Checks the current screen in light, in dark, and at 320 x 568 with 200% text. */
export async function expectAccessibleScreen(app, name) {
  const { page } = app;
  const viewport = page.viewportSize();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    expect
      .soft(await findAccessibilityProblems(page), `${name}, ${colorScheme}`)
      .toEqual([]);
    await saveScreenshot(page, `${name}.${colorScheme}`);
  }
  await page.setViewportSize(SMALL_VIEWPORT);
  await app.setTextScale(2);
  expect
    .soft(await findOverflowingText(page), `${name}, 200% text`)
    .toEqual([]);
  await saveScreenshot(page, `${name}.small`);
  await page.setViewportSize(viewport);
  await app.setTextScale(1);
}

/**
 * Declares one accessibility test per screen state. Set SCREENSHOT_DIRECTORY to also save pictures.
 * @param screens Map of name to `openApp` options, plus `taps` (testIDs to tap in order) and `interact(app)`.
 */
export function testScreens(screens) {
  for (const [name, { taps = [], interact, ...openOptions }] of Object.entries(
    screens,
  )) {
    test(`${name} is accessible`, async ({ app }) => {
      await app.openApp(openOptions);
      await app.tapElements(...taps);
      await interact?.(app);
      await expectAccessibleScreen(app, name);
    });
  }
}
