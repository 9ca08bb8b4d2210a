import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import GoalFields from '../../components/form/GoalFields';
import { useParsedForm } from '../../components/form/useParsedForm';
import { useRemoveDialog } from '../../components/form/useRemoveDialog';
import { useSaveAndClose } from '../../components/form/useSaveAndClose';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getGoalProgress, getPricing } from '../../queries/savings';
import { createGoalParsers } from '../../rules/input/fieldParsers';

/** Edits the active goal, or creates one. */
const GoalForm = () => {
  const { t } = useTranslation();
  const { actions, formatter } = useServices();
  const goal = useQuery(getGoalProgress)?.goal;
  const pricing = useQuery(getPricing, useToday());
  const form = useParsedForm({
    defaultValues: goal
      ? {
          goalName: goal.name,
          goalTarget: formatter.formatAmountInput(goal.target, goal.currency),
          currency: goal.currency,
        }
      : { goalName: '', goalTarget: '', currency: pricing.currency },
    parsers: createGoalParsers(formatter.parseMoney),
  });
  const currency = form.watch('currency');
  const { dialog, submitForm, closeIfSaved } = useSaveAndClose(form, values =>
    actions.saveGoal({
      name: values.goalName,
      target: values.goalTarget,
      currency,
    }),
  );

  // The target is cleared, because an amount is never relabeled.
  const switchCurrency = () => {
    form.setValue('currency', pricing.currency);
    form.setValue('goalTarget', '', { shouldDirty: true });
  };

  const { removeDialog, askToRemove } = useRemoveDialog(
    {
      title: t('goal.removeTitle'),
      body: t('goal.removeBody'),
      confirmLabel: t('goal.remove'),
    },
    () => closeIfSaved(actions.removeGoal(goal.id)),
  );

  return (
    <Screen
      title={t(goal ? 'goal.editTitle' : 'goal.createTitle')}
      dialog={removeDialog || dialog}
      footer={
        <Button
          label={t('goal.save')}
          onPress={submitForm}
          testID="goal-save"
        />
      }
    >
      <AppText color="muted">{t('goal.formIntro')}</AppText>
      <GoalFields form={form} pricing={pricing} currency={currency} />
      {currency !== pricing.currency && (
        <Button
          label={t('goal.switchCurrency', { currency: pricing.currency })}
          variant="secondary"
          size="small"
          onPress={switchCurrency}
          testID="goal-switch-currency"
        />
      )}
      {goal && (
        <Button
          label={t('goal.remove')}
          variant="danger"
          size="small"
          className="mt-4"
          onPress={askToRemove}
          testID="goal-remove"
        />
      )}
    </Screen>
  );
};

export default GoalForm;
