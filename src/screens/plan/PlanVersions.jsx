import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { listPlanVersions } from '../../queries/plan';

const PlanVersions = () => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const today = useToday();
  const versions = useQuery(listPlanVersions);
  return (
    <Screen title={t('plan.versions.title')}>
      <AppText color="muted">{t('plan.versions.intro')}</AppText>
      <RowGroup testID="plan-versions">
        {versions.map(({ plan, holdDayCount }, index) => (
          <ListRow
            key={plan.id}
            label={t('plan.versions.from', {
              day: formatter.formatDayFrom(plan.startDate, today),
            })}
            value={index === 0 ? t('plan.versions.current') : null}
            description={t(
              `plan.versions.${holdDayCount > 0 ? 'held' : plan.mode}`,
              {
                count: holdDayCount,
                ceiling: plan.baselineDaily,
                day: formatter.formatDayFrom(plan.quitDate, today),
              },
            )}
          />
        ))}
      </RowGroup>
    </Screen>
  );
};

export default PlanVersions;
