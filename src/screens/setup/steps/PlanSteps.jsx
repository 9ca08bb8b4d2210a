import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../../protocol/limits';
import { PLAN_MODES } from '../../../../protocol/records';
import IntegerField from '../../../components/form/IntegerField';
import RelativeDayField from '../../../components/form/RelativeDayField';
import OptionRow from '../../../components/OptionRow';
import { DAYS_SINCE_STOP_RANGE } from '../../../rules/setup/fields';

export const ModeStep = ({ bindField }) => {
  const { t } = useTranslation();
  const { value, onChange } = bindField('mode');
  return PLAN_MODES.map(mode => (
    <OptionRow
      key={mode}
      label={t(`setup.mode.${mode}.name`)}
      description={t(`setup.mode.${mode}.description`)}
      selected={mode === value}
      onPress={() => onChange(mode)}
      testID={`mode-${mode}`}
    />
  ));
};

export const SticksTodayStep = ({ form }) => {
  const { t } = useTranslation();
  return (
    <IntegerField
      control={form.control}
      name="sticksToday"
      label={t('setup.sticksToday.label')}
      range={RANGES.dayStickCount}
      testID="field-sticks-today"
    />
  );
};

export const BaselineStep = ({ form, answers }) => {
  const { t } = useTranslation();
  return (
    <>
      <IntegerField
        control={form.control}
        name="baselineDaily"
        label={t('pricing.baselineDaily')}
        range={RANGES.dailySticks}
        testID="field-baseline"
      />
      {answers.mode === 'gradual' && <SticksTodayStep form={form} />}
    </>
  );
};

export const QuitDateStep = ({ form }) => {
  const { t } = useTranslation();
  return (
    <RelativeDayField
      control={form.control}
      name="planDays"
      label={t('plan.adjust.planDays')}
      range={RANGES.setupPlanDays}
      testID="field-plan-days"
    />
  );
};

export const StopDateStep = ({ form }) => {
  const { t } = useTranslation();
  return (
    <RelativeDayField
      control={form.control}
      name="daysSinceStop"
      label={t('setup.stopDate.label')}
      range={DAYS_SINCE_STOP_RANGE}
      direction={-1}
      testID="field-days-since-stop"
    />
  );
};
