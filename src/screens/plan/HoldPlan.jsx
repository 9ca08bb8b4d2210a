import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../protocol/limits';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Stepper from '../../components/Stepper';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getPlanStatus } from '../../queries/plan';
import { createHeldSchedule } from '../../rules/planChanges';
import SchedulePreview from './components/SchedulePreview';

const DEFAULT_HOLD_DAYS = 3;

const HoldPlan = ({ navigation }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const today = useToday();
  const { plan, ceiling } = useQuery(getPlanStatus, today);
  const [dayCount, setDayCount] = useState(DEFAULT_HOLD_DAYS);

  // Quit day can arrive while this screen is open.
  useEffect(() => {
    if (ceiling === 0) {
      navigation.goBack();
    }
  }, [ceiling, navigation]);

  const saveHold = () => {
    if (actions.holdPlan(dayCount).ok) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={t('plan.hold.title')}
      footer={
        <Button
          label={t('plan.hold.save', { count: dayCount })}
          onPress={saveHold}
          testID="hold-save"
        />
      }
    >
      <AppText color="muted">{t('plan.hold.intro')}</AppText>
      <Card title={t('plan.hold.stayAt', { ceiling })}>
        <Stepper
          label={t('plan.hold.days')}
          value={dayCount}
          valueText={t('plan.hold.moreDays', { count: dayCount })}
          range={RANGES.holdDays}
          onChange={setDayCount}
          testID="hold-days"
        />
      </Card>
      <SchedulePreview
        plan={plan}
        schedule={createHeldSchedule(plan, today, dayCount)}
        today={today}
      />
      <AppText variant="small" color="muted">
        {t('plan.pastUnchanged')}
      </AppText>
      <Button
        label={t('plan.hold.adjustInstead')}
        variant="link"
        size="small"
        onPress={() => navigation.replace('AdjustPlan')}
        testID="hold-adjust"
      />
    </Screen>
  );
};

export default HoldPlan;
