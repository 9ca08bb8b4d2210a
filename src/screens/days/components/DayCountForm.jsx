import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../../protocol/limits';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ConfirmationEffect from '../../../components/ConfirmationEffect';
import IntegerField from '../../../components/form/IntegerField';
import { useParsedForm } from '../../../components/form/useParsedForm';
import { useTapLock } from '../../../components/useTapLock';
import { useServices } from '../../../context/ServicesContext';
import { countRemovedTimedSticks } from '../../../rules/confirmation';
import { hasKnownCount } from '../../../rules/dayDigest';
import { parseDayStickCount } from '../../../rules/input/fieldParsers';
import DayEstimate from './DayEstimate';

const PARSERS = { stickCount: parseDayStickCount };

const DayCountForm = ({ overview, onEditedChange }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const isLocked = useTapLock();
  const { day, status } = overview;
  const days = useMemo(() => [day], [day]);
  const isCountKnown = hasKnownCount(overview);
  const form = useParsedForm({
    defaultValues: {
      stickCount: isCountKnown ? String(overview.stickCount) : '',
    },
    parsers: PARSERS,
  });
  const { value: stickCount } = parseDayStickCount(form.watch('stickCount'));
  const isSaved = status === 'confirmed' && stickCount === overview.stickCount;
  const removedCount = countRemovedTimedSticks(
    overview,
    stickCount ?? overview.stickCount,
  );
  const confirmCount = form.handleSubmit(values =>
    actions.confirmDay(day, values.stickCount),
  );

  const { isDirty } = form.formState;
  useEffect(() => {
    onEditedChange(isDirty);
    return () => onEditedChange(false);
  }, [isDirty, onEditedChange]);

  return (
    <>
      {!isCountKnown && (
        <Button
          label={t('days.stickFree')}
          variant="secondary"
          locked={isLocked}
          onPress={() => actions.confirmDay(day, 0)}
          testID="day-stick-free"
        />
      )}
      <IntegerField
        control={form.control}
        name="stickCount"
        label={t(isCountKnown ? 'days.countLabel' : 'days.aboutLabel')}
        hint={
          removedCount > 0
            ? t('days.removalHint', { count: removedCount })
            : null
        }
        range={RANGES.dayStickCount}
        testID="field-day-count"
      />
      {isSaved && (
        <Card>
          <ConfirmationEffect days={days} />
        </Card>
      )}
      {!isSaved && stickCount !== undefined && (
        <DayEstimate
          day={day}
          stickCount={stickCount}
          label={t('days.estimateOnceConfirmed')}
        />
      )}
      {!isSaved && (
        <Button
          label={t(status === 'confirmed' ? 'days.saveCount' : 'days.confirm')}
          locked={isLocked}
          onPress={confirmCount}
          testID="day-confirm"
        />
      )}
      {status === 'confirmed' && (
        <Button
          label={t('days.unconfirm')}
          variant="link"
          size="small"
          locked={isLocked}
          onPress={() => actions.unconfirmDay(day)}
          testID="day-unconfirm"
        />
      )}
      {status === 'open' && (
        <Button
          label={t('days.skip')}
          variant="link"
          size="small"
          locked={isLocked}
          onPress={() => actions.skipDay(day)}
          testID="day-skip"
        />
      )}
    </>
  );
};

export default DayCountForm;
