import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import StaircaseChart from '../../../components/charts/StaircaseChart';
import { useServices } from '../../../context/ServicesContext';
import { findNextDrop, getPlanCeiling } from '../../../rules/ceiling';
import { listPreviewDays } from '../../../rules/planChanges';

/** The current `plan` beside a new `schedule`, which is null while nothing has changed. */
const SchedulePreview = ({ plan, schedule, today }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const shown = schedule ?? plan;
  const drop = findNextDrop(shown, today);
  const hasStaircase = drop !== null || getPlanCeiling(plan, today) > 0;
  const summary = drop
    ? t('plan.preview.summary', {
        ceiling: getPlanCeiling(shown, today),
        count: drop.ceiling,
        when: formatter.formatRelativeDay(drop.day, today),
        day: formatter.formatDayFrom(shown.quitDate, today),
      })
    : t('plan.preview.atZero', {
        day: formatter.formatDayFrom(shown.quitDate, today),
      });
  return (
    <Card className="gap-1">
      <AppText weight="bold" testID="plan-preview">
        {summary}
      </AppText>
      {hasStaircase && (
        <StaircaseChart
          days={listPreviewDays(shown, today, schedule && plan)}
          quitDate={shown.quitDate}
          label={summary}
          height={150}
        />
      )}
      {(hasStaircase || !schedule) && (
        <AppText variant="small" color="muted">
          {t(schedule ? 'plan.preview.legend' : 'plan.preview.unchanged')}
        </AppText>
      )}
    </Card>
  );
};

export default SchedulePreview;
