import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import DiaryList from './components/DiaryList';

/** @param route.params.lastDay The day at the top of the list. Omit it for the latest. */
const Diary = ({ navigation, route }) => {
  const { t } = useTranslation();
  const lastDay = route.params?.lastDay ?? null;
  const headerButtons = (
    <>
      <IconButton
        icon={faCalendarDays}
        label={t('diary.goToDay')}
        onPress={() => navigation.navigate('DiaryDayPicker', { lastDay })}
        testID="diary-go-to-day"
      />
      <IconButton
        icon={faPlus}
        label={t('diary.add')}
        onPress={() => navigation.navigate('DiaryEntry')}
        testID="diary-add"
      />
    </>
  );
  const latestButton = lastDay && (
    <Button
      label={t('diary.showLatest')}
      variant="secondary"
      size="small"
      onPress={() => navigation.setParams({ lastDay: null })}
      testID="diary-latest"
    />
  );
  return (
    <Screen
      title={t('diary.title')}
      action={headerButtons}
      footer={latestButton}
      scroll={false}
    >
      <DiaryList key={lastDay} lastDay={lastDay} />
    </Screen>
  );
};

export default Diary;
