import { faAward } from '@fortawesome/free-solid-svg-icons/faAward';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useQuery } from '../../../context/useQuery';
import { countEarnedMilestones } from '../../../queries/milestones';
import { getDailyPractice } from '../../../queries/practices';
import { MILESTONES } from '../../../rules/milestones';

const ProgressLinks = ({ today, hasPlus }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const practice = useQuery(getDailyPractice, today, hasPlus);
  const earnedCount = useQuery(countEarnedMilestones);
  return (
    <RowGroup>
      <ListRow
        icon={faBookOpen}
        label={t('diary.title')}
        description={t('diary.description')}
        onPress={() => navigate('Diary')}
        testID="open-diary"
      />
      <ListRow
        icon={faSeedling}
        label={t('practices.title')}
        description={
          practice.isDone
            ? t('practices.dayDone')
            : t('practices.todayNamed', {
                name: t(`practices.items.${practice.id}.name`),
              })
        }
        onPress={() => navigate('Practices')}
        testID="open-practices"
      />
      <ListRow
        icon={faAward}
        label={t('milestones.title')}
        description={t('milestones.earnedCount', {
          earnedCount,
          totalCount: MILESTONES.length,
        })}
        onPress={() => navigate('Milestones')}
        testID="open-milestones"
      />
    </RowGroup>
  );
};

export default ProgressLinks;
