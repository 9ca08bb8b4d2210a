import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import OptionRow from '../../../components/OptionRow';
import Screen from '../../../components/Screen';
import { useServices } from '../../../context/ServicesContext';
import { useToday } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { listPlanChoices } from '../../../queries/account';

const PlanChoice = () => {
  const { t } = useTranslation();
  const { actions, formatter } = useServices();
  const today = useToday();
  const choices = useQuery(listPlanChoices, today);
  // No default: the button is where "Sign in" was, and a second tap must not decide.
  const [keptSide, setKeptSide] = useState(null);
  return (
    <Screen
      title={t('account.plan.title')}
      footer={
        <Button
          label={t('account.plan.confirm')}
          disabled={keptSide === null}
          onPress={() => actions.choosePlan(keptSide)}
          testID="plan-choice-confirm"
        />
      }
    >
      <AppText color="muted">{t('account.plan.body')}</AppText>
      {choices.map(({ side, setupDay, plan }) => (
        <OptionRow
          key={side}
          label={t(`account.plan.${side}`)}
          description={t('account.plan.details', {
            mode: t(`common.modes.${plan.mode}`),
            setupDay: formatter.formatDayFrom(setupDay, today),
            quitDay: formatter.formatDayFrom(plan.quitDate, today),
          })}
          selected={side === keptSide}
          onPress={() => setKeptSide(side)}
          testID={`plan-choice-${side}`}
        />
      ))}
      {keptSide && (
        <AppText variant="small" color="muted">
          {t(`account.plan.${keptSide}Effect`)}
        </AppText>
      )}
      <Button
        label={t('account.signOut')}
        variant="link"
        size="small"
        onPress={() => actions.signOut()}
        testID="sign-out"
      />
    </Screen>
  );
};

export default PlanChoice;
