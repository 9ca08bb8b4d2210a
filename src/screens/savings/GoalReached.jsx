import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EstimateCard from '../../components/EstimateCard';
import AppText from '../../components/AppText';
import Hero from '../../components/Hero';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { getGoalProgress } from '../../queries/savings';
import GoalEmblem from './components/GoalEmblem';

const GoalReached = ({ navigation }) => {
  const { t } = useTranslation();
  const { actions, formatter, store } = useServices();
  // A snapshot: completing the goal ends its progress while this screen is still visible.
  const [{ goal, surplusAmount }] = useState(() => getGoalProgress(store));

  const footer = (
    <>
      <Button
        label={t('goal.reached.next')}
        onPress={() =>
          actions.completeGoal().ok && navigation.replace('GoalForm')
        }
        testID="goal-next"
      />
      <Button
        label={t('common.done')}
        variant="link"
        size="small"
        onPress={() => actions.completeGoal().ok && navigation.goBack()}
        testID="goal-done"
      />
    </>
  );

  return (
    <Screen
      title={t('goal.reached.title')}
      footer={footer}
      testID="goal-reached"
    >
      <Hero
        picture={<GoalEmblem />}
        title={goal.name}
        body={t('goal.reached.body')}
      >
        <EstimateCard
          label={t('goal.reached.amountLead')}
          value={formatter.formatMoney(goal.target, goal.currency)}
        >
          {surplusAmount.greaterThan(0) && (
            <AppText color="muted">
              {t('goal.reached.surplus', {
                amount: formatter.formatMoney(surplusAmount, goal.currency),
              })}
            </AppText>
          )}
        </EstimateCard>
      </Hero>
    </Screen>
  );
};

export default GoalReached;
