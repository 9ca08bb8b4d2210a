import { expect } from './fixtures';

/** The dev controls are hidden at phone width, so the click is dispatched. */
export function setBillingOutcome({ page }, label) {
  return page
    .locator('#dev-controls')
    .getByText(label, { exact: true })
    .dispatchEvent('click');
}

/** Buys lifetime through the lock on the current screen, and returns to that screen. */
export async function buyLifetime(app) {
  await app.tapElements('open-paywall', 'product-lifetime', 'paywall-buy');
  await expect(app.getElement('current-purchase')).toContainText('Lifetime');
  await app.tapElement('back');
}

/** Scrolls the virtualized Diary from its top to its end. @returns The number of days that it showed. */
export function scrollThroughDiary(app) {
  return app.getElement('diary-list').evaluate(async list => {
    const dayTestIds = new Set();
    for (let top = 0; top < list.scrollHeight; top += list.clientHeight / 2) {
      list.scrollTop = top;
      await new Promise(resolve => setTimeout(resolve, 250));
      list
        .querySelectorAll('[data-testid^="diary-day-"]')
        .forEach(header => dayTestIds.add(header.dataset.testid));
    }
    return dayTestIds.size;
  });
}
