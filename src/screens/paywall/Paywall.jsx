import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useChangeAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../context/ServicesContext';
import { usePlusStatus } from '../../context/usePlus';
import CurrentPurchase from './components/CurrentPurchase';
import Offer from './components/Offer';
import PlusOverview from './components/PlusOverview';

const Paywall = () => {
  const { t } = useTranslation();
  const { billing } = useServices();
  const status = usePlusStatus();
  useChangeAnnouncement(t(`paywall.headline.${status}`));
  if (billing && status !== 'active') {
    return <Offer status={status} />;
  }
  return (
    <Screen title={t('paywall.title')}>
      <PlusOverview status={status} />
      {status === 'active' ? (
        <CurrentPurchase />
      ) : (
        <EmptyState
          icon={faStore}
          title={t('paywall.unavailable.title')}
          body={t('paywall.unavailable.body')}
          testID="paywall-unavailable"
        />
      )}
    </Screen>
  );
};

export default Paywall;
