import { APP_STORE_PREFIX } from '../../../dev/browser/localKeyValueStore';
import { DEFAULT_TIME } from '../../support/defaults';
import { createTestApp } from '../../support/testApp';

/** Drives the browser preview in `page`. */
export function createAppDriver(page, timeZone) {
  async function writeStoredValues(entries) {
    await page.goto(`${process.env.PREVIEW_URL}/preview.css`);
    await page.evaluate(
      ([prefix, values]) =>
        Object.entries(values).forEach(([key, text]) =>
          localStorage.setItem(prefix + key, text),
        ),
      [APP_STORE_PREFIX, entries],
    );
  }

  /**
   * Opens the app with a running clock that starts at `time`.
   * @param history Overrides for `writeHistory`. Omit it for a fresh install.
   * @param prepareData Receives a test app, to change the data before the page opens.
   */
  async function openApp({ time = DEFAULT_TIME, history, prepareData } = {}) {
    if (history) {
      const testApp = createTestApp({ time, timeZone, history });
      await prepareData?.(testApp);
      await writeStoredValues(testApp.keyValueStore.getEntries());
    }
    await page.clock.install({ time: new Date(time) });
    await page.goto(process.env.PREVIEW_URL);
  }

  /** Simulates time passing in the background: no timer fires, then the app returns to the foreground. */
  async function resumeAt(time) {
    await page.clock.setSystemTime(new Date(time));
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  // Screens below the top one stay in the DOM, hidden from assistive technology.
  const getElement = testId =>
    page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`);

  async function tapElements(...testIds) {
    for (const testId of testIds) {
      await getElement(testId).click();
    }
  }

  return {
    page,
    tapElements,
    openApp,
    resumeAt,
    getElement,
    tapElement: testId => getElement(testId).click(),
    fillField: (testId, text) => getElement(testId).fill(text),
    setTextScale: scale =>
      page.addStyleTag({ content: `html { font-size: ${scale * 100}%; }` }),
  };
}
