import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getCachedEntitlement } from '../../../queries/entitlement';

const CurrentPurchase = () => {
  const { t } = useTranslation();
  const { clock, formatter } = useServices();
  const { product, expiresAt } = useQuery(getCachedEntitlement);
  return (
    <RowGroup testID="current-purchase">
      <ListRow
        label={t('paywall.current.product')}
        value={t(`paywall.products.${product}.name`)}
      />
      {expiresAt !== null && (
        <ListRow
          label={t('paywall.current.paidUntil')}
          value={formatter.formatDay(
            clock.getMomentAt(expiresAt).day,
            'dayMonthYear',
          )}
          description={t('paywall.current.manage')}
        />
      )}
    </RowGroup>
  );
};

export default CurrentPurchase;
