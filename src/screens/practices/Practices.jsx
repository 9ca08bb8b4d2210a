import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import FocusTapShield from '../../components/FocusTapShield';
import Screen from '../../components/Screen';
import { useQuery } from '../../context/useQuery';
import { countPracticeCompletions } from '../../queries/practices';
import { PRACTICES } from '../../rules/practices';
import DailyPracticeCard from './components/DailyPracticeCard';
import PracticeGroup from './components/PracticeGroup';

const Practices = () => {
  const { t } = useTranslation();
  const completionCount = useQuery(countPracticeCompletions);
  return (
    <Screen title={t('practices.title')}>
      <DailyPracticeCard />
      <AppText
        variant="small"
        color="muted"
        className="px-1"
        testID="practice-count"
      >
        {t('practices.completedCount', { count: completionCount })}
      </AppText>
      <PracticeGroup
        title={t('practices.freeGroup')}
        practices={PRACTICES.filter(practice => !practice.isPaid)}
      />
      <PracticeGroup
        title={t('practices.paidGroup')}
        practices={PRACTICES.filter(practice => practice.isPaid)}
      />
      <FocusTapShield />
    </Screen>
  );
};

export default Practices;
