import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import { useTapLock } from '../../../components/useTapLock';
import { useServices } from '../../../context/ServicesContext';
import { useProducts } from '../useProducts';
import PlusOverview from './PlusOverview';
import ProductList from './ProductList';

// The other outcomes activate the paid tier, which replaces this screen.
const REPORTED_OUTCOMES = ['cancelled', 'refused', 'notFound', 'unreachable'];

const Offer = ({ status }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const catalog = useProducts();
  const [selectedId, setSelectedId] = useState(null);
  const [pendingRequest, setPendingRequest] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const isTapLocked = useTapLock();
  const isLocked = isTapLocked || pendingRequest !== null;
  const product =
    catalog.products.find(({ id }) => id === selectedId) ?? catalog.products[0];

  const runRequest = async (requestName, sendRequest) => {
    setOutcome(null);
    setPendingRequest(requestName);
    const result = await sendRequest();
    setPendingRequest(null);
    setOutcome(result.value);
  };

  const footer = (
    <>
      {REPORTED_OUTCOMES.includes(outcome) && (
        <Banner
          message={t(`paywall.outcomes.${outcome}`)}
          onDismiss={() => setOutcome(null)}
          testID="paywall-outcome"
        />
      )}
      {product && (
        <Button
          label={t(`paywall.products.${product.id}.buy`, {
            priceText: product.priceText,
          })}
          loading={pendingRequest === 'purchase'}
          locked={isLocked}
          onPress={() =>
            runRequest('purchase', () => actions.purchaseProduct(product.id))
          }
          testID="paywall-buy"
        />
      )}
    </>
  );

  return (
    <Screen title={t('paywall.title')} footer={footer}>
      <PlusOverview status={status} />
      <ProductList
        catalog={catalog}
        selectedId={product?.id}
        onSelect={setSelectedId}
        disabled={pendingRequest !== null}
      />
      <Button
        label={t('paywall.restore')}
        variant="link"
        size="small"
        loading={pendingRequest === 'restore'}
        locked={isLocked}
        onPress={() => runRequest('restore', actions.restorePurchase)}
        testID="paywall-restore"
      />
      <AppText variant="small" color="muted" className="px-4 text-center">
        {t('paywall.alwaysFree')}
      </AppText>
      {product && (
        <AppText variant="small" color="muted" className="px-4 text-center">
          {t('paywall.terms')}
        </AppText>
      )}
    </Screen>
  );
};

export default Offer;
