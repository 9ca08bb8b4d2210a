import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EstimateCard from '../../components/EstimateCard';
import Sheet from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';

const ReachedGoalSheet = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { actions, formatter } = useServices();
  const { goal } = route.params;
  return (
    <Sheet title={goal.name} subtitle={t('goal.reached.title')}>
      <EstimateCard
        label={t('goal.reached.amountLead')}
        value={formatter.formatMoney(goal.target, goal.currency)}
      />
      <AppText color="muted">{t('goal.reached.removeNote')}</AppText>
      <Button
        label={t('goal.remove')}
        variant="danger"
        size="small"
        onPress={() => actions.removeGoal(goal.id).ok && navigation.goBack()}
        testID="goal-remove"
      />
    </Sheet>
  );
};

export default ReachedGoalSheet;
