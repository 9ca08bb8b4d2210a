import AxeBuilder from '@axe-core/playwright';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  '#app :is(button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]):not([aria-hidden="true"] *)';

function waitForFrames(page) {
  return page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() =>
          requestAnimationFrame(() => setTimeout(resolve, 50)),
        ),
      ),
  );
}

async function findAxeViolations(page) {
  // Covered screens stay focusable in the DOM only; a phone detaches them.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include('#app')
    .exclude('[aria-hidden="true"]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}

function findSmallTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .map(control => ({
          name: control.ariaLabel ?? control.textContent,
          box: control.getBoundingClientRect(),
        }))
        // Seven days cannot each be 44 points wide on a narrow screen, so width has the WCAG minimum.
        .filter(
          ({ box }) =>
            box.width > 0 &&
            (Math.round(box.height) < minSize || box.width < 24),
        )
        .map(
          ({ name, box }) =>
            `target-size: "${name}" is ${box.width} x ${box.height}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** @returns Serious and critical axe violations and undersized controls on the current screen. */
export async function findAccessibilityProblems(page) {
  await waitForFrames(page);
  // Press feedback lowers opacity, and so contrast, for 250 ms.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(animation => !(animation instanceof window.CSSTransition)),
  );
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
  ];
}

/** @returns The text that extends past the left or right edge of the window. */
export async function findOverflowingText(page) {
  await waitForFrames(page);
  return page
    .locator('#app [dir=auto]:not([aria-hidden="true"] *)')
    .evaluateAll(elements =>
      elements
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return left < -1 || right > window.innerWidth + 1;
        })
        .map(element => element.textContent),
    );
}
