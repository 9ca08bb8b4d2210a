import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { getDayAccessibilityLabel } from '../../../components/calendar/dayAppearance';
import Card from '../../../components/Card';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import UsageChart from './UsageChart';

const UsageDay = ({ overview, isToday }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatter } = useServices();
  const { day, knownCount, isOver } = overview;
  return (
    <Touchable
      aria-label={getDayAccessibilityLabel(overview, formatter)}
      className="min-h-11 flex-1 items-center justify-end"
      onPress={() => navigate('Day', { day })}
    >
      <AppText
        variant="gridValue"
        color={isOver ? 'warm' : 'text'}
        testID={`usage-${day}`}
      >
        {knownCount ?? t('days.unknownCount')}
      </AppText>
      <AppText variant="gridLabel" color={isToday ? 'text' : 'muted'}>
        {isToday ? t('common.today') : formatter.formatDay(day, 'shortWeekday')}
      </AppText>
    </Touchable>
  );
};

const UsageCard = ({ days, today }) => {
  const { t } = useTranslation();
  const maxCount = Math.max(
    ...days.flatMap(day => [day.stickCount, day.ceiling ?? 0]),
  );
  const hasData = days.some(day => day.knownCount !== null);
  const legendKey =
    maxCount > 0 ? 'insights.usage.legend' : 'insights.usage.zeroLegend';
  return (
    <Card title={t('insights.usage.title')} className="gap-2">
      <View>
        {hasData && maxCount > 0 && (
          <UsageChart days={days} maxCount={maxCount} />
        )}
        <View className="flex-row">
          {days.map(overview => (
            <UsageDay
              key={overview.day}
              overview={overview}
              isToday={overview.day === today}
            />
          ))}
        </View>
      </View>
      <AppText variant="small" color="muted">
        {t(hasData ? legendKey : 'insights.usage.empty')}
      </AppText>
    </Card>
  );
};

export default UsageCard;
