import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useSyncStatus } from '../context/useSyncStatus';
import Banner from './Banner';

const BANNER_STATUSES = ['error', 'expired', 'choosePlan'];

const SyncBanner = () => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { status, dismissedStatus } = useSyncStatus();
  if (
    !isFocused ||
    !BANNER_STATUSES.includes(status) ||
    status === dismissedStatus
  ) {
    return null;
  }
  return (
    <Banner
      message={t(`account.banner.${status}`)}
      actionLabel={t(`account.bannerAction.${status}`)}
      onPress={() => navigation.navigate('Account')}
      onDismiss={() => actions.dismissSyncBanner(status)}
      testID="sync-banner"
    />
  );
};

export default SyncBanner;
