import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ConfirmationEffect from '../../../components/ConfirmationEffect';
import Hero from '../../../components/Hero';
import IconBadge from '../../../components/IconBadge';
import Screen from '../../../components/Screen';
import { useTapLock } from '../../../components/useTapLock';

/** @param savedDays The days just answered, or null if there was nothing to review. */
const ReviewResult = ({ savedDays, openDayCount, onContinue, onDone }) => {
  const { t } = useTranslation();
  const isLocked = useTapLock();
  const footer = (
    <>
      {openDayCount > 0 && (
        <Button
          label={t('days.review.continue', { count: openDayCount })}
          variant="secondary"
          onPress={onContinue}
          testID="review-continue"
        />
      )}
      <Button
        label={t('common.done')}
        locked={isLocked}
        onPress={onDone}
        testID="review-done"
      />
    </>
  );
  return (
    <Screen title={t('days.review.title')} footer={footer}>
      <Hero
        picture={<IconBadge icon={faCalendarCheck} size="large" />}
        title={t('days.review.saved', { count: savedDays?.length ?? 0 })}
        body={t('days.review.savedBody')}
      >
        {savedDays && (
          <Card>
            <ConfirmationEffect days={savedDays} />
          </Card>
        )}
      </Hero>
    </Screen>
  );
};

export default ReviewResult;
