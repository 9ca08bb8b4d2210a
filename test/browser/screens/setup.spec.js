import { test } from '../support/fixtures';
import { startSetup } from '../support/setupFlow';
import { expectAccessibleScreen, testScreens } from '../support/testScreens';

testScreens({ 'age-gate': {}, 'age-blocked': { taps: ['age-no'] } });

const MODE_SPECIFIC_STEPS = [7, 8, 13, 16];

test('every gradual setup step is accessible', async ({ app }) => {
  await startSetup(app, {
    answers: {
      10: () => app.tapElement('goal-idea-concert'),
      11: () => app.tapElement('trigger-coffee'),
      13: () => app.tapElement('cue-coffee'),
      15: () => app.tapElement('reminder-evening'),
    },
    onStep: step =>
      expectAccessibleScreen(
        app,
        `setup-gradual-${String(step).padStart(2, '0')}`,
      ),
  });
});

for (const [mode, fieldId] of [
  ['quit_now', 'field-sticks-today'],
  ['stopped', 'field-days-since-stop'],
]) {
  test(`the ${mode} setup steps are accessible`, async ({ app }) => {
    await startSetup(app, {
      answers: {
        2: () => app.tapElement(`mode-${mode}`),
        7: () => app.fillField(fieldId, '12'),
      },
      onStep: step =>
        MODE_SPECIFIC_STEPS.includes(step) &&
        expectAccessibleScreen(app, `setup-${mode}-${step}`),
    });
  });
}
