import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../protocol/limits';
import { PLAN_MODES } from '../../../protocol/records';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IntegerField from '../../components/form/IntegerField';
import RelativeDayField from '../../components/form/RelativeDayField';
import { useParsedForm } from '../../components/form/useParsedForm';
import { useSaveAndClose } from '../../components/form/useSaveAndClose';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getAdjustmentBasis } from '../../queries/plan';
import { parseFields } from '../../rules/input/parseFields';
import {
  ADJUSTMENT_PARSERS,
  createAdjustmentFields,
  createAdjustmentRequest,
  getStartCeilingForDays,
} from '../../rules/planAdjustmentForm';
import { createAdjustedSchedule, isHoldRunning } from '../../rules/planChanges';
import { DAYS_SINCE_STOP_RANGE } from '../../rules/setup/fields';
import SchedulePreview from './components/SchedulePreview';

/** Keeps the starting ceiling at `offeredCeiling` until the user enters another number. */
function useOfferedCeiling({ getValues, setValue }, offeredCeiling) {
  const lastOfferText = useRef(getValues('startCeiling'));
  useEffect(() => {
    if (
      offeredCeiling !== null &&
      getValues('startCeiling') === lastOfferText.current
    ) {
      lastOfferText.current = String(offeredCeiling);
      setValue('startCeiling', lastOfferText.current);
    }
  }, [offeredCeiling, getValues, setValue]);
}

const AdjustPlanForm = ({ today, initialMode }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const basis = useQuery(getAdjustmentBasis, today);
  const [showsCalendar, setShowsCalendar] = useState(false);
  const form = useParsedForm({
    defaultValues: createAdjustmentFields(basis, initialMode),
    parsers: ADJUSTMENT_PARSERS,
  });
  const { values, isValid } = parseFields(form.watch(), ADJUSTMENT_PARSERS);
  const offeredCeiling = values.planDays
    ? getStartCeilingForDays(basis, values.planDays)
    : null;
  const schedule = isValid
    ? createAdjustedSchedule(
        basis.plan,
        today,
        createAdjustmentRequest(values, today),
      )
    : null;
  const { dialog, submitForm } = useSaveAndClose(form, fields =>
    actions.adjustPlan(createAdjustmentRequest(fields, today)),
  );
  useOfferedCeiling(form, offeredCeiling);

  return (
    <Screen
      title={t('plan.adjust.title')}
      dialog={dialog}
      footer={
        <Button
          label={t('plan.adjust.save')}
          onPress={submitForm}
          testID="plan-save"
        />
      }
    >
      <SegmentedControl
        label={t('setup.summary.mode')}
        options={PLAN_MODES.map(mode => ({
          value: mode,
          label: t(`plan.adjust.modes.${mode}`),
        }))}
        value={values.mode}
        onChange={mode => form.setValue('mode', mode, { shouldDirty: true })}
        testID="mode"
      />
      <SchedulePreview plan={basis.plan} schedule={schedule} today={today} />
      {schedule && isHoldRunning(basis.plan, today) && (
        <Banner message={t('plan.adjust.endsHold')} testID="ends-hold" />
      )}
      {values.mode === 'gradual' && (
        <>
          <RelativeDayField
            control={form.control}
            name="planDays"
            label={t('plan.adjust.planDays')}
            range={RANGES.adjustedPlanDays}
            showsCalendar={showsCalendar}
            testID="field-plan-days"
          />
          {!showsCalendar && (
            <Button
              label={t('plan.adjust.showCalendar')}
              variant="secondary"
              size="small"
              onPress={() => setShowsCalendar(true)}
              testID="show-calendar"
            />
          )}
          <IntegerField
            control={form.control}
            name="startCeiling"
            label={t('plan.adjust.startCeiling')}
            hint={
              offeredCeiling && t('plan.adjust.offered', { offeredCeiling })
            }
            range={RANGES.dailySticks}
            testID="field-start-ceiling"
          />
        </>
      )}
      {values.mode === 'stopped' && (
        <RelativeDayField
          control={form.control}
          name="daysSinceStop"
          label={t('plan.adjust.daysSinceStop')}
          range={DAYS_SINCE_STOP_RANGE}
          direction={-1}
          testID="field-days-since-stop"
        />
      )}
      <AppText variant="small" color="muted">
        {t('plan.pastUnchanged')}
      </AppText>
    </Screen>
  );
};

// The fields count days from today, so a new day starts a new form.
const AdjustPlan = ({ route }) => {
  const today = useToday();
  return (
    <AdjustPlanForm
      key={today}
      today={today}
      initialMode={route.params?.mode}
    />
  );
};

export default AdjustPlan;
