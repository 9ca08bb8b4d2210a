import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useServices } from '../../../context/ServicesContext';
import { CONFIRM_TODAY_FROM_MINUTE } from '../../../rules/confirmation';
import DayEstimate from './DayEstimate';

/** A future day, or today before it can be confirmed. */
const UpcomingDay = ({ overview, isToday }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const stickCount = Math.max(overview.stickCount, overview.ceiling ?? 0);
  return (
    <>
      <DayEstimate
        day={overview.day}
        stickCount={stickCount}
        label={t('days.estimateAt', { count: stickCount })}
      />
      {isToday && (
        <AppText color="muted" className="text-center" testID="day-too-early">
          {t('days.confirmFrom', {
            time: formatter.formatTime(CONFIRM_TODAY_FROM_MINUTE),
          })}
        </AppText>
      )}
    </>
  );
};

export default UpcomingDay;
