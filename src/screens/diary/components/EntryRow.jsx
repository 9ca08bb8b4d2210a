import { faFaceSmile } from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import { faWind } from '@fortawesome/free-solid-svg-icons/faWind';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListRow from '../../../components/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getDiaryEntry } from '../../../queries/diary';
import { getTriggers } from '../../../queries/triggers';
import { getMinuteOfDay } from '../../../rules/timestamps';
import { getTriggerLabel } from '../../../utils/triggerLabel';
import { stickIcon } from '../../../constants/icons';

const ICONS_BY_KIND = {
  stickLog: stickIcon,
  cravingLog: faWind,
  checkIn: faFaceSmile,
};

function useEntryDetails(entry) {
  const { t } = useTranslation();
  const triggers = useQuery(getTriggers);
  const { triggerId, intensity = null, mood, confidence } = entry;
  if (entry.kind === 'checkIn') {
    return t('diary.ratings', { intensity, mood, confidence });
  }
  return [
    triggerId !== null && getTriggerLabel(triggers, triggerId),
    intensity !== null && t('diary.intensity', { intensity }),
  ]
    .filter(Boolean)
    .join(t('diary.separator'));
}

const EntryButton = ({ entry }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatter } = useServices();
  const details = useEntryDetails(entry);
  return (
    <ListRow
      icon={ICONS_BY_KIND[entry.kind]}
      label={t(`diary.kinds.${entry.kind}`)}
      value={
        entry.at === null
          ? t('diary.noTime')
          : formatter.formatTime(getMinuteOfDay(entry.at))
      }
      description={[details, entry.note].filter(Boolean).join('\n')}
      onPress={() => navigate('DiaryEntry', { entry })}
      testID={`diary-${entry.kind}`}
    />
  );
};

/** The rows of a day join into one card. */
const EntryRow = ({ day, index, isLast }) => {
  const entry = useQuery(getDiaryEntry, day, index);
  const isFirst = index === 0;
  return (
    <View
      className={`bg-card px-4 ${isFirst ? 'rounded-t-card' : 'rounded-t-none'} ${isLast ? 'rounded-b-card' : 'rounded-b-none'}`}
    >
      <View className={`border-line ${isFirst ? 'border-t-0' : 'border-t'}`}>
        {entry && <EntryButton entry={entry} />}
      </View>
    </View>
  );
};

export default memo(EntryRow);
