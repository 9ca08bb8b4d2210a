import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useToday } from '../../../context/useClock';
import { useHasPlus } from '../../../context/usePlus';
import { useQuery } from '../../../context/useQuery';
import { listCompletedPracticeIds } from '../../../queries/practices';
import { canOpenPractice } from '../../../rules/practices';
import { PRACTICE_ICONS } from '../practiceIcons';

const PracticeRow = ({ practice, isLocked, isDone }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, minuteCount } = practice;
  const statusText = isDone
    ? t('practices.doneToday')
    : t('practices.minutes', { count: minuteCount });
  return (
    <ListRow
      icon={isLocked ? faLock : PRACTICE_ICONS[id]}
      label={t(`practices.items.${id}.name`)}
      description={t(`practices.items.${id}.summary`)}
      value={isLocked ? t('practices.locked') : statusText}
      onPress={() => navigate('Practice', { practiceId: id })}
      testID={`practice-${id}`}
    />
  );
};

const PracticeGroup = ({ title, practices }) => {
  const hasPlus = useHasPlus();
  const completedIds = useQuery(listCompletedPracticeIds, useToday());
  return (
    <>
      <AppText variant="heading" role="heading" className="px-1 pt-1">
        {title}
      </AppText>
      <RowGroup>
        {practices.map(practice => (
          <PracticeRow
            key={practice.id}
            practice={practice}
            isLocked={!canOpenPractice(practice, hasPlus)}
            isDone={completedIds.includes(practice.id)}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default PracticeGroup;
