import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';

const SyncUnavailable = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.title')}>
      <EmptyState
        icon={faMobileScreen}
        title={t('account.status.unavailable')}
        body={t('account.unavailableBody')}
        testID="sync-unavailable"
      />
    </Screen>
  );
};

export default SyncUnavailable;
