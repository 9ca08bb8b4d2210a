import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import StaircaseChart from '../../../components/charts/StaircaseChart';
import { useServices } from '../../../context/ServicesContext';
import { useToday } from '../../../context/useClock';
import { listPreviewDays } from '../../../rules/planChanges';
import {
  createSetupSchedule,
  describeFirstDrop,
} from '../../../rules/setup/schedule';

const StaircaseStep = ({ form, answers }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const today = useToday();
  const schedule = createSetupSchedule(answers, today);
  const drop = describeFirstDrop(schedule);
  const summary = t('plan.scheduleSummary', {
    ceiling: schedule.baselineDaily,
    day: formatter.formatDayFrom(schedule.quitDate, today),
  });
  return (
    <>
      <Card className="gap-1">
        <StaircaseChart
          days={listPreviewDays(schedule, today)}
          quitDate={schedule.quitDate}
          label={summary}
        />
        <AppText variant="small" color="muted">
          {summary}
        </AppText>
      </Card>
      <Card
        tone="tint"
        className="gap-1"
        title={t('setup.staircase.firstDrop', {
          ceiling: drop.ceiling,
          when: formatter.formatRelativeDay(drop.day, today),
        })}
        testID="first-drop"
      >
        <AppText color="muted">
          {drop.shorterPlanDays
            ? t('setup.staircase.longWait', {
                waitDays: drop.waitDays,
                ceiling: schedule.baselineDaily,
              })
            : t('setup.staircase.flexible')}
        </AppText>
        {drop.shorterPlanDays !== null && (
          <Button
            label={t('setup.staircase.shorten', {
              planDays: drop.shorterPlanDays,
            })}
            variant="secondary"
            size="small"
            className="mt-2"
            onPress={() =>
              form.setValue('planDays', String(drop.shorterPlanDays))
            }
            testID="shorten-plan"
          />
        )}
      </Card>
    </>
  );
};

export default StaircaseStep;
