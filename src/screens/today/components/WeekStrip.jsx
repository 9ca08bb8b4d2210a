import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import {
  getDayAccessibilityLabel,
  getDayTone,
} from '../../../components/calendar/dayAppearance';
import DayCircle from '../../../components/calendar/DayCircle';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getDayOverview } from '../../../queries/days';
import { hasKnownCount } from '../../../rules/dayDigest';
import { addDays, listDays } from '../../../rules/days';

const WeekDay = ({ day, isToday }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatter } = useServices();
  const overview = useQuery(getDayOverview, day);
  return (
    <Touchable
      aria-label={getDayAccessibilityLabel(overview, formatter)}
      className="flex-1 items-center gap-1.5"
      onPress={() => navigation.navigate('Day', { day })}
      testID={`week-${day}`}
    >
      <AppText
        variant="gridLabel"
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'text' : 'muted'}
      >
        {formatter.formatDay(day, 'shortWeekday')}
      </AppText>
      <DayCircle
        text={
          isToday || hasKnownCount(overview)
            ? overview.stickCount
            : t('days.unknownCount')
        }
        tone={getDayTone(overview)}
        isToday={isToday}
      />
    </Touchable>
  );
};

const WeekStrip = ({ today }) => (
  <View className="-mx-2.5 flex-row">
    {listDays(addDays(today, -6), today).map(day => (
      <WeekDay key={day} day={day} isToday={day === today} />
    ))}
  </View>
);

export default WeekStrip;
