import { expect } from './fixtures';

const STEP_COUNT = 16;
const DEFAULT_ANSWERS = {
  4: app => app.fillField('field-baseline', '20'),
  6: app => app.fillField('field-pack-price', '10.00'),
};

/**
 * Answers and passes setup steps until step `untilStep` shows, or until setup ends.
 * @param answers Map of step number to a function that fills that step.
 */
export async function runSetup(
  app,
  { answers, fromStep = 1, untilStep = STEP_COUNT + 1, onStep } = {},
) {
  for (let step = fromStep; step < untilStep; step += 1) {
    await expect(app.getElement('setup-step')).toHaveText(
      `${step}/${STEP_COUNT}`,
    );
    await { ...DEFAULT_ANSWERS, ...answers }[step]?.(app);
    await onStep?.(step);
    await app.tapElement('setup-next');
  }
}

export async function startSetup(app, options) {
  await app.openApp();
  await app.tapElement('age-yes');
  await runSetup(app, options);
}

export async function fillGoal(app, name, target) {
  await app.fillField('field-goal-name', name);
  await app.fillField('field-goal-target', target);
}

export async function logSticks(app, stickCount) {
  for (let index = 0; index < stickCount; index += 1) {
    await app.tapElement('log-stick');
  }
}
