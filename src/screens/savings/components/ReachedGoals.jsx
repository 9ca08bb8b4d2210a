import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EstimateBadge from '../../../components/EstimateBadge';
import ListRow from '../../../components/ListRow';
import SplitRow from '../../../components/SplitRow';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { listReachedGoals } from '../../../queries/savings';
import { getDay } from '../../../rules/timestamps';

const ReachedGoals = ({ today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatter } = useServices();
  const goals = useQuery(listReachedGoals);
  if (goals.length === 0) {
    return null;
  }
  return (
    <Card className="gap-0" testID="reached-goals">
      <SplitRow>
        <AppText variant="heading" role="heading">
          {t('goal.reached.listTitle')}
        </AppText>
        <EstimateBadge />
      </SplitRow>
      {goals.map(goal => (
        <ListRow
          key={goal.id}
          icon={faCircleCheck}
          label={goal.name}
          onPress={() => navigation.navigate('ReachedGoal', { goal })}
          testID="reached-goal"
          value={formatter.formatMoney(goal.target, goal.currency)}
          description={formatter.formatDayFrom(getDay(goal.achievedAt), today)}
        />
      ))}
    </Card>
  );
};

export default ReachedGoals;
