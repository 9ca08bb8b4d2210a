import { expect, test } from './support/fixtures';
import { fillGoal, logSticks, startSetup } from './support/setupFlow';

// The same story in each locale: a pack at 10 units rises to 12, with goals of 10 and 20.
const LOCALES = {
  'en-US': {
    price: '$10',
    newPrice: '12.00',
    goals: ['10', '20'],
    total: '$16.50',
    reducedTotal: '$7.50',
  },
  'de-DE': {
    price: '10,00 €',
    newPrice: '12,0',
    goals: ['10,00', '20'],
    total: '16,50 €',
    reducedTotal: '7,50 €',
  },
  'ko-KR': {
    price: '10,000원',
    newPrice: '₩12,000',
    goals: ['10000', '20,000'],
    total: '₩16,500',
    reducedTotal: '₩7,500',
  },
};

for (const [locale, texts] of Object.entries(LOCALES)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('from no goal to a second goal, through a price rise and an un-confirmed day', async ({
      app,
    }) => {
      async function completeFiveStickDay(nextDay) {
        await app.tapElement('tab-today');
        await logSticks(app, 5);
        await app.resumeAt(`${nextDay}T09:00:00+01:00`);
        await app.tapElements('confirm-yesterday', 'tab-savings');
      }

      await startSetup(app, {
        answers: { 6: () => app.fillField('field-pack-price', texts.price) },
      });
      await app.tapElements('tab-savings', 'goal-create');
      await fillGoal(app, 'Book', texts.goals[0]);
      await app.tapElement('goal-save');
      await completeFiveStickDay('2027-01-14');
      await expect(app.getElement('goal-percent')).toHaveText('75%');

      await app.tapElements('open-prices', 'price-change');
      await app.fillField('field-pack-price', texts.newPrice);
      await app.tapElement('price-save');
      await expect(app.getElement('price-history')).toContainText(
        'From 14 January',
      );
      await app.tapElement('back');
      await completeFiveStickDay('2027-01-15');
      await expect(app.getElement('savings-money')).toHaveText(texts.total);

      await app.tapElements('goal-open-reached', 'goal-next');
      await fillGoal(app, 'Dinner', texts.goals[1]);
      await app.tapElement('goal-save');
      await expect(app.getElement('goal-percent')).toHaveText('32%');

      await app.tapElements(
        'open-ledger',
        'ledger-2027-01-14',
        'day-unconfirm',
        'sheet-close',
      );
      await expect(app.getElement('ledger-total')).toHaveText(
        texts.reducedTotal,
      );
      await app.tapElement('back');
      await expect(app.getElement('goal-percent')).toHaveText('0%');
      await expect(app.getElement('reached-goals')).toContainText('Book');
    });
  });
}

test.describe('the price form', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ history: { elapsedDays: 2, getStickCount: () => 5 } });
    await app.tapElements(
      'tab-savings',
      'open-prices',
      'price-change',
      'price-correction',
    );
  });

  test('shows the new total before a correction is saved', async ({ app }) => {
    await app.fillField('field-pack-price', '12');
    await expect(app.getElement('price-new-total')).toHaveText('€18.00');
  });

  test('refuses to relabel counted days with another currency', async ({
    app,
  }) => {
    await app.fillField('field-currency', 'usd');
    await app.tapElement('price-save');
    await expect(app.getElement('field-error')).toContainText(
      'already counted in EUR',
    );
  });
});

test('removing the goal keeps the savings', async ({ app }) => {
  await app.openApp({
    history: {
      elapsedDays: 1,
      getStickCount: () => 5,
      goal: { name: 'Book', target: '30.00' },
    },
  });
  await app.tapElements(
    'tab-savings',
    'goal-edit',
    'goal-remove',
    'dialog-confirm',
  );
  await expect(app.getElement('goal-create')).toBeVisible();
  await expect(app.getElement('savings-money')).toHaveText('€7.50');
});

test('removing a goal that was reached by mistake frees its amount', async ({
  app,
}) => {
  await app.openApp({
    history: {
      elapsedDays: 2,
      getStickCount: () => 5,
      goal: { name: 'Book', target: '10.00' },
    },
    prepareData({ actions }) {
      actions.completeGoal();
      actions.saveGoal({ name: 'Dinner', target: '20.00', currency: 'EUR' });
    },
  });
  await app.tapElements('tab-savings', 'reached-goal', 'goal-remove');
  await expect(app.getElement('goal-percent')).toHaveText('75%');
});
