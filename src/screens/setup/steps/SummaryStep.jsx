import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import NextStepCard from '../../../components/NextStepCard';
import RowGroup from '../../../components/RowGroup';
import { useServices } from '../../../context/ServicesContext';
import { useNow } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { previewFirstStep } from '../../../queries/setup';
import { createSetupSchedule } from '../../../rules/setup/schedule';

const SummaryStep = ({ answers }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const now = useNow();
  const firstStep = useQuery(previewFirstStep, answers, now);
  const schedule = createSetupSchedule(answers, now.day);
  return (
    <>
      <RowGroup>
        <ListRow
          label={t('setup.summary.mode')}
          value={t(`common.modes.${answers.mode}`)}
        />
        {answers.mode === 'gradual' && (
          <ListRow
            label={t('today.ceiling')}
            value={t('common.sticks', { count: schedule.baselineDaily })}
          />
        )}
        <ListRow
          label={t('setup.summary.quitDay', { context: answers.mode })}
          value={formatter.formatDayFrom(schedule.quitDate, now.day)}
        />
        <ListRow
          label={t('setup.summary.pack', { packSize: answers.packSize })}
          value={formatter.formatMoney(answers.packPrice, answers.currency)}
        />
        {answers.goalName !== null && (
          <ListRow label={t('setup.summary.goal')} value={answers.goalName} />
        )}
      </RowGroup>
      <NextStepCard step={firstStep} label={t('setup.summary.firstStep')} />
    </>
  );
};

export default SummaryStep;
