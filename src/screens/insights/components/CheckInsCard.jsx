import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RANGES } from '../../../../protocol/limits';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import SplitRow from '../../../components/SplitRow';
import Stat from '../../../components/Stat';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getCheckInOverview } from '../../../queries/checkIns';
import { MIN_CHECK_INS_FOR_AVERAGES } from '../../../rules/checkIns';

const Averages = ({ averages }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  return (
    <View className="flex-row flex-wrap gap-3">
      {['intensity', 'mood', 'confidence'].map(name => (
        <Stat
          key={name}
          value={t('insights.checkIns.average', {
            average: formatter.formatNumber(averages[name], 1),
            max: RANGES[name].max,
          })}
          label={t(`insights.ratings.${name}`)}
          testID={`average-${name}`}
        />
      ))}
    </View>
  );
};

const AveragesThreshold = ({ checkInCount }) => {
  const { t } = useTranslation();
  const minCount = MIN_CHECK_INS_FOR_AVERAGES;
  const label = t('insights.checkIns.needed', { checkInCount, minCount });
  return (
    <View className="gap-1.5">
      <AppText weight="bold" testID="averages-needed">
        {label}
      </AppText>
      <ProgressBar percent={(100 * checkInCount) / minCount} label={label} />
      <AppText variant="small" color="muted">
        {t('insights.checkIns.neededBody')}
      </AppText>
    </View>
  );
};

const CheckInsCard = () => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const { checkInCount, averages } = useQuery(getCheckInOverview);
  return (
    <Card title={t('insights.checkIns.title')} testID="check-ins">
      {averages ? (
        <Averages averages={averages} />
      ) : (
        <AveragesThreshold checkInCount={checkInCount} />
      )}
      <SplitRow accessible className="border-t border-line pt-3">
        <AppText className="shrink">{t('insights.checkIns.total')}</AppText>
        <AppText weight="bold" testID="check-in-count">
          {formatter.formatNumber(checkInCount)}
        </AppText>
      </SplitRow>
    </Card>
  );
};

export default CheckInsCard;
