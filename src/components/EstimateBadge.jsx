import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';

/** Accompanies every money figure that the app computes. */
const EstimateBadge = ({ className = 'bg-soft' }) => {
  const { t } = useTranslation();
  return (
    <View className={`rounded-full px-2.5 py-1 ${className}`}>
      <AppText variant="small" weight="medium" color="muted">
        {t('common.estimate')}
      </AppText>
    </View>
  );
};

export default EstimateBadge;
