import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SplitRow from '../../../components/SplitRow';
import { useServices } from '../../../context/ServicesContext';
import TotalRow from './TotalRow';

const FormulaCard = ({ formula }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  return (
    <Card title={t('savings.ledger.soFar')} testID="ledger-formula">
      {formula.terms.map(({ pricing, avoidedCount, amount }) => (
        <SplitRow key={pricing.id} accessible>
          <AppText className="shrink">
            {t('savings.ledger.term', {
              avoided: formatter.formatNumber(avoidedCount),
              price: formatter.formatMoney(pricing.packPrice, pricing.currency),
              packSize: pricing.packSize,
            })}
          </AppText>
          <AppText weight="medium">
            {formatter.formatExactMoney(amount, pricing.currency)}
          </AppText>
        </SplitRow>
      ))}
      {formula.totals.map(({ amount, currency }) => (
        <TotalRow
          key={currency}
          label={t('savings.ledger.total')}
          value={formatter.formatMoney(amount, currency)}
          testID="ledger-total"
        />
      ))}
      <AppText variant="small" color="muted">
        {t('savings.ledger.rounding')}
      </AppText>
    </Card>
  );
};

export default FormulaCard;
