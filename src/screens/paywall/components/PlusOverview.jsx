import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faFaceSmile } from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { OFFLINE_GRACE_DAYS } from '../../../rules/entitlement';

const ICONS_BY_BENEFIT = {
  diary: faBookOpen,
  ratings: faChartLine,
  checkIns: faFaceSmile,
  practices: faSeedling,
};

/** @param status The result of `getPlusStatus`. */
const PlusOverview = ({ status }) => {
  const { t } = useTranslation();
  return (
    <Card tone="tint">
      <View className="gap-1">
        <AppText variant="title" role="heading" testID="paywall-headline">
          {t(`paywall.headline.${status}`)}
        </AppText>
        <AppText color="muted">
          {t(`paywall.intro.${status}`, { dayCount: OFFLINE_GRACE_DAYS })}
        </AppText>
      </View>
      {Object.entries(ICONS_BY_BENEFIT).map(([benefit, icon]) => (
        <View key={benefit} className="flex-row items-center gap-3">
          <Icon icon={icon} color="primary" />
          <AppText weight="medium" className="flex-1">
            {t(`paywall.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

export default PlusOverview;
