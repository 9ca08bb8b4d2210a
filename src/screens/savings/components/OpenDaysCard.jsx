import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import SplitRow from '../../../components/SplitRow';
import { useQuery } from '../../../context/useQuery';
import { countOpenDays } from '../../../queries/dayReview';

const OpenDaysCard = ({ today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useQuery(countOpenDays, today);
  if (count === 0) {
    return null;
  }
  return (
    <Card>
      <SplitRow>
        <View className="shrink">
          <AppText weight="bold" testID="open-days">
            {t('savings.openDays', { count })}
          </AppText>
          <AppText variant="small" color="muted">
            {t('savings.openDaysNote')}
          </AppText>
        </View>
        <Button
          label={t('savings.review')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('DayReview')}
          testID="open-review"
        />
      </SplitRow>
    </Card>
  );
};

export default OpenDaysCard;
