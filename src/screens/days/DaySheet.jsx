import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import Stat from '../../components/Stat';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../context/useClock';
import { useQuery } from '../../context/useQuery';
import { getDayOverview } from '../../queries/days';
import { canConfirmDay } from '../../rules/confirmation';
import { hasKnownCount } from '../../rules/dayDigest';
import { addDays } from '../../rules/days';
import DayCountForm from './components/DayCountForm';
import UpcomingDay from './components/UpcomingDay';

/** The one sheet that every day in the app opens. */
const DaySheet = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const now = useNow();
  const { day } = route.params;
  const overview = useQuery(getDayOverview, day);
  const [isEdited, setIsEdited] = useState(false);
  const { dialog } = useDiscardGuard(isEdited);
  const showDay = offset => navigation.setParams({ day: addDays(day, offset) });
  return (
    <Sheet
      title={formatter.formatDayFrom(day, now.day, 'weekdayDayMonth')}
      subtitle={t(
        `days.status.${day > now.day ? 'upcoming' : overview.status}`,
      )}
      dialog={dialog}
      testID="day-sheet"
    >
      <View className="flex-row items-center rounded-card bg-card px-1 py-3">
        <IconButton
          icon={faChevronLeft}
          label={t('days.previous')}
          onPress={() => showDay(-1)}
          testID="day-previous"
        />
        <Stat
          variant="title"
          className="flex-1 items-center"
          value={
            hasKnownCount(overview)
              ? overview.stickCount
              : t('days.unknownCount')
          }
          label={t('days.sticksLabel', { count: overview.stickCount })}
          testID="day-count"
        />
        <Stat
          variant="title"
          className="flex-1 items-center"
          value={overview.ceiling ?? t('days.unknownCount')}
          label={t('days.ceilingLabel')}
          testID="day-ceiling"
        />
        <IconButton
          icon={faChevronRight}
          label={t('days.next')}
          onPress={() => showDay(1)}
          testID="day-next"
        />
      </View>
      {overview.isOver && (
        <Card tone="warm">
          <AppText>{t('days.overMessage')}</AppText>
        </Card>
      )}
      {canConfirmDay(day, now) ? (
        <DayCountForm
          key={`${day} ${overview.status} ${overview.stickCount}`}
          overview={overview}
          onEditedChange={setIsEdited}
        />
      ) : (
        <UpcomingDay overview={overview} isToday={day === now.day} />
      )}
    </Sheet>
  );
};

export default DaySheet;
