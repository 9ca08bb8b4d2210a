import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import { useQuery } from '../../context/useQuery';
import {
  countEarnedMilestones,
  listMilestones,
} from '../../queries/milestones';
import MilestoneTile from './components/MilestoneTile';

const Milestones = () => {
  const { t } = useTranslation();
  const milestones = useQuery(listMilestones);
  const earnedCount = useQuery(countEarnedMilestones);
  return (
    <Screen title={t('milestones.title')}>
      <Card
        tone="tint"
        title={t('milestones.earnedCount', {
          earnedCount,
          totalCount: milestones.length,
        })}
        className="gap-1"
        testID="milestones-summary"
      >
        <AppText color="muted">
          {t('milestones.intro', {
            context: earnedCount === 0 ? 'empty' : undefined,
          })}
        </AppText>
      </Card>
      {/* Two tiles share a row until large text makes one wider than half of it. */}
      <View className="-m-1.5 flex-row flex-wrap">
        {milestones.map(milestone => (
          <View
            key={milestone.id}
            className="min-w-[49.9%] max-w-full grow p-1.5"
          >
            <MilestoneTile milestone={milestone} />
          </View>
        ))}
      </View>
    </Screen>
  );
};

export default Milestones;
