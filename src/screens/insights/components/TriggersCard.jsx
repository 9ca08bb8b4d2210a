import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SplitRow from '../../../components/SplitRow';
import { useQuery } from '../../../context/useQuery';
import { getTriggers } from '../../../queries/triggers';
import { getTriggerLabel } from '../../../utils/triggerLabel';

const TriggerBar = ({ label, counts, maxCount }) => {
  const { t } = useTranslation();
  const { stickCount, cravingCount, totalCount } = counts;
  const countTexts = [
    stickCount > 0 && t('common.sticks', { count: stickCount }),
    cravingCount > 0 && t('insights.cravingCount', { count: cravingCount }),
  ].filter(Boolean);
  return (
    <View accessible className="gap-1.5" testID="top-trigger">
      <SplitRow>
        <AppText weight="bold" className="shrink">
          {label}
        </AppText>
        <AppText variant="small" color="muted" className="shrink">
          {countTexts.join(t('diary.separator'))}
        </AppText>
      </SplitRow>
      <View className="h-2.5 rounded-full bg-soft">
        <View
          className="h-2.5 rounded-full bg-primary"
          style={{ width: `${(100 * totalCount) / maxCount}%` }}
        />
      </View>
    </View>
  );
};

const TriggersCard = ({ topTriggers }) => {
  const { t } = useTranslation();
  const triggers = useQuery(getTriggers);
  return (
    <Card title={t('insights.triggers.title')}>
      {topTriggers.map(counts => (
        <TriggerBar
          key={counts.id}
          label={getTriggerLabel(triggers, counts.id)}
          counts={counts}
          maxCount={topTriggers[0].totalCount}
        />
      ))}
      {topTriggers.length === 0 && (
        <AppText color="muted">{t('insights.triggers.empty')}</AppText>
      )}
    </Card>
  );
};

export default TriggersCard;
