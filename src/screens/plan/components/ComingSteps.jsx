import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import SplitRow from '../../../components/SplitRow';
import { useServices } from '../../../context/ServicesContext';
import { listNextDrops } from '../../../rules/ceiling';

const LISTED_DROP_COUNT = 3;

const ComingSteps = ({ today, plan }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatter } = useServices();
  return (
    <Card title={t('plan.comingSteps')} className="gap-0" testID="coming-steps">
      {listNextDrops(plan, today, LISTED_DROP_COUNT).map(
        ({ day, ceiling }, index) => (
          <SplitRow
            key={day}
            accessible
            className={`border-line py-2.5 ${index === 0 ? 'border-t-0' : 'border-t'}`}
          >
            <AppText className="shrink">
              {formatter.formatDay(day, 'weekdayDayMonth')}
            </AppText>
            <AppText weight="bold">
              {t('plan.stepCeiling', { count: ceiling })}
            </AppText>
          </SplitRow>
        ),
      )}
      <Button
        label={t('plan.hold.open')}
        variant="secondary"
        size="small"
        className="mt-1"
        onPress={() => navigation.navigate('HoldPlan')}
        testID="plan-hold"
      />
    </Card>
  );
};

export default ComingSteps;
