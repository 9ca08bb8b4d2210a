import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import PlusLock from '../../../components/PlusLock';
import { useToday } from '../../../context/useClock';
import { useHasPlus } from '../../../context/usePlus';
import { useQuery } from '../../../context/useQuery';
import { getDiaryPage } from '../../../queries/diary';
import { FREE_DIARY_DAYS } from '../../../rules/diary';
import DayHeader from './DayHeader';
import EntryRow from './EntryRow';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };
// By default FlashList holds the scroll position, which hides a new first row.
const POSITION_OPTIONS = { disabled: true };

const getRowKey = row => row.key;
const getRowType = row => row.type;
const renderRow = ({ item: { type, day, index, isLast } }) =>
  type === 'header' ? (
    <DayHeader day={day} />
  ) : (
    <EntryRow day={day} index={index} isLast={isLast} />
  );

/** @param variant The i18next context of the title. */
const EmptyDiary = ({ variant }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon={faBookOpen}
      title={t('diary.empty.title', {
        context: variant,
        dayCount: FREE_DIARY_DAYS,
      })}
      body={t('diary.empty.body')}
      testID="diary-empty"
    >
      <Button
        label={t('diary.add')}
        size="small"
        onPress={() => navigate('DiaryEntry')}
      />
    </EmptyState>
  );
};

function getEmptyVariant(lastDay, hasLockedDays) {
  if (lastDay !== null) {
    return 'earlier';
  }
  return hasLockedDays ? 'recent' : undefined;
}

const DiaryList = ({ lastDay }) => {
  const { t } = useTranslation();
  const [dayLimit, setDayLimit] = useState(FREE_DIARY_DAYS);
  const { rows, hasNextPage, hasLockedDays } = useQuery(
    getDiaryPage,
    useToday(),
    useHasPlus(),
    dayLimit,
    lastDay,
  );
  // Each page rebuilds all rows, so doubling keeps the total work linear.
  const loadNextPage = () => setDayLimit(dayLimit * 2);
  const lock = (
    <View className="pt-4">
      <PlusLock
        title={t('diary.locked.title')}
        body={t('diary.locked.body', { dayCount: FREE_DIARY_DAYS })}
        testID="diary-lock"
      />
    </View>
  );
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      onEndReached={hasNextPage ? loadNextPage : undefined}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      contentContainerStyle={CONTENT_STYLE}
      ListEmptyComponent={
        <EmptyDiary variant={getEmptyVariant(lastDay, hasLockedDays)} />
      }
      ListFooterComponent={hasLockedDays ? lock : null}
      testID="diary-list"
    />
  );
};

export default DiaryList;
