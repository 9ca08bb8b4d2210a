import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EstimateCard from '../../../components/EstimateCard';
import GoalFields from '../../../components/form/GoalFields';
import PackFields from '../../../components/form/PackFields';
import OptionRow from '../../../components/OptionRow';
import { useServices } from '../../../context/ServicesContext';
import { computeUsualSpend } from '../../../rules/savings';

const SPEND_PREVIEW_DAYS = 30;

export const PackStep = ({ form, answers }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const isComplete =
    answers.packSize !== undefined && answers.packPrice !== undefined;
  return (
    <>
      <PackFields control={form.control} currency={answers.currency} />
      {isComplete && (
        <EstimateCard
          label={t('setup.pack.spendLead', {
            baselineDaily: answers.baselineDaily,
          })}
          value={t('setup.pack.spend', {
            amount: formatter.formatMoney(
              computeUsualSpend(answers, SPEND_PREVIEW_DAYS),
              answers.currency,
            ),
            dayCount: SPEND_PREVIEW_DAYS,
          })}
          testID="pack-spend"
        />
      )}
    </>
  );
};

export const CountPastDaysStep = ({ answers, bindField }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const { value, onChange } = bindField('countsPastDays');
  const count = answers.daysSinceStop;
  if (count === 0) {
    return (
      <Card tone="tint">
        <AppText>{t('setup.countPastDays.none')}</AppText>
      </Card>
    );
  }
  return (
    <>
      <OptionRow
        label={t('setup.countPastDays.yes', { count })}
        selected={value}
        onPress={() => onChange(true)}
        testID="count-past-days-yes"
      />
      <OptionRow
        label={t('setup.countPastDays.no')}
        selected={!value}
        onPress={() => onChange(false)}
        testID="count-past-days-no"
      />
      {value && (
        <EstimateCard
          label={t('setup.countPastDays.saved')}
          value={formatter.formatMoney(
            computeUsualSpend(answers, count),
            answers.currency,
          )}
        />
      )}
    </>
  );
};

export const GoalStep = ({ form, answers }) => (
  <GoalFields form={form} pricing={answers} />
);
