import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EstimateBadge from '../../../components/EstimateBadge';
import SplitRow from '../../../components/SplitRow';
import Stat from '../../../components/Stat';
import { useServices } from '../../../context/ServicesContext';
import SavingsChart from './SavingsChart';

// A longer amount does not fit a 320-point screen at the figure size.
const MAX_FIGURE_LENGTH = 8;

const TotalCard = ({
  savings: { total, otherTotals, avoidedCount, confirmedDayCount },
}) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const amountText = formatter.formatMoney(total.amount, total.currency);
  return (
    <Card>
      <SplitRow>
        <AppText
          variant={amountText.length > MAX_FIGURE_LENGTH ? 'title' : 'figure'}
          weight="black"
          className="shrink"
          testID="savings-money"
        >
          {amountText}
        </AppText>
        <EstimateBadge />
      </SplitRow>
      {otherTotals.map(({ amount, currency }) => (
        <AppText
          key={currency}
          weight="medium"
          testID={`savings-money-${currency}`}
        >
          {t('savings.otherCurrency', {
            amount: formatter.formatMoney(amount, currency),
            currency,
          })}
        </AppText>
      ))}
      {total.avoidedCount > 0 && (
        <SavingsChart
          currency={total.currency}
          label={t('savings.chartLabel', { amount: amountText })}
        />
      )}
      <SplitRow>
        <Stat
          value={formatter.formatNumber(avoidedCount)}
          label={t('savings.avoided', { count: avoidedCount })}
          testID="savings-avoided"
        />
        <Stat
          value={formatter.formatNumber(confirmedDayCount)}
          label={t('savings.confirmedDays', { count: confirmedDayCount })}
          testID="savings-days"
        />
      </SplitRow>
    </Card>
  );
};

export default TotalCard;
