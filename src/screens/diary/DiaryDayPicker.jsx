import { useTranslation } from 'react-i18next';
import DatePicker from '../../components/calendar/DatePicker';
import Sheet from '../../components/Sheet';
import { useToday } from '../../context/useClock';
import { useHasPlus } from '../../context/usePlus';
import { useQuery } from '../../context/useQuery';
import { getFirstDiaryDay } from '../../queries/diary';

const DiaryDayPicker = ({ navigation, route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const firstDay = useQuery(getFirstDiaryDay, today, useHasPlus());
  return (
    <Sheet title={t('diary.goToDay')}>
      <DatePicker
        selectedDay={route.params.lastDay ?? today}
        minDay={firstDay}
        maxDay={today}
        onSelectDay={day =>
          navigation.popTo('Diary', { lastDay: day === today ? null : day })
        }
      />
    </Sheet>
  );
};

export default DiaryDayPicker;
