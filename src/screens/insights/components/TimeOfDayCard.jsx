import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ChartLegend from './ChartLegend';
import TimeOfDayChart from './TimeOfDayChart';

const TimeOfDayCard = ({ timeBlocks }) => {
  const { t } = useTranslation();
  return (
    <Card title={t('insights.timeOfDay.title')} testID="time-of-day">
      {timeBlocks.some(block => block.totalCount > 0) ? (
        <>
          <ChartLegend
            filledLabel={t('insights.sticks')}
            outlinedLabel={t('insights.cravings')}
          />
          <TimeOfDayChart timeBlocks={timeBlocks} />
          <AppText variant="small" color="muted">
            {t('insights.timeOfDay.caption')}
          </AppText>
        </>
      ) : (
        <AppText color="muted">{t('insights.timeOfDay.empty')}</AppText>
      )}
    </Card>
  );
};

export default TimeOfDayCard;
